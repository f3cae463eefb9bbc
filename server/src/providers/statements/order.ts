import type { Entry } from '@csf/contract/ledger/entries';

function compare(a: Entry, b: Entry): number {
  if (a.day !== b.day) return a.day < b.day ? -1 : 1;
  const [first, second] = [a.time ?? '', b.time ?? ''];
  return first === second ? 0 : first < second ? -1 : 1;
}

/** How many neighbours, newest first, have balances that the amounts do not explain. */
function breaksIn(entries: (Entry | undefined)[]): number {
  return entries.filter((newer, at) => {
    const before = entries[at + 1]?.balance;
    return newer?.balance !== undefined && before !== undefined
      ? before + newer.amount !== newer.balance
      : false;
  }).length;
}

/** Rows of one instant keep the file's order, unless their balances show it to be backwards. */
function turnBackwardRuns(entries: Entry[]): void {
  let start = 0;
  entries.forEach((entry, at) => {
    const next = entries[at + 1];
    if (next && compare(entry, next) === 0) return;
    if (at > start) {
      const run = entries.slice(start, at + 1);
      const breaks = (rows: Entry[]): number => breaksIn([entries[start - 1], ...rows, next]);
      if (breaks(run.toReversed()) < breaks(run))
        run.reverse().forEach((moved, offset) => (entries[start + offset] = moved));
    }
    start = at + 1;
  });
}

export function byNewest(a: Entry, b: Entry): number {
  return compare(b, a);
}

/** Files come in either order, and people sort them again. */
export function newestFirst(inFileOrder: Entry[]): Entry[] {
  const rise = inFileOrder.reduce(
    (sum, entry, at) => sum + compare(entry, inFileOrder[at - 1] ?? entry),
    0,
  );
  const entries = rise > 0 ? inFileOrder.toReversed() : [...inFileOrder];
  entries.sort(byNewest);
  turnBackwardRuns(entries);
  return entries;
}
