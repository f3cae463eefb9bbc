import type { Consent, Consents, ConsentType } from '@csf/contract/consents/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { paging } from '../../platform/db/paging';
import type { SignedInCall } from '../../platform/http/call';
import { consentChanges } from './tables';

export async function recordChanges(
  tx: Db,
  { id: memberId, consents }: { id: string; consents: Consents },
  types: ConsentType[],
  at: Date,
): Promise<void> {
  await tx
    .insert(consentChanges)
    .values(types.map((type) => ({ id: newId(), memberId, type, granted: consents[type], at })));
}

export async function consentHistory(
  { context, member }: Pick<SignedInCall, 'context' | 'member'>,
  query: PageQuery,
): Promise<Page<Consent>> {
  const page = paging(context, query, { time: consentChanges.at, id: consentChanges.id });
  const rows = await page.rowsOf(
    context.db.select().from(consentChanges),
    eq(consentChanges.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.at,
    ({ id, type, granted, at }) => ({ id, type, granted, at: at.toISOString() }),
  );
}
