import { z } from 'zod';
import type { SandboxPart } from '../core/part';
import { Refusal } from '../core/refusal';
import { phoneNumber } from '../people/person';
import { viewOf } from '../phone/view';
import { revokeCertificate } from './authority';
import { fileKind, issueFile } from './files';
import { answerRequests } from './requests';
import { mountAuthority } from './routes';
import { filesSection, requestsSection } from './sections';

const withPhone = z.object({ phone: phoneNumber });
const answerForm = z.object({ request: z.string(), answer: z.enum(['approved', 'declined']) });
const fileRequest = withPhone.extend({ kind: fileKind.optional() });
const fileOrder = fileRequest.extend({ password: z.string().min(1).max(100).optional() });
const serialParams = z.object({ serialNumber: z.string() });

/** The certificate authority and its app. */
export const approvalsPart: SandboxPart = {
  provider: 'identity',
  routes: mountAuthority,
  phoneSection: requestsSection,

  control(app, world) {
    for (const [path, answer] of [
      ['/approve', 'approved'],
      ['/decline', 'declined'],
    ] as const) {
      app.post(path, (request) => {
        const person = world.people.require(withPhone.parse(request.body).phone);
        const count = answerRequests(world, person, answer);
        if (count === 0)
          throw new Refusal(404, 'nothing_pending', 'No request waits for an answer');
        return { [answer]: count };
      });
    }
  },

  phoneActions(app, world) {
    app.post('/answers', (request, reply) => {
      const person = world.people.require(withPhone.parse(request.query).phone);
      const form = answerForm.parse(request.body);
      answerRequests(world, person, form.answer, form.request);
      return reply.redirect(viewOf(request).link('/phone'), 303);
    });
  },
};

export const certificateFilesPart: SandboxPart = {
  provider: 'identity',
  phoneSection: filesSection,

  control(app, world) {
    app.post('/certificates', (request) => {
      const { phone, kind, password } = fileOrder.parse(request.body);
      const { bytes, ...facts } = issueFile(world, world.people.require(phone), kind, password);
      return { file: bytes.toString('base64'), ...facts };
    });

    app.post('/certificates/:serialNumber/revoke', (request) => {
      const known = revokeCertificate(world, serialParams.parse(request.params).serialNumber);
      if (!known) throw new Refusal(404, 'unknown_certificate', 'No certificate has this number');
      return { revoked: true };
    });
  },

  phoneActions(app, world) {
    app.get('/certificate', (request, reply) => {
      const { phone, kind = 'valid' } = fileRequest.parse(request.query);
      return reply
        .type('application/x-pkcs12')
        .header('content-disposition', `attachment; filename="sandbox-${phone}-${kind}.pfx"`)
        .send(issueFile(world, world.people.require(phone), kind).bytes);
    });
  },
};
