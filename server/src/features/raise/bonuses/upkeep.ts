import { RAISE_NEEDS } from '@csf/contract/config/offering';
import type { BureauName } from '@csf/contract/credit/schemas';
import { RAISE_ITEMS, type RaiseItem } from '@csf/contract/raise/items';
import { helpfulItems, isHeldUpByArrears } from '@csf/contract/raise/standing';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Sweep } from '../../../platform/jobs/job';
import { type Account, withMember } from '../../../platform/members/member';
import { isOffered } from '../../../platform/offered';
import { loadSummaries } from '../../../platform/summaries';
import { creditFileOf } from '../../credit/service';
import { addNotice, findNotice } from '../../notices/service';
import { queueText } from '../../texts/service';
import { remind } from '../recorded/reminders';
import { retireBonus } from './bonuses';
import { dueMemberIds, loadFile } from './repository';
import {
  bureausOn,
  type HeldBonus,
  itemsUnderWay,
  type RaiseFile,
  recordsAt,
  type StoredRequest,
} from '../model';
import { standingsAt } from '../standings';
import { keepFile, raisingFrom, toRenewal } from '../summary';
import { findOpenRequests } from '../requests/repository';
import { coveredBureaus, openRequest } from '../requests/requests';
import { oweSnapshot } from '../requests/snapshot';

interface Upkeep {
  context: Context;
  tx: Db;
  member: Account;
  file: RaiseFile;
  today: string;
}

/** The bonuses that can be renewed by now, lapsed ones included. */
function dueBonuses({ file, today }: Upkeep, bureau: BureauName): [RaiseItem, HeldBonus][] {
  return RAISE_ITEMS.flatMap((item): [RaiseItem, HeldBonus][] => {
    const bonus = recordsAt(file, bureau).bonuses[item];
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

/** Sends the covered items that can help again, lapsed or not, and gives all that is now under way. */
async function renew({ context, tx, member, file, today }: Upkeep): Promise<StoredRequest[]> {
  const open = await findOpenRequests(tx, member);
  const consent = file.renewal;
  if (!consent || !isOffered(context, RAISE_NEEDS)) return open;
  const summaries = await loadSummaries(context, tx, member);
  const raising = raisingFrom(context, file, open);
  const covered = toRenewal(consent).items;
  const parcels = [];
  for (const bureau of coveredBureaus(context, consent)) {
    if (open.some((request) => request.bureau === bureau)) continue;
    const standings = standingsAt(bureau, raising, creditFileOf(summaries, bureau), today).filter(
      ({ item, state }) => covered.includes(item) && state !== 'never_sent',
    );
    // Only a check can show that arrears have been cleared, and the member may never make one.
    if (standings.some(isHeldUpByArrears)) {
      const owed = recordsAt(file, bureau).owedSnapshot ?? { cause: 'renewal' };
      await oweSnapshot(context, tx, member, file, bureau, owed);
    }
    parcels.push({ bureau, items: helpfulItems(standings) });
  }
  return [
    ...open,
    ...(await openRequest(context, tx, member, { parcels, consent, automatic: true })),
  ];
}

/** A request has one notice, so a second bureau joins the first, under the earlier of their days. */
async function tellOfBonus(
  { context, tx, member }: Upkeep,
  kind: 'bonus_lapsing' | 'bonus_lapsed',
  bureau: BureauName,
  { requestId, countedUntil }: HeldBonus,
): Promise<void> {
  const found = await findNotice(tx, member, requestId);
  const unread = found?.kind === kind ? found : undefined;
  await addNotice(context, tx, member, {
    kind,
    targetId: requestId,
    date: unread?.date && unread.date < countedUntil ? unread.date : countedUntil,
    bureaus: [...new Set([...(unread?.bureaus ?? []), bureau])],
  });
}

async function lapse(upkeep: Upkeep, bureau: BureauName): Promise<void> {
  const { context, tx, member, file, today } = upkeep;
  const lapsed = dueBonuses(upkeep, bureau).filter(([, { countedUntil }]) => countedUntil < today);
  for (const [item, bonus] of lapsed) {
    await retireBonus(context, tx, member, file, { bureau, item }, 'lapsed');
    await tellOfBonus(upkeep, 'bonus_lapsed', bureau, bonus);
  }
  if (lapsed.length > 0) await oweSnapshot(context, tx, member, file, bureau, { cause: 'lapse' });
}

/** A first try that is under way needs no warning. If it fails, the next day's upkeep gives one. */
async function warn(upkeep: Upkeep, bureau: BureauName, open: StoredRequest[]): Promise<void> {
  const { context, tx, member, file } = upkeep;
  const renewing = open.filter((request) => request.bureau === bureau).flatMap(itemsUnderWay);
  for (const [item, bonus] of dueBonuses(upkeep, bureau)) {
    const lastTry = recordsAt(file, bureau).attempts[item]?.finishedAt;
    const hasFailed = lastTry !== undefined && seoulDay(lastTry) >= bonus.renewableFrom;
    if (bonus.isNoticed || (renewing.includes(item) && !hasFailed)) continue;
    bonus.isNoticed = true;
    await tellOfBonus(upkeep, 'bonus_lapsing', bureau, bonus);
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
  const open = await renew(upkeep);
  for (const bureau of bureausOn(file)) {
    await lapse(upkeep, bureau);
    await warn(upkeep, bureau, open);
  }
  await remind(context, tx, member, file.recorded);
  await keepFile(context, tx, member, { ...file, tendedOn: upkeep.today });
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
