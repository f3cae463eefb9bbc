import type { Proceeding, RequestsByPurpose } from '../../../platform/proceeding';
import { addNotice, findNotice } from '../../notices/service';
import { createLink } from './create-link';

export const linkProceeding: Proceeding<RequestsByPurpose['link']> = {
  carryOut: (errand, { approvalId, target }) =>
    createLink(errand, { institutionId: target, approvalId }),
  // The turn may be held by a worker that died, and is then free again within seconds.
  waitsOut: 'link_in_progress',
  async tellFailure(context, tx, member, { approvalId, target, code }) {
    // A retry cannot help with this, and whoever ticks many institutions wants one notice of it.
    if (code === 'link_nothing_held') {
      const earlier = (await findNotice(tx, member, approvalId))?.institutionIds ?? [];
      const institutionIds = [...earlier, target].sort();
      return addNotice(context, tx, member, { kind: code, targetId: approvalId, institutionIds });
    }
    await addNotice(context, tx, member, {
      kind: 'link_failed',
      targetId: member.vault.stableId('failed-link', target),
      institutionId: target,
    });
  },
};
