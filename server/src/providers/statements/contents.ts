import type { Entry, Period } from '@csf/contract/ledger/entries';
import type { Moment } from './cells/dates';
import type { Statement } from './types';

/** What is known of a file from outside its cells. */
export interface Hints {
  /** The file's name, after the name inside its zip. */
  names: string[];
  today: string;
  institutionId: string | undefined;
}

/** What a reader found, before it is counted and dated. */
export interface Contents extends Omit<
  Statement,
  'rows' | 'moneyIn' | 'moneyOut' | 'asOf' | 'period'
> {
  period?: Period | null;
  savedAt?: Moment | undefined;
}

export function spanOf(periods: (Period | null | undefined)[]): Period | null {
  const days = periods.flatMap((period) => (period ? [period.from, period.to] : [])).sort();
  const [from, to] = [days.at(0), days.at(-1)];
  return from && to ? { from, to } : null;
}

/** The period that a file states, as far as it had passed by `lastDay`, and that of its rows. */
export function coveredBy(
  newestFirst: Entry[],
  stated: Period | null | undefined,
  lastDay: string,
): Period | null {
  const [newest, oldest] = [newestFirst.at(0), newestFirst.at(-1)];
  const passed = stated && { from: stated.from, to: stated.to < lastDay ? stated.to : lastDay };
  return spanOf([
    passed && passed.from <= passed.to ? passed : null,
    newest && oldest && { from: oldest.day, to: newest.day },
  ]);
}
