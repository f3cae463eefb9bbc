import { createHash } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { CA_CODE } from './authority';
import { answerRequests, findRequest, openRequest, statusOf, type SignRequest } from './requests';
import { checkSignature } from './verify';

export const CA_CLIENT = { id: 'sandboxClient', secret: 'sandboxSecret' };

const ACCESS_TOKEN = createHash('sha256').update('sandbox authority').digest('base64url');
const SUCCESS = { rsp_code: '00000', rsp_msg: 'success' };

const tokenForm = z.object({
  grant_type: z.literal('client_credentials'),
  scope: z.literal('ca'),
  client_id: z.literal(CA_CLIENT.id),
  client_secret: z.literal(CA_CLIENT.secret),
});
const signRequest = z.object({
  sign_tx_id: z.string().min(1).max(49),
  user_ci: z.string().max(100),
  request_title: z.string().min(1).max(120),
  consent_type: z.enum(['0', '1']),
  consent_list: z
    .array(
      z.object({
        tx_id: z.string().max(74),
        consent_title: z.string().max(200),
        consent: z.string().max(7000),
      }),
    )
    .min(1)
    .max(300),
});
const transaction = z.object({ cert_tx_id: z.string().max(40), sign_tx_id: z.string().max(49) });
const verification = z.object({ signed_data: z.string().max(100_000) });

function requireToken(request: FastifyRequest): void {
  if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
    throw new Refusal(401, 'invalid_token', 'Get a token from /oauth/2.0/token first');
  }
}

export function mountAuthority(app: FastifyInstance, world: World): void {
  function personWith(ci: string): Person {
    const person = world.people.byCi(ci);
    if (!person) throw new Refusal(404, 'unknown_person', 'No certificate has this CI');
    return person;
  }

  function namedRequest(request: FastifyRequest): SignRequest {
    requireToken(request);
    const named = transaction.parse(request.body);
    const found = findRequest(world, named.cert_tx_id);
    if (found?.signTxId !== named.sign_tx_id) {
      throw new Refusal(404, 'unknown_request', 'No request has these ids');
    }
    return found;
  }

  app.post('/oauth/2.0/token', (request, reply) => {
    if (!tokenForm.safeParse(request.body).success) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    return { token_type: 'Bearer', access_token: ACCESS_TOKEN, expires_in: 86_400, scope: 'ca' };
  });

  app.post('/v1/ca/sign_request', (request) => {
    requireToken(request);
    const asked = signRequest.parse(request.body);
    const opened = openRequest(world, personWith(asked.user_ci), {
      signTxId: asked.sign_tx_id,
      title: asked.request_title,
      consents: asked.consent_list.map((consent) => ({
        txId: consent.tx_id,
        title: consent.consent_title,
        content: consent.consent,
      })),
    });
    return { ...SUCCESS, cert_tx_id: opened.certTxId, ca_code: CA_CODE };
  });

  app.post('/v1/ca/sign_result', (request) => {
    const found = namedRequest(request);
    const signed = found.consents.flatMap(({ txId, signature }) =>
      signature
        ? { tx_id: txId, signed_consent: signature, signed_consent_len: signature.length }
        : [],
    );
    return {
      ...SUCCESS,
      status: statusOf(world, found),
      signed_consent_cnt: signed.length,
      signed_consent_list: signed,
    };
  });

  app.post('/v1/ca/sign_cancel', (request) => {
    const found = namedRequest(request);
    answerRequests(world, personWith(found.ci), 'declined', found.certTxId);
    return SUCCESS;
  });

  app.post('/v1/signatures/verify', (request) => {
    const check = checkSignature(world, verification.parse(request.body).signed_data);
    return check.valid ? { ...check, ca_code: CA_CODE } : check;
  });
}
