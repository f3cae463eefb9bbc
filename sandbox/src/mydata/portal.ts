import { DAY_MS } from '@csf/contract/time/seoul';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CA_CODE } from '../approvals/authority';
import type { Network } from './network';
import { authenticateClient, readOAuth } from './oauth/client';
import { newToken } from './oauth/grants';
import { ORGANISATIONS, RELAY_ORG_CODE, type Organisation } from './organisations';
import { portalTokens } from './tables';
import { ApiRefusal } from './wire/refusal';
import { encode, SUCCESS, type Fields } from './wire/scalars';
import { bearerToken, readInput, stamped, timestampField } from './wire/requests';
import { TRANSACTION_HEADER } from './wire/transaction-ids';

const TOKEN_LIFE_MS = 365 * DAY_MS;

/** What a provider with its own API names as its relay. It serves other recipients, not operators. */
const HUB_ORG_CODE = 'ZH00000000';

const tokenForm = z.object({
  grant_type: z.literal('client_credentials'),
  scope: z.literal('manage'),
});

function directoryRow(organisation: Organisation, domain: string): Fields {
  return {
    op_type: 'I',
    org_code: organisation.code,
    org_type: organisation.viaRelay ? '02' : '01',
    org_name: organisation.name,
    domain: organisation.viaRelay ? undefined : domain,
    relay_org_code: organisation.viaRelay ? RELAY_ORG_CODE : HUB_ORG_CODE,
    industry: organisation.industry,
    auth_type: organisation.quirks.authorizeStyle === 'none' ? '01' : '03',
    np_time_cnt: 1,
    np_time_list: [{ np_time: organisation.quirks.scheduledWindow }],
  };
}

/** The central portal, which tells an operator where each provider is. */
export function servePortal(app: FastifyInstance, network: Network): void {
  app.post('/mgmts/oauth/2.0/token', async (request) => {
    authenticateClient(network, request);
    const { scope } = readOAuth(tokenForm, request.body);
    const token = newToken();
    portalTokens(network.world).set(token, network.now() + TOKEN_LIFE_MS);
    return encode({
      token_type: 'Bearer',
      access_token: token,
      expires_in: TOKEN_LIFE_MS / 1000,
      scope,
    });
  });

  app.get('/v2/mgmts/orgs', async (request) => {
    if (!network.transactionIds.accept(request)) throw new ApiRefusal('40002', TRANSACTION_HEADER);
    const expiresAt = portalTokens(network.world).get(bearerToken(request)) ?? 0;
    if (expiresAt <= network.now()) throw new ApiRefusal('40101');
    const query = readInput(z.object({ search_timestamp: timestampField }), request.query);
    const origin = `${request.protocol}://${request.host}`;
    const domain = origin + app.prefix;
    const rows = [
      ...ORGANISATIONS.map((organisation) => directoryRow(organisation, domain)),
      { op_type: 'I', org_code: RELAY_ORG_CODE, org_type: '04', org_name: '가상중계기관', domain },
      {
        op_type: 'I',
        org_code: CA_CODE,
        org_type: '06',
        org_name: '가상인증기관',
        domain: `${origin}/identity`,
      },
    ];
    const content = { org_cnt: rows.length, org_list: rows };
    return encode({ ...SUCCESS, ...stamped(content, query.search_timestamp) });
  });
}
