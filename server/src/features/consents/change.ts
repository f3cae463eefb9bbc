import { CONSENT_TYPES } from '@csf/contract/consents/rules';
import type { Consents } from '@csf/contract/consents/schemas';
import type { MemberCall } from '../../platform/http/call';
import { forgetReplies } from '../../platform/http/idempotency';
import { setConsents } from '../members/service';
import { recordChanges } from './repository';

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
    await setConsents(tx, member, consents);
    await recordChanges(tx, member, changed, context.clock.now());
    for (const type of changed.filter((each) => !consents[each])) {
      for (const feature of context.features)
        await feature.onConsentWithdrawn?.(context, tx, member, type);
      await forgetReplies(tx, member);
    }
    return consents;
  });
}
