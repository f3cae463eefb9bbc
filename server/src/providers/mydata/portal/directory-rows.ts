import { findInstitutionByName, nameKey } from '@csf/contract/institutions/directory';
import { CARD_BRAND_OF_BANK } from '@csf/contract/institutions/other-names';
import { portalListedId } from '@csf/contract/institutions/portal-listed';
import { industry, type Industry } from '@csf/contract/links/schemas';
import { z } from 'zod';
import { isPrivateChannel } from '../../../platform/provider-settings';
import { optional, text } from '../wire/scalars';
import type { Org } from '../types';

const DELETED = 'D';
const THROUGH_A_RELAY = '02';
const CERTIFICATE_APP = '06';
const INTEGRATED_ONLY = '01';

export interface Directory {
  providers: { name: string; org: Org }[];
  authorities: { code: string; baseUrl: string }[];
}

function minutesOf(hhmm: string): number {
  return Number(hhmm.slice(0, 2)) * 60 + Number(hhmm.slice(2));
}

const offPeak = z
  .object({ np_time: z.string().regex(/^\d{4}:\d{4}$/) })
  .transform(({ np_time: range }) => ({
    from: minutesOf(range.slice(0, 4)),
    to: minutesOf(range.slice(5)),
  }));

const address = text
  .transform((domain) =>
    (domain.includes('://') ? domain : `https://${domain}`).replace(/\/+$/, ''),
  )
  .refine((url) => isPrivateChannel(url) && URL.canParse(url));

const orgRow = z.object({
  op_type: optional(text),
  org_code: z.string().length(10),
  org_type: optional(text),
  org_name: z.string().regex(/[\p{L}\p{N}]/u),
  domain: optional(address),
  relay_org_code: optional(text),
  industry: optional(text),
  auth_type: optional(text),
  np_time_list: optional(z.array(offPeak)),
});
type Row = z.output<typeof orgRow>;

/** A company that we lack is one institution under the portal's name, with all its businesses. */
function institutionIdOf(name: string, business: Industry, rows: Row[]): string {
  const known = findInstitutionByName(name);
  if (known) return (business === 'card' ? CARD_BRAND_OF_BANK[known.id] : undefined) ?? known.id;
  const key = nameKey(name);
  const [main] = industry.options.flatMap(
    (each) => rows.find((row) => row.industry === each && nameKey(row.org_name) === key) ?? [],
  );
  return portalListedId(main?.industry ?? business, main?.org_name ?? name);
}

/** The portal also lists industries that we do not read. A row that does not fit is left out. */
export function readDirectory(listed: unknown[]): Directory {
  const rows = listed
    .flatMap((each) => orgRow.safeParse(each).data ?? [])
    .filter((row) => row.op_type !== DELETED);
  const domains = new Map(rows.map((row) => [row.org_code, row.domain]));

  const providers = rows.flatMap((row): Directory['providers'] => {
    // One with its own API names a relay too: the hub for other recipients, which we never call.
    const relayCode = row.org_type === THROUGH_A_RELAY ? row.relay_org_code : undefined;
    const baseUrl = domains.get(relayCode ?? row.org_code);
    const business = industry.safeParse(row.industry).data;
    if (!baseUrl || !business) return [];
    const org = {
      code: row.org_code,
      institutionId: institutionIdOf(row.org_name, business, rows),
      industry: business,
      baseUrl,
      relayCode,
      hasSignInPage: row.auth_type !== INTEGRATED_ONLY,
      offPeak: row.np_time_list ?? [],
    };
    return [{ name: row.org_name, org }];
  });
  const authorities = rows.flatMap(({ org_type: type, org_code: code, domain: baseUrl }) =>
    type === CERTIFICATE_APP && baseUrl ? { code, baseUrl } : [],
  );
  return { providers, authorities };
}
