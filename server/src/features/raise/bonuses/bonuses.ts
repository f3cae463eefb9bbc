import type { RaiseItem } from '@csf/contract/raise/items';
import type { Bonus } from '@csf/contract/raise/standing';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { removeNotices } from '../../notices/service';
import type { RaiseFile } from '../model';
import { findRequest, saveRequest } from '../requests/repository';

/** Takes an item's bonus off the file, and notes its fate on the request that earned it. */
export async function retireBonus(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  item: RaiseItem,
  fate: 'replaced' | 'lapsed',
): Promise<void> {
  const held = file.bonuses[item];
  if (!held) return;
  delete file.bonuses[item];

  const request = await findRequest(tx, member, held.requestId);
  const submission = request?.submissions.find(({ progress }) => progress.item === item);
  if (request && submission) {
    submission.progress.bonus = fate;
    await saveRequest(tx, member, request);
  }
  const isLastOfRequest = Object.values(file.bonuses).every(
    ({ requestId }) => requestId !== held.requestId,
  );
  if (isLastOfRequest) {
    await removeNotices(
      context,
      tx,
      member,
      ({ kind, targetId }) => kind === 'bonus_lapsing' && targetId === held.requestId,
    );
  }
}

/** Puts a bonus on the file. False when it is the one that the file holds already. */
export async function adoptBonus(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  { item, requestId, bonus }: { item: RaiseItem; requestId: string; bonus: Bonus },
  today: string,
): Promise<boolean> {
  const held = file.bonuses[item];
  if (held?.countedUntil === bonus.countedUntil) return false;
  await retireBonus(
    context,
    tx,
    member,
    file,
    item,
    held && held.countedUntil < today ? 'lapsed' : 'replaced',
  );
  file.bonuses[item] = { ...bonus, requestId, isNoticed: false };
  await removeNotices(context, tx, member, ({ kind }) => kind === 'bonus_lapsed');
  return true;
}
