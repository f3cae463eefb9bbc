import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type Placement, regroup } from '../accounts/regroup';
import { prepareMonthsSoon } from '../months/prepare';
import {
  deleteHoldings,
  deleteSource,
  type NewHolding,
  saveHoldings,
  saveSource,
  type Source,
} from './repository';

/** Replaces what a source says, and gives each holding's place by its id. Lock the member first. */
export async function putSource(
  context: Context,
  tx: Db,
  member: Account,
  source: Source,
  holdings: readonly NewHolding[],
  untouchedIds: string[] = [],
): Promise<Map<string, Placement>> {
  const ids = holdings.map(({ id }) => id);
  await saveSource(tx, member, source);
  await deleteHoldings(tx, member, source.id, [...ids, ...untouchedIds]);
  await saveHoldings(tx, member, source.id, holdings);
  await prepareMonthsSoon(context, tx, member, holdings);
  return regroup(context, tx, member, { sourceId: source.id });
}

/** Takes away all that these sources said, and leaves what the others did. */
export async function removeSources(
  context: Context,
  tx: Db,
  member: Account,
  sourceIds: string[],
): Promise<void> {
  for (const id of sourceIds) await deleteSource(tx, member, id);
  await regroup(context, tx, member, {});
}
