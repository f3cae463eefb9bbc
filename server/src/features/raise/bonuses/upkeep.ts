import { RAISE_NEEDS } from '@csf/contract/config/offering';
import { RAISE_ITEMS, type RaiseItem } from '@csf/contract/raise/items';
import { isItemOpen } from '@csf/contract/raise/outcomes';
import { helpfulItems, isHeldUpByArrears } from '@csf/contract/raise/standing';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Sweep } from '../../../platform/jobs/job';
import { type Account, withMember } from '../../../platform/members/member';
import { isOffered } from '../../../platform/offered';
import { loadSummaries } from '../../../platform/summaries';
import { creditFileOf } from '../../credit/service';
import { addNotice } from '../../notices/service';
import { queueText } from '../../texts/service';
import { remind } from '../recorded/reminders';
import { retireBonus } from './bonuses';
import { dueMemberIds, loadFile, saveFile } from './file';
import type { HeldBonus, RaiseFile } from '../model';
import { standingsOf, toRenewal } from '../overview';
import { findOpenRequest } from '../requests/repository';
import { openRequest } from '../requests/requests';
import { oweSnapshot } from '../requests/snapshot';

interface Upkeep {
  context: Context;
  tx: Db;
  member: Account;
  file: RaiseFile;
  today: string;
}

/** The bonuses that can be renewed by now, lapsed ones included. */
function dueBonuses({ file, today }: Upkeep): [RaiseItem, HeldBonus][] {
  return RAISE_ITEMS.flatMap((item): [RaiseItem, HeldBonus][] => {
    const bonus = file.bonuses[item];
    return bonus && bonus.renewableFrom <= today ? [[item, bonus]] : [];
  });
}

async function endExpiredRenewal({ context, tx, member, file }: Upkeep): Promise<void> {
  if (!file.renewal || new Date(file.renewal.validUntil) > context.clock.now()) return;
  const { approvalId, validUntil } = file.renewal;
  file.renewal = null;
  await addNotice(context, tx, member, {
    kind: 'renewal_ended',
    targetId: approvalId,
    date: seoulDay(validUntil),
  });
}

/** Sends the covered items that can help again, lapsed or not, and says which items are under way. */
async function renew(upkeep: Upkeep): Promise<RaiseItem[]> {
  const { context, tx, member, file, today } = upkeep;
  const open = await findOpenRequest(tx, member);
  if (open) {
    return open.submissions.flatMap(({ progress }) =>
      isItemOpen(progress.status) ? progress.item : [],
    );
  }
  const consent = file.renewal;
  if (!consent || !isOffered(context, RAISE_NEEDS)) return [];
  const credit = creditFileOf(await loadSummaries(context, tx, member));
  const covered = toRenewal(consent).items;
  const standings = standingsOf(file, undefined, credit, today).filter(({ item }) =>
    covered.includes(item),
  );
  // Only a check can show that arrears have been cleared, and the member may never make one.
  if (standings.some(isHeldUpByArrears))
    await oweSnapshot(context, tx, member, file, file.owedSnapshot ?? 'renewal');
  const items = helpfulItems(standings.filter(({ state }) => state !== 'never_sent'));
  if (items.length > 0) await openRequest(context, tx, member, { items, consent, automatic: true });
  return items;
}

async function lapse(upkeep: Upkeep): Promise<void> {
  const { context, tx, member, file, today } = upkeep;
  const lapsed = dueBonuses(upkeep).filter(([, { countedUntil }]) => countedUntil < today);
  for (const [item, { requestId, countedUntil }] of lapsed) {
    await retireBonus(context, tx, member, file, item, 'lapsed');
    await addNotice(context, tx, member, {
      kind: 'bonus_lapsed',
      targetId: requestId,
      date: countedUntil,
    });
  }
  if (lapsed.length > 0) await oweSnapshot(context, tx, member, file, 'lapse');
}

/** A first try that is under way needs no warning. If it fails, the next day's upkeep gives one. */
async function warn(upkeep: Upkeep, renewing: RaiseItem[]): Promise<void> {
  const { context, tx, member, file } = upkeep;
  for (const [item, bonus] of dueBonuses(upkeep)) {
    const lastTry = file.attempts[item]?.finishedAt;
    const hasFailed = lastTry !== undefined && seoulDay(lastTry) >= bonus.renewableFrom;
    if (bonus.isNoticed || (renewing.includes(item) && !hasFailed)) continue;
    bonus.isNoticed = true;
    await addNotice(context, tx, member, {
      kind: 'bonus_lapsing',
      targetId: bonus.requestId,
      date: bonus.countedUntil,
    });
    await queueText(context, tx, member, 'bonus_lapsing');
  }
}

/** Sees to whatever is due on a member's file, and saves it. Call it with the member locked. */
export async function tendFile(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
): Promise<void> {
  const upkeep = { context, tx, member, file, today: seoulDay(context.clock.now()) };
  await endExpiredRenewal(upkeep);
  // Renewal comes first, so that a bonus whose window was missed altogether is still earned again.
  const renewing = await renew(upkeep);
  await lapse(upkeep);
  await warn(upkeep, renewing);
  await remind(context, tx, member, file.recorded);
  await saveFile(tx, member, { ...file, tendedOn: upkeep.today });
}

export const upkeepSweep: Sweep = {
  name: 'raise.upkeep',
  everyMinutes: 10,
  async run(context) {
    for await (const memberId of dueMemberIds(context.db, context.clock.now())) {
      try {
        await withMember(context, memberId, async (tx, member) =>
          tendFile(context, tx, member, await loadFile(tx, member)),
        );
      } catch (error) {
        context.log.error({ sweep: upkeepSweep.name, error }, 'upkeep failed for one member');
      }
    }
  },
};
