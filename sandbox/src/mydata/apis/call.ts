import { DAY_MS, seoulTime } from '@csf/contract/time/seoul';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { misbehave } from '../control/misbehaviour';
import { accountKey, assetKey, isOpen, type Asset } from '../ledger/model';
import type { Network } from '../network';
import { findGrant } from '../oauth/grants';
import { covers } from '../oauth/terms';
import { findOrganisation, type Industry, type Organisation } from '../organisations';
import { grants, type Grant } from '../tables';
import { ApiRefusal } from '../wire/refusal';
import { bearerToken, readInput, stamped, timestampField } from '../wire/requests';
import { encode, SUCCESS, type Fields } from '../wire/scalars';
import { TRANSACTION_HEADER } from '../wire/transaction-ids';

const apiType = z.enum(['scheduled', 'user-consent', 'user-refresh', 'user-search']);

const common = z.looseObject({
  org_code: z.string().length(10),
  account_num: z.string().max(20).optional(),
  seqno: z.string().max(7).optional(),
  card_id: z.string().max(64).optional(),
  next_page: z.string().min(1).max(1000).optional(),
  charge_month: z.string().optional(),
  from_date: z.string().optional(),
  to_date: z.string().optional(),
});

/** A request that has passed the checks which every data API shares. */
export interface Call {
  network: Network;
  organisation: Organisation;
  grant: Grant;
  path: string;
  apiType: z.output<typeof apiType>;
  input: z.output<typeof common>;
  now: number;
  /** Everything that the member holds or held here. */
  assets: Asset[];
  /** The key of the asset asked about, if the API is about one. */
  asset?: string;
}

export interface Api {
  method: 'GET' | 'POST';
  /** Under `/v2/<industry>`. */
  path: string;
  /** Without the industry: `list`, `deposit`, `loan`, `card` or `bill`. */
  scope: string;
  answer(call: Call): Fields;
}

function admit(network: Network, request: FastifyRequest, industry: Industry, api: Api): Call {
  if (request.method !== api.method) throw new ApiRefusal('40501');
  if (!network.transactionIds.accept(request)) throw new ApiRefusal('40002', TRANSACTION_HEADER);
  const type = apiType.safeParse(request.headers['x-api-type']);
  if (!type.success) throw new ApiRefusal('40002', 'x-api-type');
  if (api.method === 'POST' && !request.headers['content-type']?.startsWith('application/json')) {
    throw new ApiRefusal('40002', 'Content-Type');
  }
  const token = bearerToken(request);
  const given = api.method === 'GET' ? request.query : request.body;
  const input = readInput(common, Object.assign({}, given, request.params));
  const organisation = findOrganisation(input.org_code);
  if (organisation?.industry !== industry) throw new ApiRefusal('40303');
  const grant = findGrant(network, token);
  if (grant?.orgCode !== organisation.code) throw new ApiRefusal('40101');
  return {
    network,
    organisation,
    grant,
    path: `/v2/${industry}${api.path}`,
    apiType: type.data,
    input,
    now: network.now(),
    assets: network.assetsAt(grant.ci, organisation),
    asset: input.card_id ?? (input.account_num && accountKey(input.account_num, input.seqno)),
  };
}

function checkRights({ network, grant, organisation, now }: Call, api: Api): void {
  if (grant.accessExpiresAt <= now) throw new ApiRefusal('40101');
  if (grant.terms.endsOn < network.today()) throw new ApiRefusal('40106');
  if (!grant.scopes.includes(`${organisation.industry}.${api.scope}`))
    throw new ApiRefusal('40104');
}

/** The quota is for an API and an asset, whatever the dates. A month's bill counts as an asset. */
function transferKey({ path, asset, input }: Call): string {
  return [path, asset, input.charge_month].join(' ');
}

function checkSchedule(call: Call): void {
  if (!call.grant.terms.scheduled) throw new ApiRefusal('40301', 'is_scheduled');
  const [opens = '', closes = ''] = call.organisation.quirks.scheduledWindow.split(':');
  const time = seoulTime(new Date(call.now)).replace(':', '').slice(0, 4);
  if (time < opens || time >= closes) throw new ApiRefusal('50009');
  const last = call.grant.scheduledCalls[transferKey(call)];
  if (last !== undefined && call.now - last < 7 * DAY_MS) throw new ApiRefusal('42901');
}

function recordScheduled(call: Call): void {
  const recent = Object.entries(call.grant.scheduledCalls).filter(
    ([, at]) => call.now - at < 7 * DAY_MS,
  );
  call.grant.scheduledCalls = { ...Object.fromEntries(recent), [transferKey(call)]: call.now };
  grants(call.network.world).set(call.grant.accessToken, call.grant);
}

function answer(call: Call, api: Api): Fields {
  checkRights(call, api);
  if (call.apiType === 'scheduled') checkSchedule(call);
  const fields: Fields = { ...SUCCESS, ...api.answer(call) };
  if (call.apiType === 'scheduled' && !fields.next_page) recordScheduled(call);
  return fields;
}

export function serveApis(
  app: FastifyInstance,
  network: Network,
  industry: Industry,
  apis: Api[],
): void {
  for (const api of apis) {
    app.all(`/v2/${industry}${api.path}`, async (request, reply) => {
      const call = admit(network, request, industry, api);
      network.calls.record(call, reply);
      return misbehave(call, request, reply, (it) => answer(it, api)) ?? encode(answer(call, api));
    });
  }
}

/** The asset that the call names, provided that it is of the kind that the API serves. */
export function askedAsset<Kind extends Asset>(
  call: Call,
  isKind: (asset: Asset) => asset is Kind,
): Kind {
  if (!call.asset) throw new ApiRefusal('40001', 'account_num');
  const asset = call.assets.find((held) => assetKey(held) === call.asset);
  if (!asset || !isKind(asset)) throw new ApiRefusal('40402');
  if (!isOpen(asset, call.now)) throw new ApiRefusal('40305');
  if (!covers(call.grant.terms, asset)) throw new ApiRefusal('40105');
  return asset;
}

/** For basic and detail calls, which must bring a `search_timestamp`. */
export function ifChanged(call: Call, content: Fields): Fields {
  const given = readInput(z.object({ search_timestamp: timestampField }), call.input);
  if (!call.organisation.quirks.honoursSearchTimestamp) {
    return { search_timestamp: '0', ...content };
  }
  return stamped(content, given.search_timestamp);
}
