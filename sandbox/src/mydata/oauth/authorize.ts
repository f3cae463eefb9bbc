import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { browserOrigin } from '../../core/world';
import type { Network } from '../network';
import { OPERATOR } from '../operator';
import { signIns, type SignIn } from '../tables';
import { OAuthRefusal } from '../wire/refusal';
import { encode, firstProblem } from '../wire/scalars';
import { TRANSACTION_HEADER } from '../wire/transaction-ids';
import { addressedOrganisation, readOAuth } from './client';
import { newToken } from './grants';

export const SIGN_IN_LIFE_MS = 10 * MINUTE_MS;

const NEARBY_HOST =
  /^(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;
const UNSAFE_SCHEMES = ['javascript:', 'data:', 'file:', 'blob:'];

const caller = z.object({
  client_id: z.string(),
  redirect_uri: z.string(),
  state: z.string().default(''),
});

const parameters = z.object({
  response_type: z.string(),
  app_scheme: z.string().min(1).max(100),
  state: z.string().regex(/^[A-Za-z0-9]{1,40}$/),
  ci: z.string().min(1).max(100),
});

/** Stands in for the portal's register of callbacks: an app's scheme, or a host on this network. */
function isRegisteredCallback(address: string): boolean {
  if (address.length > 100 || !URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  if (protocol === 'http:' || protocol === 'https:') return NEARBY_HOST.test(hostname);
  return !UNSAFE_SCHEMES.includes(protocol);
}

export function callbackAddress(
  visit: Pick<SignIn, 'redirectUri' | 'state' | 'transactionId'>,
  outcome: Record<string, string>,
): string {
  const address = new URL(visit.redirectUri);
  const query = { ...outcome, state: visit.state, api_tran_id: visit.transactionId };
  for (const [name, value] of Object.entries(query)) address.searchParams.set(name, value);
  return address.href;
}

function openSignIn(network: Network, signIn: Omit<SignIn, 'id' | 'expiresAt'>): string {
  const table = signIns(network.world);
  for (const { id, expiresAt } of [...table.values()]) {
    if (expiresAt <= network.now()) table.delete(id);
  }
  const id = newToken();
  table.set(id, { ...signIn, id, expiresAt: network.now() + SIGN_IN_LIFE_MS });
  return id;
}

function authorize(network: Network, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (request.method !== 'GET') throw new OAuthRefusal('method_not_allowed', 'GET', 405);
  const query = readOAuth(caller.loose(), request.query);
  const visit = {
    redirectUri: query.redirect_uri,
    state: query.state,
    transactionId: String(request.headers[TRANSACTION_HEADER] ?? ''),
  };
  const refuseHere = (description: string): FastifyReply =>
    reply.code(400).send({
      error: 'invalid_request',
      error_description: description,
      state: visit.state,
      api_tran_id: visit.transactionId,
    });
  const refuseByCallback = (error: string, description: string): FastifyReply =>
    reply.redirect(callbackAddress(visit, { error, error_description: description }));

  if (query.client_id !== OPERATOR.clientId) return refuseHere('invalid_client_id');
  if (!isRegisteredCallback(visit.redirectUri)) return refuseHere('invalid_redirection');

  const organisation = addressedOrganisation(query);
  if (organisation.quirks.serverCallbackOnly && !/^https?:/.test(visit.redirectUri)) {
    return refuseHere('invalid_redirection');
  }
  const given = parameters.safeParse({ ...query, ci: request.headers['x-user-ci'] });
  if (!given.success) return refuseByCallback('invalid_request', firstProblem(given.error));
  if (!network.transactionIds.accept(request)) {
    return refuseByCallback('invalid_request', TRANSACTION_HEADER);
  }
  if (given.data.response_type !== 'code' || organisation.quirks.authorizeStyle === 'none') {
    return refuseByCallback('unsupported_response_type', 'response_type');
  }
  if (!network.nameOf(given.data.ci)) return refuseByCallback('unauthorized_user', 'unknown CI');

  const id = openSignIn(network, { ...visit, ci: given.data.ci, orgCode: organisation.code });
  const page = `${browserOrigin(network.world, request)}${request.server.prefix}/sign-in/${id}`;
  if (organisation.quirks.authorizeStyle === 'web') return reply.redirect(page);
  // No bank's app exists here, so its links lead to the same page.
  return reply.send(
    encode({
      org_code: organisation.code,
      app_scheme_iOS: page,
      install_url_iOS: page,
      app_scheme_android: page,
      install_url_android: page,
    }),
  );
}

export function serveAuthorize(app: FastifyInstance, network: Network): void {
  for (const version of ['', '/v2']) {
    app.all(`${version}/oauth/2.0/authorize`, async (request, reply) =>
      authorize(network, request, reply),
    );
  }
}
