import type { Proceeding, RequestsByPurpose } from '../../../platform/proceeding';
import { addNotice } from '../../notices/service';
import { createLink } from './create-link';

export const linkProceeding: Proceeding<RequestsByPurpose['link']> = {
  carryOut: (errand, { approvalId, target }) =>
    createLink(errand, { institutionId: target, approvalId }),
  // The turn may be held by a worker that died, and is then free again within seconds.
  waitsOut: 'link_in_progress',
  async tellFailure(context, tx, member, { request, target, code }) {
    // Whoever ticks many institutions expects to hold nothing at some of them.
    if (code === 'link_nothing_held' && request.institutionIds.length > 1) return;
    await addNotice(context, tx, member, {
      kind: 'link_failed',
      targetId: member.vault.stableId('failed-link', target),
      institutionId: target,
    });
  },
};
