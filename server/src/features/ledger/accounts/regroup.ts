import { candidatesAmong, groupHoldings, type Pairing } from '@csf/contract/ledger/grouping';
import { SOURCE_RANK } from '@csf/contract/ledger/holdings';
import { bestFirst } from '@csf/contract/ledger/merge-holdings';
import { afterAccountsLeft } from '@csf/contract/transactions/category-edits';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import type { Account } from '../../../platform/members/member';
import { refreshSummary } from '../../../platform/summaries';
import { loadEdits, saveEdits } from '../categories/repository';
import { findLateRefunds } from '../days/late-refunds';
import { compareCandidates, countRepeats } from '../days/overlap';
import { type AccountRow, loadSources, type StoredHolding } from '../sources/repository';
import { assetsSummary } from '../summary';
import {
  deleteOtherAccounts,
  loadPairings,
  placeHoldings,
  saveAccounts,
  savePairings,
} from './repository';
import { loadTargets, saveTarget } from './targets-repository';

/** Where a holding of the changed source came to lie. */
export interface Placement {
  accountId: string;
  /** No other source tells of this account. */
  isNewAccount: boolean;
  /** Its rows that no other source tells of. */
  added: number;
}

export interface Change {
  /** The source whose holdings or rows are new. */
  sourceId?: string;
  answers?: Pairing[];
}

/** The accounts that a group's holdings were in, the best source's first. */
function formerAccounts(group: StoredHolding[]): AccountRow[] {
  return group.toSorted(bestFirst).flatMap(({ account }) => account ?? []);
}

/** An account keeps its id while it has any of its holdings, and a new one takes its holding's. */
function chooseId(group: StoredHolding[], taken: Set<string>): string {
  const former = formerAccounts(group).map(({ id }) => id);
  const unplaced = group.filter(({ account }) => !account).map(({ id }) => id);
  const id = [...former, ...unplaced].find((each) => !taken.has(each)) ?? newId();
  taken.add(id);
  return id;
}

async function carryTarget(
  tx: Db,
  member: Account,
  id: string,
  former: AccountRow[],
): Promise<void> {
  if (former.every((account) => account.id === id)) return;
  const targets = await loadTargets(tx, member);
  const target = [id, ...former.map((account) => account.id)].find((each) => targets.has(each));
  const amount = target && targets.get(target);
  if (amount) await saveTarget(tx, member, id, amount);
}

function bestRank(group: StoredHolding[]): number {
  return Math.min(...group.map(({ source }) => SOURCE_RANK[source]));
}

async function carryEdits(
  tx: Db,
  member: Account,
  goneIds: string[],
  successors: Map<string, string>,
): Promise<void> {
  const edits = goneIds.length > 0 ? await loadEdits(tx, member) : [];
  if (edits.length > 0) await saveEdits(tx, member, afterAccountsLeft(edits, goneIds, successors));
}

async function findGroups(
  tx: Db,
  member: Account,
  holdings: StoredHolding[],
  newAnswers: Pairing[],
): Promise<StoredHolding[][]> {
  const before = await loadPairings(tx, member);
  const known = new Set(holdings.map(({ key }) => key));
  const isReplaced = ({ keys }: Pairing): boolean =>
    newAnswers.some((answer) => answer.keys.join() === keys.join());
  // An answer waits for a file that was undone to come again, until neither account is left.
  const answers = [...before.answers.filter((answer) => !isReplaced(answer)), ...newAnswers].filter(
    ({ keys }) => keys.some((key) => known.has(key)),
  );
  const compared = await compareCandidates(tx, member, holdings, candidatesAmong(holdings));
  const { groups, questions } = groupHoldings(holdings, compared, answers);
  const after = { answers, questions };
  if (JSON.stringify(after) !== JSON.stringify(before)) await savePairings(tx, member, after);
  // When an account comes apart, its best source is the first to claim its id.
  return groups.sort((one, other) => bestRank(one) - bestRank(other));
}

/**
 * Sorts the member's holdings into accounts afresh, so that the ledger depends on what the sources
 * say and not on their order. The member's edits follow. Call it with the member locked.
 */
export async function regroup(
  context: Context,
  tx: Db,
  member: Account,
  { sourceId, answers = [] }: Change,
): Promise<Map<string, Placement>> {
  const { holdings, damagedAccountIds } = await loadSources(tx, member);
  const isNewcomer = (holding: StoredHolding): boolean => holding.sourceId === sourceId;
  const taken = new Set<string>();
  const changed: AccountRow[] = [];
  const moves: { holdingId: string; accountId: string }[] = [];
  const successors = new Map<string, string>();
  const placements = new Map<string, Placement>();

  for (const group of await findGroups(tx, member, holdings, answers)) {
    const id = chooseId(group, taken);
    const former = formerAccounts(group);
    const moved = group.filter(({ account }) => account?.id !== id);
    // Without a named source, any account may have lost a holding.
    if (sourceId && moved.length === 0 && !group.some(isNewcomer)) continue;

    const repeats = await countRepeats(tx, member, group, isNewcomer);
    changed.push({
      id,
      excluded: former.some((each) => each.excluded),
      repeatedRows: repeats.inAll,
      lateRefunds: await findLateRefunds(tx, member, group),
    });
    moves.push(...moved.map((holding) => ({ holdingId: holding.id, accountId: id })));
    for (const account of former) successors.set(account.id, id);
    await carryTarget(tx, member, id, former);
    let repeated = repeats.inAll - repeats.before;
    for (const holding of group.filter(isNewcomer)) {
      const added = Math.max(0, holding.history.transactionCount - repeated);
      repeated -= holding.history.transactionCount - added;
      placements.set(holding.id, {
        accountId: id,
        isNewAccount: group.every(isNewcomer),
        added,
      });
    }
  }

  await saveAccounts(tx, member, changed);
  await placeHoldings(tx, moves);
  const goneIds = await deleteOtherAccounts(tx, member, [...taken, ...damagedAccountIds]);
  await carryEdits(tx, member, goneIds, successors);
  await refreshSummary(context, tx, member, assetsSummary);
  return placements;
}
