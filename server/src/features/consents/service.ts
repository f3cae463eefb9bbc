import { CONSENT_TYPES } from '@csf/contract/consents/rules';
import type { Consent, Consents } from '@csf/contract/consents/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { eq } from 'drizzle-orm';
import { newId } from '../../platform/db/ids';
import { paging } from '../../platform/db/paging';
import type { MemberCall, SignedInCall } from '../../platform/http/call';
import { forgetReplies } from '../../platform/http/idempotency';
import { setConsents } from '../members/service';
import { consentChanges } from './tables';

export function changeConsents(
  call: MemberCall<Consents>,
  wanted: Partial<Consents>,
): Promise<Consents> {
  const { context } = call;
  return call.commit(async (tx, before) => {
    const consents = { ...before.consents, ...wanted };
    const changed = CONSENT_TYPES.filter((type) => consents[type] !== before.consents[type]);
    if (changed.length === 0) return consents;

    const member = { ...before, consents };
    const at = context.clock.now();
    await setConsents(tx, member, consents);
    await tx.insert(consentChanges).values(
      changed.map((type) => ({
        id: newId(),
        memberId: member.id,
        type,
        granted: consents[type],
        at,
      })),
    );
    for (const type of changed.filter((each) => !consents[each])) {
      for (const feature of context.features)
        await feature.onConsentWithdrawn?.(context, tx, member, type);
      await forgetReplies(tx, member);
    }
    return consents;
  });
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
