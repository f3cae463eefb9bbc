import { addDays, daysBetween, seoulDay } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { StreamName } from '../../../providers/mydata/types';
import { chainsFrom, firstDayAwaitingWon, holdingsWithLostDays } from '../../ledger/service';
import type { Asset } from '../assets/repository';
import type { Run } from '../sync/run';
import { oldestAllowed, type Cursor, type Pass, reachBack } from './cursor';
import { loadCursors, rewindCursors } from './repository';

async function doubtfulFrom(
  { member, reason }: Run,
  tx: Db,
  { id, listing, figures }: Asset,
  stream: StreamName,
  pass: Pass,
): Promise<string | null> {
  // A weekly sync has one call, so it goes further only for a row that is known to be missing.
  const canAskFreely = reason !== 'scheduled';
  if (stream === 'overseas') return canAskFreely ? firstDayAwaitingWon(tx, id) : null;
  if (listing.type !== 'deposit') return null;

  // Some banks give a drawn overdraft's balance as 0.
  const balances = listing.overdraft ? [] : (figures.depositBalance?.value.balances ?? []);
  const isChained = await chainsFrom(tx, member, id, pass.passFrom, balances);
  if (isChained === null)
    return canAskFreely ? (figures.depositTerms?.value.openedOn ?? pass.coveredFrom) : null;
  return isChained ? null : addDays(pass.passFrom, daysBetween(pass.passTo, pass.passFrom) - 1);
}

/**
 * Lengthens a pass that has just been stored, where the days before it are in doubt: to twice its
 * length while balances do not chain, to the start when no older row can show whether they do, and
 * to the oldest purchase abroad that has no won amount yet.
 */
export async function lookBack(
  run: Run,
  tx: Db,
  asset: Asset,
  stream: StreamName,
  pass: Pass,
): Promise<Cursor | undefined> {
  const today = seoulDay(run.context.clock.now());
  if (!reachBack(pass, pass.coveredFrom, today)) return undefined;
  const from = await doubtfulFrom(run, tx, asset, stream, pass);
  return from === null ? undefined : reachBack(pass, from, today);
}

/** A damaged day is mended by reading its holding's year again, each of its streams included. */
export async function rewindForLostDays(
  tx: Db,
  member: Account,
  linkId: string,
  today: string,
): Promise<void> {
  const held = (await loadCursors(tx, member, linkId)).map(({ holdingId }) => holdingId);
  const damaged = await holdingsWithLostDays(tx, held, oldestAllowed(today));
  if (damaged.length > 0) await rewindCursors(tx, damaged);
}
