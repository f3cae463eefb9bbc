import { groupBy } from '../group-by';
import type { SourcedHolding } from './holdings';
import {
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
  isSame: boolean;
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
  const denied = pairings.filter(({ isSame }) => !isSame);

  /** The two groups of these keys, while they are two and nothing keeps them apart. */
  function joinable([key, otherKey]: KeyPair): [Told[], Told[]] | undefined {
    const [ones, others] = [groupOf.get(key), groupOf.get(otherKey)];
    if (!ones || !others || ones === others || mustStayApart(ones, others)) return undefined;
    const isDenied = denied.some(({ keys }) => {
      const groups = keys.map((each) => groupOf.get(each));
      return groups.includes(ones) && groups.includes(others);
    });
    return isDenied ? undefined : [ones, others];
  }
  function join(groups: [Told[], Told[]] | undefined): void {
    const joined = groups?.flat() ?? [];
    for (const { key } of joined) groupOf.set(key, joined);
  }
  function plausible(keys: KeyPair): [Told[], Told[]] | undefined {
    const groups = joinable(keys);
    return groups && couldBeOne(...groups) ? groups : undefined;
  }

  const alike = compared
    .flatMap(({ keys, ones, others, rows }) => {
      const likeness = likenessOf(ones, others, rows);
      return likeness ? { keys, ...likeness } : [];
    })
    .sort((first, second) => second.strength - first.strength);
  for (const { keys, isSame } of pairings) if (isSame) join(joinable(keys));
  for (const { keys, verdict } of alike) if (verdict === 'same') join(plausible(keys));
  return {
    groups: [...new Set(groupOf.values())],
    questions: alike.map(({ keys }) => keys).filter(plausible),
  };
}
