import { nameKey } from '@csf/contract/institutions/directory';
import { readPortalListed } from '@csf/contract/institutions/portal-listed';
import type { Institution } from '@csf/contract/institutions/schemas';
import { industry } from '@csf/contract/links/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context, Resource } from '../../../platform/context';
import { type Directory, readDirectory } from './directory-rows';
import { MyDataError } from '../faults';
import { readOAuthReply } from '../consent/oauth-reply';
import { text } from '../wire/scalars';
import { mydataSettings } from '../settings';
import { jsonOf, parseBody, send } from '../wire/transport';
import type { Org } from '../types';

const FRESH_MS = 60 * MINUTE_MS;

async function fetchDirectory(context: Context): Promise<Directory> {
  const settings = context.read(mydataSettings);
  const form = {
    grant_type: 'client_credentials',
    client_id: settings.MYDATA_PORTAL_CLIENT_ID ?? settings.MYDATA_CLIENT_ID,
    client_secret: settings.MYDATA_PORTAL_CLIENT_SECRET ?? settings.MYDATA_CLIENT_SECRET,
    scope: 'manage',
  };
  // One limit for both calls, since a member may be waiting.
  const signal = AbortSignal.timeout(settings.MYDATA_CALL_TIMEOUT_MS);
  const granted = await send(context, { path: settings.MYDATA_PORTAL_TOKEN_PATH, form, signal });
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
  return readDirectory(listed.org_list);
}

interface Cache {
  directory?: Directory;
  freshUntil: number;
  loading?: Promise<Directory> | undefined;
}

const cache: Resource<Cache> = { open: () => ({ freshUntil: 0 }) };

async function reload(context: Context, known: Cache): Promise<Directory> {
  try {
    known.directory = await fetchDirectory(context);
    known.freshUntil = context.clock.now().getTime() + FRESH_MS;
    return known.directory;
  } catch (error) {
    // The portal being down is no reason to stop calling banks whose addresses we know.
    if (!known.directory) throw error;
    context.log.warn({ error }, 'MyData directory not refreshed');
    known.freshUntil = context.clock.now().getTime() + MINUTE_MS;
    return known.directory;
  } finally {
    known.loading = undefined;
  }
}

async function directoryOf(context: Context): Promise<Directory> {
  const known = context.use(cache);
  const isStale = context.clock.now().getTime() >= known.freshUntil;
  if (known.directory && !isStale) return known.directory;
  known.loading ??= reload(context, known);
  // Only the first load is waited for.
  return known.directory ?? known.loading;
}

/** The businesses of an institution, its bank before its cards. Empty if the portal lacks it. */
export async function orgsOf(context: Context, institutionId: string): Promise<Org[]> {
  // By name, so that a link made under the portal's name outlives our learning that name.
  const portalName = readPortalListed(institutionId)?.name;
  const own = (await directoryOf(context)).providers
    .filter(
      ({ name, org }) =>
        org.institutionId === institutionId ||
        (portalName !== undefined && nameKey(name) === nameKey(portalName)),
    )
    .map(({ org }) => ({ ...org, institutionId }));
  return industry.options.flatMap((each) => own.find((org) => org.industry === each) ?? []);
}

/** Those that the portal lists and our own directory lacks. */
export async function portalOnlyInstitutions(context: Context): Promise<Institution[]> {
  const { providers } = await directoryOf(context);
  const ids = new Set(providers.map(({ org }) => org.institutionId));
  return [...ids].flatMap((id) => readPortalListed(id) ?? []);
}

/** The org code of the certificate authority that the portal lists at this address's host. */
export async function authorityCodeAt(context: Context, url: string): Promise<string> {
  const { authorities } = await directoryOf(context);
  const listed = authorities.find(({ baseUrl }) => new URL(baseUrl).host === new URL(url).host);
  if (!listed) throw new MyDataError('operator_fault', 'IDENTITY_CA_CODE_needed');
  return listed.code;
}

export function forgetDirectory(context: Context): void {
  context.use(cache).freshUntil = 0;
}
