import { type Dispute, findAmong, isDisputable, sameIn } from '@csf/contract/credit/disputes';
import { holdingOf } from '@csf/contract/credit/holding';
import type { DisputeState } from '@csf/contract/loans/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { found } from '../../../platform/errors';
import type { MemberCall } from '../../../platform/http/call';
import { refreshSummary } from '../../../platform/summaries';
import { removeNotices } from '../../notices/service';
import { heldCardsOf, heldLoansOf } from '../held';
import { creditFilesOf, disputesSummary } from '../summary';
import { loadDisputes, saveDisputes } from './repository';

/** Keeps the member's word on a loan or card that a bureau lists. Null takes it back. */
export async function answerDispute(
  call: MemberCall<{ ok: true }>,
  id: string,
  state: DisputeState | null,
): Promise<{ ok: true }> {
  const { context } = call;
  const summaries = await call.summaries();
  const listed = [...heldLoansOf(context, summaries), ...heldCardsOf(summaries)].filter(
    isDisputable,
  );
  // A notice knows it by one bureau's id, which the list may not have kept.
  const files = creditFilesOf(summaries).map(({ loans, cards }) => [...loans, ...cards]);
  function listedAs(anyId: string | undefined): (typeof listed)[number] | undefined {
    const named = [listed, ...files].flat().find((each) => each.id === anyId);
    return named && sameIn(listed, named);
  }
  const held = found(listedAs(id));
  const otherIds = [listed, ...files].flatMap((list) => {
    const same = sameIn(list, held);
    return list.filter((each) => each !== same).map((each) => each.id);
  });
  const today = seoulDay(context.clock.now());

  return call.commit(async (tx, member) => {
    const kept = await loadDisputes(tx, member);
    const [earlier] = [...findAmong(kept, listed)].find(([, each]) => each === held) ?? [];
    const said = earlier ?? { ...holdingOf(held), otherIds, saidOn: today, reportedOn: null };
    const reportedOn = said.reportedOn ?? (state === 'reported' ? today : null);
    const answer: Dispute[] = state ? [{ ...said, reportedOn }] : [];
    await saveDisputes(tx, member, [...kept.filter((each) => each !== earlier), ...answer]);
    await refreshSummary(context, tx, member, disputesSummary);
    await removeNotices(
      context,
      tx,
      member,
      ({ kind, holding }) => kind !== 'new_arrear' && listedAs(holding?.id) === held,
    );
    return { ok: true };
  });
}
