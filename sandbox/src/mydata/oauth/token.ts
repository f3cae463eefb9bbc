import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { misbehaveAtOAuth } from '../control/misbehaviour';
import type { Network } from '../network';
import type { Organisation } from '../organisations';
import { grants, signIns, type Grant } from '../tables';
import { OAuthRefusal } from '../wire/refusal';
import { booleanField, encode, SUCCESS, type Fields } from '../wire/scalars';
import { addressedOrganisation, authenticateClient, readOAuth } from './client';
import { accessFields, dropGrant, findGrant, openGrant, refreshFields, renewGrant } from './grants';
import { readSignedRequest } from './signed-consent';
import { readSignedTerms } from './terms';

interface TokenCall {
  network: Network;
  organisation: Organisation;
  request: FastifyRequest;
}

const byCode = z.object({ code: z.string().max(128), redirect_uri: z.string().max(100) });

const byRefreshToken = z.object({ refresh_token: z.string().max(1500) });
const rotation = z.object({ is_refresh_token_reissue: booleanField });
const revocation = z.object({
  token: z.string().max(1500),
  revoke_type: z.enum(['01', '02', '03']).optional(),
});

function issuedFields(grant: Grant, now: number): Fields {
  return {
    ...accessFields(grant, now),
    ...refreshFields(grant, now),
    scope: grant.scopes.join(' '),
  };
}

async function issueForCode({ network, organisation, request }: TokenCall): Promise<Fields> {
  const form = readOAuth(byCode, request.body);
  const signIn = [...signIns(network.world).values()].find((it) => it.agreed?.code === form.code);
  if (!signIn?.agreed || signIn.expiresAt <= network.now()) {
    throw new OAuthRefusal('invalid_grant', 'unknown, used or expired code');
  }
  if (signIn.orgCode !== organisation.code || signIn.redirectUri !== form.redirect_uri) {
    throw new OAuthRefusal('invalid_grant', 'the code was issued for another provider or callback');
  }
  await misbehaveAtOAuth(network, request, organisation, signIn.ci);
  signIns(network.world).delete(signIn.id);
  const grant = openGrant(network, organisation, signIn.ci, signIn.agreed.terms);
  return issuedFields(grant, network.now());
}

async function issueForSignature({ network, organisation, request }: TokenCall): Promise<Fields> {
  if (request.url.includes('/v2/')) throw new OAuthRefusal('unsupported_grant_type', 'grant_type');
  const { txId, ci, document } = readSignedRequest(network.world, organisation, request.body);
  const terms = readSignedTerms(document, organisation, network.today());
  await misbehaveAtOAuth(network, request, organisation, ci);
  const grant = openGrant(network, organisation, ci, terms);
  return { tx_id: txId, ...issuedFields(grant, network.now()) };
}

async function refresh({ network, organisation, request }: TokenCall): Promise<Fields> {
  const form = readOAuth(byRefreshToken, request.body);
  const isV2 = request.url.includes('/v2/');
  const rotate = isV2 && readOAuth(rotation, request.body).is_refresh_token_reissue;
  const grant = [...grants(network.world).values()].find(
    (it) => it.refreshToken === form.refresh_token && it.orgCode === organisation.code,
  );
  if (!grant || grant.refreshExpiresAt <= network.now()) {
    throw new OAuthRefusal('invalid_grant', 'unknown or expired refresh_token');
  }
  await misbehaveAtOAuth(network, request, organisation, grant.ci);
  network.calls.add({ ci: grant.ci, institutionId: organisation.institutionId, path: 'refresh' });
  renewGrant(network, grant, rotate);
  const now = network.now();
  return { ...accessFields(grant, now), ...(isV2 ? refreshFields(grant, now) : {}) };
}

async function revoke({ network, organisation, request }: TokenCall): Promise<Fields> {
  const grant = findGrant(network, readOAuth(revocation, request.body).token);
  if (grant?.orgCode !== organisation.code || grant.accessExpiresAt <= network.now()) {
    return { rsp_code: '99999', rsp_msg: '유효하지 않은 토큰입니다' };
  }
  await misbehaveAtOAuth(network, request, organisation, grant.ci);
  dropGrant(network, grant);
  return SUCCESS;
}

function issue(call: TokenCall): Promise<Fields> {
  switch (readOAuth(z.object({ grant_type: z.string() }), call.request.body).grant_type) {
    case 'authorization_code':
      return issueForCode(call);
    case 'password':
      return issueForSignature(call);
    case 'refresh_token':
      return refresh(call);
    default:
      throw new OAuthRefusal('unsupported_grant_type', 'grant_type');
  }
}

export function serveTokens(app: FastifyInstance, network: Network): void {
  for (const [name, answer] of Object.entries({ token: issue, revoke })) {
    for (const version of ['', '/v2']) {
      app.all(`${version}/oauth/2.0/${name}`, async (request) => {
        if (request.method !== 'POST') throw new OAuthRefusal('method_not_allowed', 'POST', 405);
        authenticateClient(network, request);
        const organisation = addressedOrganisation(request.body);
        return encode(await answer({ network, organisation, request }));
      });
    }
  }
}
