import { type Entry, WON } from './entries';
import { type LedgerSourceKind, SOURCE_RANK } from './holdings';
import { pairRows, type RowTest, sameMinute, sameMoney } from './pair-rows';

/** What one source says happened on one account on one day, newest first. */
export interface Telling {
  source: LedgerSourceKind;
  entries: Entry[];
}

function differ<Value>(first: Value | undefined, second: Value | undefined): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

/** Two files of one kind spell a transaction alike, so any difference makes it another. */
function couldBeSame(kept: Entry, offered: Entry): boolean {
  const digits = Math.min(kept.time?.length ?? 0, offered.time?.length ?? 0);
  return !(
    differ(kept.time?.slice(0, digits), offered.time?.slice(0, digits)) ||
    differ(kept.balance, offered.balance) ||
    differ(kept.reference, offered.reference)
  );
}

function testsFor(isOtherKind: (kept: Entry) => boolean): RowTest[] {
  const allows: RowTest['allows'] = (kept, offered) =>
    isOtherKind(kept) || couldBeSame(kept, offered);
  return [
    { keyOf: (row) => [sameMoney(row), row.time, row.balance, row.refunded].join(), allows },
    // Of twins, the refunded one pairs with the refunded one, or both would count as refunded.
    { keyOf: (row) => `${sameMinute(row)} ${row.refunded}`, allows },
    { keyOf: sameMinute, allows },
    // A later file may show a purchase that has since been cancelled in part at its new price.
    {
      keyOf: ({ reference, amount, firstAmount = amount }) =>
        reference && `${reference} ${firstAmount}`,
      allows,
    },
    // An issuer may restate a purchase, or fix its won amount later, under one approval number.
    {
      keyOf: ({ reference, amount }) => reference && `${reference} ${Math.sign(amount)}`,
      allows: (kept, offered) => isOtherKind(kept) || kept.currency !== offered.currency,
    },
    { keyOf: (row) => `${sameMoney(row)} ${row.refunded}`, allows },
    { keyOf: sameMoney, allows },
  ];
}

/** The better source's row, with whatever only the other knows. */
function combine(kept: Entry, offered: Entry, isOneKind: boolean): Entry {
  const known = Object.entries(kept).filter(([, value]) => value !== undefined);
  const combined: Entry = { ...kept, ...offered, ...Object.fromEntries(known) };
  if (kept.currency !== offered.currency) {
    const { currency, amount, refunded } = offered.currency === WON ? offered : kept;
    return { ...combined, currency, amount, refunded };
  }
  // Rows of one kind of source pair at two prices only when one of them was cancelled in part.
  if (isOneKind && offered.amount > kept.amount) return { ...combined, amount: offered.amount };
  if (!differ(kept.refunded, offered.refunded)) return combined;
  return { ...combined, refunded: Math.max(kept.refunded ?? 0, offered.refunded ?? 0) };
}

/**
 * By rank and then by contents alone, so that the order of importing changes nothing. Overlapping
 * files mostly tell a day word for word alike, and one of those is enough.
 */
function bestFirst(tellings: readonly Telling[]): Telling[] {
  const distinct = new Map(tellings.map((it) => [it.source + JSON.stringify(it.entries), it]));
  return [...distinct]
    .sort(
      ([firstText, first], [secondText, second]) =>
        SOURCE_RANK[first.source] - SOURCE_RANK[second.source] ||
        second.entries.length - first.entries.length ||
        (firstText < secondText ? -1 : 1),
    )
    .map(([, telling]) => telling);
}

function newestFirst(first: Entry, second: Entry): number {
  return (second.time ?? '').localeCompare(first.time ?? '');
}

/** Each transaction of the day once, however many sources told of it. */
export function mergeDay(tellings: readonly Telling[]): Entry[] {
  if (tellings.length <= 1) return tellings[0]?.entries ?? [];
  let merged: Entry[] = [];
  const firstTold = new Map<Entry, LedgerSourceKind | undefined>();
  for (const { source, entries } of bestFirst(tellings)) {
    const tests = testsFor((kept) => firstTold.get(kept) !== source);
    const { partners, unpaired } = pairRows(merged, entries, tests);
    merged = merged.map((kept) => {
      const partner = partners.get(kept);
      if (!partner) return kept;
      const combined = combine(kept, partner, firstTold.get(kept) === source);
      firstTold.set(combined, firstTold.get(kept));
      return combined;
    });
    for (const entry of unpaired) firstTold.set(entry, source);
    if (merged.length === 0) merged = unpaired;
    else if (unpaired.length > 0) merged = [...merged, ...unpaired].sort(newestFirst);
  }
  return merged;
}
