import { createHash } from 'node:crypto';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import { browserOrigin, type World } from '../core/world';
import { TRANSACTION_HEADER, TransactionIds } from '../mydata/wire/transaction-ids';
import type { Person } from '../people/person';
import { CA_CODE } from './authority';
import { answerRequests, findRequest, openRequest, statusOf, type SignRequest } from './requests';
import { checkSignature } from './verify';

const CA_CLIENT = { id: 'sandboxClient', secret: 'sandboxSecret' };

const ACCESS_TOKEN = createHash('sha256').update('sandbox authority').digest('base64url');
const SUCCESS = { rsp_code: '00000', rsp_msg: 'success' };

const tokenForm = z.object({
  grant_type: z.literal('client_credentials'),
  scope: z.literal('ca'),
  client_id: z.literal(CA_CLIENT.id),
  client_secret: z.literal(CA_CLIENT.secret),
});
const digits = z.string().regex(/^\d{1,5}$/);
const consent = z
  .object({
    tx_id: z.string().regex(/^MD(_[A-Za-z0-9]{10}){4}_\d{14}_\d{12}$/),
    consent_title: z.string().max(200),
    consent: z.string().max(7000),
    consent_len: digits,
  })
  .refine((each) => Number(each.consent_len) === Buffer.byteLength(each.consent), 'consent_len');
const signRequest = z
  .object({
    sign_tx_id: z.string().min(1).max(49),
    user_ci: z.string().max(100),
    request_title: z.string().refine((title) => Buffer.byteLength(title) <= 120),
    device_code: z.enum(['PC', 'TB', 'MO']),
    device_browser: z.enum(['WB', 'NA', 'HY']),
    return_app_scheme_url: z.url().max(1000),
    consent_type: z.enum(['0', '1']),
    consent_cnt: digits,
    consent_list: z.array(consent).min(1).max(300),
  })
  .refine((asked) => Number(asked.consent_cnt) === asked.consent_list.length, 'consent_cnt');
const transaction = z.object({ cert_tx_id: z.string().max(40), sign_tx_id: z.string().max(49) });
const verification = z.object({ signed_data: z.string().max(100_000) });

/** Invented: the standard has no reply for a request that was not signed. */
const UNSIGNED = { declined: '40390', expired: '40391' };
/** An operator without a MyData licence has no org code, so any will do. */
const ANY_OPERATORS_CALL = /^[A-Z0-9]{10}M[A-Z0-9]{14}$/;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof z.ZodError) return new Refusal(400, '40001', z.prettifyError(error));
  if (error instanceof Refusal && /^\d{5}$/.test(error.code)) return error;
  const status = error.statusCode ?? 500;
  return new Refusal(status, `${status}01`, error.message);
}

/** The calls of MyData's integrated authentication, and `sign_cancel`, which is not among them. */
function mountStandardCalls(app: FastifyInstance, world: World): void {
  const callIds = new TransactionIds(() => world.clock.now().getTime(), ANY_OPERATORS_CALL);

  function admit(request: FastifyRequest): void {
    if (!callIds.accept(request)) throw new Refusal(400, '40002', TRANSACTION_HEADER);
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      throw new Refusal(401, '40101', 'Get a token from /oauth/2.0/token first');
    }
  }

  function personWith(ci: string): Person {
    const person = world.people.byCi(ci);
    if (!person) throw new Refusal(404, '40403', 'No certificate has this CI');
    return person;
  }

  function namedRequest(request: FastifyRequest): SignRequest {
    admit(request);
    const named = transaction.parse(request.body);
    const found = findRequest(world, named.cert_tx_id);
    if (found?.signTxId !== named.sign_tx_id) {
      throw new Refusal(404, '40402', 'No request has these ids');
    }
    return found;
  }

  app.addHook('onRequest', async (request, reply) => {
    const id = request.headers[TRANSACTION_HEADER];
    if (id) reply.header(TRANSACTION_HEADER, id);
  });
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { statusCode, code, message } = refusalFor(error);
    return reply.code(statusCode).send({ rsp_code: code, rsp_msg: message });
  });

  app.post('/oauth/2.0/token', (request, reply) => {
    if (!callIds.accept(request)) return reply.code(400).send({ error: 'invalid_request' });
    if (!tokenForm.safeParse(request.body).success) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    return { token_type: 'Bearer', access_token: ACCESS_TOKEN, expires_in: '86400', scope: 'ca' };
  });

  app.post('/v1/ca/sign_request', (request) => {
    admit(request);
    const asked = signRequest.parse(request.body);
    const person = personWith(asked.user_ci);
    const opened = openRequest(world, person, {
      signTxId: asked.sign_tx_id,
      title: asked.request_title,
      consents: asked.consent_list.map((each) => ({
        txId: each.tx_id,
        title: each.consent_title,
        content: each.consent,
      })),
    });
    // No certificate app exists here, so its links lead to the phone's page.
    const page = `${browserOrigin(world, request)}/phone?phone=${person.phone}`;
    return {
      ...SUCCESS,
      sign_ios_app_scheme_url: page,
      sign_aos_app_scheme_url: page,
      sign_web_url: page,
      cert_tx_id: opened.certTxId,
    };
  });

  app.post('/v1/ca/sign_result', (request) => {
    const found = namedRequest(request);
    const status = statusOf(world, found);
    if (status === 'declined' || status === 'expired')
      throw new Refusal(403, UNSIGNED[status], status);
    const signed = found.consents.flatMap(({ txId, signature }) =>
      signature
        ? { tx_id: txId, signed_consent: signature, signed_consent_len: String(signature.length) }
        : [],
    );
    return { ...SUCCESS, signed_consent_cnt: String(signed.length), signed_consent_list: signed };
  });

  app.post('/v1/ca/sign_cancel', (request) => {
    const found = namedRequest(request);
    answerRequests(world, personWith(found.ci), 'declined', found.certTxId);
    return SUCCESS;
  });
}

export function mountAuthority(app: FastifyInstance, world: World): void {
  app.register(async (scope) => mountStandardCalls(scope, world));
  app.post('/v1/signatures/verify', (request) => {
    const check = checkSignature(world, verification.parse(request.body).signed_data);
    return check.valid ? { ...check, ca_code: CA_CODE } : check;
  });
}
