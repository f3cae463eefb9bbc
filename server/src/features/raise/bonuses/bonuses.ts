import type { BureauName } from '@csf/contract/credit/schemas';
import type { RaiseItem } from '@csf/contract/raise/items';
import { OUTCOME_STATUS } from '@csf/contract/raise/outcomes';
import type { Bonus } from '@csf/contract/raise/standing';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { removeNotices } from '../../notices/service';
import { type BureauRecords, type RaiseFile, recordsAt } from '../model';
import { findShownAs, saveRequest } from '../requests/repository';

interface ItemAtBureau {
  bureau: BureauName;
  item: RaiseItem;
}

/** Takes an item's bonus off the file, and notes its fate on the request that earned it. */
export async function retireBonus(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  { bureau, item }: ItemAtBureau,
  fate: 'replaced' | 'lapsed',
): Promise<void> {
  const { bonuses } = recordsAt(file, bureau);
  const held = bonuses[item];
  if (!held) return;
  delete bonuses[item];

  const request = (await findShownAs(tx, member, held.requestId)).find(
    (each) => each.bureau === bureau,
  );
  const submission = request?.submissions.find(({ progress }) => progress.item === item);
  if (request && submission) {
    submission.progress.bonus = fate;
    await saveRequest(tx, member, request);
  }
  const isLastOfRequest = Object.values(file.bureaus)
    .flatMap((records) => Object.values(records.bonuses))
    .every(({ requestId }) => requestId !== held.requestId);
  if (isLastOfRequest) {
    await removeNotices(
      context,
      tx,
      member,
      ({ kind, targetId }) => kind === 'bonus_lapsing' && targetId === held.requestId,
    );
  }
}

/** True when the item has lost its bonus, and the bureau has not judged it since. */
function isStillLapsed({ attempts, bonuses }: BureauRecords, item: RaiseItem): boolean {
  const outcome = attempts[item]?.outcome;
  return (
    !bonuses[item] &&
    outcome !== undefined &&
    ['applied', 'failed'].includes(OUTCOME_STATUS[outcome])
  );
}

/** Puts a bonus on the file. False when it is the one that the file holds already. */
export async function adoptBonus(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  { bureau, item, requestId, bonus }: ItemAtBureau & { requestId: string; bonus: Bonus },
  today: string,
): Promise<boolean> {
  const { bonuses } = recordsAt(file, bureau);
  const held = bonuses[item];
  if (held?.countedUntil === bonus.countedUntil) return false;
  const fate = held && held.countedUntil < today ? 'lapsed' : 'replaced';
  await retireBonus(context, tx, member, file, { bureau, item }, fate);
  bonuses[item] = { ...bonus, requestId, isNoticed: false };
  if (!Object.values(file.bureaus).some((records) => isStillLapsed(records, item))) {
    await removeNotices(context, tx, member, ({ kind }) => kind === 'bonus_lapsed');
  }
  return true;
}
