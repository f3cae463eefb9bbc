import type { Entry } from './entries';

/** One way to tell that two rows of a day are the same transaction. */
export interface RowTest {
  /** Rows pair only under the same key, and never without one. */
  keyOf(entry: Entry): string | undefined;
  allows?(kept: Entry, offered: Entry): boolean;
}

/** Keeps a day of thousands of look-alike rows from taking quadratic time. */
const MAX_TRIES = 50;

export function sameMoney({ amount, currency }: Entry): string {
  return `${amount} ${currency}`;
}

export function sameMinute(entry: Entry): string | undefined {
  return entry.time && `${sameMoney(entry)} ${entry.time.slice(0, 5)}`;
}

/** Gives 0 the first time that it sees a key, 1 the second time, and so on. */
export function twinCounter(): (key: string) => number {
  const seen = new Map<string, number>();
  return (key) => {
    const twin = seen.get(key) ?? 0;
    seen.set(key, twin + 1);
    return twin;
  };
}

function takeFrom(waiting: Entry[], offered: Entry, { allows }: RowTest): Entry | undefined {
  const lastTry = Math.max(0, waiting.length - MAX_TRIES);
  for (let index = waiting.length - 1; index >= lastTry; index -= 1) {
    const kept = waiting[index];
    if (kept && (allows?.(kept, offered) ?? true)) return waiting.splice(index, 1)[0];
  }
  return undefined;
}

/** Pairs two tellings of a day, surest test first. A row pairs once, so real twins stay two. */
export function pairRows(
  kept: readonly Entry[],
  offered: readonly Entry[],
  tests: readonly RowTest[],
): { partners: Map<Entry, Entry>; unpaired: Entry[] } {
  const partners = new Map<Entry, Entry>();
  let unpaired = [...offered];
  for (const test of tests) {
    if (unpaired.length === 0 || partners.size === kept.length) break;
    const waiting = new Map<string | undefined, Entry[]>();
    for (const entry of kept.toReversed()) {
      if (partners.has(entry)) continue;
      const key = test.keyOf(entry);
      const alike = waiting.get(key);
      if (alike) alike.push(entry);
      else waiting.set(key, [entry]);
    }
    waiting.delete(undefined);
    unpaired = unpaired.filter((entry) => {
      const partner = takeFrom(waiting.get(test.keyOf(entry)) ?? [], entry, test);
      if (partner) partners.set(partner, entry);
      return !partner;
    });
  }
  return { partners, unpaired };
}
