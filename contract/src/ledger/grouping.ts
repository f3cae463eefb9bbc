import { groupBy } from '../group-by';
import type { SourcedHolding } from './holdings';
import {
  areNamesakes,
  balanceOf,
  couldBeOne,
  likenessOf,
  mustStayApart,
  type RowLikeness,
  type Sightings,
} from './likeness';

/** The keys of two holdings, the lesser first. */
export type KeyPair = readonly [string, string];

/** What the member said of two accounts. */
export interface Pairing {
  keys: KeyPair;
  /** Null once they have been taken apart, until the member answers. */
  isSame: boolean | null;
}

export interface Candidates {
  keys: KeyPair;
  ones: Sightings;
  others: Sightings;
}

export interface Grouping<Told> {
  /** Each is one account. */
  groups: Told[][];
  /** What only the member can settle, the likeliest first. */
  questions: KeyPair[];
}

const keyOf = ({ key }: SourcedHolding): string => key;

/** Rows that nothing gives a balance, and an asset of their name that nothing gives rows. */
function completeEachOther(ones: Sightings, others: Sightings): boolean {
  const fit = (rows: Sightings, asset: Sightings): boolean =>
    rows.every((each) => balanceOf(each) === null) && asset.every(({ covered }) => !covered);
  return areNamesakes(ones, others) && (fit(ones, others) || fit(others, ones));
}

/** The pairs that might be one account, whose rows are therefore worth comparing. */
export function candidatesAmong(holdings: Sightings): Candidates[] {
  if (holdings.every(({ source }) => source === 'link')) return [];
  const known = [...groupBy(holdings, keyOf)].sort(([one], [other]) => (one < other ? -1 : 1));
  return known.flatMap(([key, ones], index) =>
    known
      .slice(index + 1)
      .filter(([, others]) => couldBeOne(ones, others))
      .map(([otherKey, others]): Candidates => ({ keys: [key, otherKey], ones, others })),
  );
}

/** Sorts holdings into accounts, by what they are and not by the order in which they came. */
export function groupHoldings<Told extends SourcedHolding>(
  holdings: readonly Told[],
  compared: readonly (Candidates & { rows: RowLikeness })[],
  pairings: readonly Pairing[],
): Grouping<Told> {
  const groupOf = groupBy(holdings, keyOf);
  const answered = (answer: Pairing['isSame']): KeyPair[] =>
    pairings.flatMap(({ keys, isSame }) => (isSame === answer ? [keys] : []));
  const [denied, doubted] = [answered(false), answered(null)];

  function liesBetween(pairs: KeyPair[], groups: [Told[], Told[]]): boolean {
    return pairs.some((keys) =>
      groups.every((group) => keys.some((key) => groupOf.get(key) === group)),
    );
  }

  /** The two groups of these keys, while they are two and nothing keeps them apart. */
  function joinable([key, otherKey]: KeyPair): [Told[], Told[]] | undefined {
    const [ones, others] = [groupOf.get(key), groupOf.get(otherKey)];
    if (!ones || !others || ones === others || mustStayApart(ones, others)) return undefined;
    return liesBetween(denied, [ones, others]) ? undefined : [ones, others];
  }
  function join(groups: [Told[], Told[]] | undefined): void {
    const joined = groups?.flat() ?? [];
    for (const { key } of joined) groupOf.set(key, joined);
  }
  function plausible(keys: KeyPair): [Told[], Told[]] | undefined {
    const groups = joinable(keys);
    return groups && couldBeOne(...groups) ? groups : undefined;
  }
  function undoubted(keys: KeyPair): [Told[], Told[]] | undefined {
    const groups = plausible(keys);
    return groups && !liesBetween(doubted, groups) ? groups : undefined;
  }

  const alike = compared
    .flatMap(({ keys, ones, others, rows }) => {
      const likeness = likenessOf(ones, others, rows);
      return likeness ? { keys, ...likeness } : [];
    })
    .sort((first, second) => second.strength - first.strength);
  for (const keys of answered(true)) join(joinable(keys));
  for (const { keys, verdict } of alike) if (verdict === 'same') join(undoubted(keys));
  // No total depends on which namesake shows the rows, so that is not worth a question.
  for (const { keys } of alike) {
    const groups = undoubted(keys);
    if (groups && completeEachOther(...groups)) join(groups);
  }
  return {
    groups: [...new Set(groupOf.values())],
    questions: [...doubted.filter(joinable), ...alike.map(({ keys }) => keys).filter(undoubted)],
  };
}
