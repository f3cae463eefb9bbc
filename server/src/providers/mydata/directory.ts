import { findInstitutionByName } from '@csf/contract/institutions/directory';
import { industry } from '@csf/contract/links/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context, Resource } from '../../platform/context';
import { isPrivateChannel } from '../../platform/provider-settings';
import { readOAuthReply } from './oauth-reply';
import { optional, text } from './scalars';
import { mydataSettings } from './settings';
import { jsonOf, parseBody, send } from './transport';
import type { Org } from './types';

const FRESH_MS = 60 * MINUTE_MS;
const DELETED = 'D';
const INTEGRATED_ONLY = '01';

function minutesOf(hhmm: string): number {
  return Number(hhmm.slice(0, 2)) * 60 + Number(hhmm.slice(2));
}

const offPeak = z
  .object({ np_time: z.string().regex(/^\d{4}:\d{4}$/) })
  .transform(({ np_time: range }) => ({
    from: minutesOf(range.slice(0, 4)),
    to: minutesOf(range.slice(5)),
  }));

const orgRow = z.object({
  op_type: optional(text),
  org_code: z.string().length(10),
  org_name: text,
  domain: text
    .transform((domain) =>
      (domain.includes('://') ? domain : `https://${domain}`).replace(/\/+$/, ''),
    )
    .refine(isPrivateChannel),
  relay_org_code: optional(text),
  industry,
  auth_type: optional(text),
  np_time_list: optional(z.array(offPeak)),
});

/** The portal also lists industries that we do not read, and institutions that we do not know. */
function toOrgs(listed: unknown): Org[] {
  const row = orgRow.safeParse(listed).data;
  const institution = row && findInstitutionByName(row.org_name);
  if (!row || !institution || row.op_type === DELETED) return [];
  return [
    {
      code: row.org_code,
      institutionId: institution.id,
      industry: row.industry,
      baseUrl: row.domain,
      relayCode: row.relay_org_code,
      hasSignInPage: row.auth_type !== INTEGRATED_ONLY,
      offPeak: row.np_time_list ?? [],
    },
  ];
}

async function fetchDirectory(context: Context): Promise<Org[]> {
  const settings = context.read(mydataSettings);
  const form = {
    grant_type: 'client_credentials',
    client_id: settings.MYDATA_PORTAL_CLIENT_ID ?? settings.MYDATA_CLIENT_ID,
    client_secret: settings.MYDATA_PORTAL_CLIENT_SECRET ?? settings.MYDATA_CLIENT_SECRET,
    scope: 'manage',
  };
  // One limit for both calls, since a member may be waiting.
  const signal = AbortSignal.timeout(settings.MYDATA_CALL_TIMEOUT_MS);
  const granted = await send(context, { path: '/v2/mgmts/oauth/2.0/token', form, signal });
  const token = readOAuthReply(granted, z.object({ access_token: text })).access_token;
  const reply = await send(context, {
    path: '/v2/mgmts/orgs',
    query: { search_timestamp: '0' },
    headers: { authorization: `Bearer ${token}` },
    signal,
  });
  const listed = parseBody(
    z.object({ org_list: z.array(z.unknown()) }),
    jsonOf(reply),
    reply.status,
  );
  return listed.org_list.flatMap(toOrgs);
}

interface Cache {
  orgs?: Org[];
  freshUntil: number;
  loading?: Promise<Org[]> | undefined;
}

const cache: Resource<Cache> = { open: () => ({ freshUntil: 0 }) };

async function reload(context: Context, known: Cache): Promise<Org[]> {
  try {
    known.orgs = await fetchDirectory(context);
    known.freshUntil = context.clock.now().getTime() + FRESH_MS;
    return known.orgs;
  } catch (error) {
    // The portal being down is no reason to stop calling banks whose addresses we know.
    if (!known.orgs) throw error;
    context.log.warn({ error }, 'MyData directory not refreshed');
    known.freshUntil = context.clock.now().getTime() + MINUTE_MS;
    return known.orgs;
  } finally {
    known.loading = undefined;
  }
}

/** The businesses of an institution, its bank before its cards. Empty if the portal lacks it. */
export async function orgsOf(context: Context, institutionId: string): Promise<Org[]> {
  const known = context.use(cache);
  const isStale = context.clock.now().getTime() >= known.freshUntil;
  if (isStale) known.loading ??= reload(context, known);
  // Only the first load is waited for.
  const orgs = known.orgs ?? (await known.loading) ?? [];
  return industry.options.flatMap(
    (each) =>
      orgs.find((org) => org.institutionId === institutionId && org.industry === each) ?? [],
  );
}

export function forgetDirectory(context: Context): void {
  context.use(cache).freshUntil = 0;
}
