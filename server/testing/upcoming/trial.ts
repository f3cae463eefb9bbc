import { findInstitution } from '@csf/contract/institutions/directory';
import { total } from '@csf/contract/sums';
import { addDays, DAY_MS, seoulDay } from '@csf/contract/time/seoul';
import { type Forecast, forecast } from '@csf/contract/upcoming/forecast';
import { DAYS_AHEAD } from '@csf/contract/upcoming/limits';
import type { UpcomingItem } from '@csf/contract/upcoming/schemas';
import type { LedgerView } from '@csf/sandbox/mydata/control/ledger-view';
import type { Harness } from '../harness';
import { Subject } from './subject';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const WARNING_DAYS = 3;
const INSTALMENT_TOLERANCE = 0.02;
const AUTO_DEBIT = '자동이체';
/** The sandbox lets no debit fail: someone sends money in just before it would. */
const RESCUE = '가족 송금';

type Row = LedgerView['accounts'][number]['entries'][number] & { day: string };

export interface Tally {
  /** Each bill and instalment that was shown, once for every amount that it was shown with. */
  shown: number;
  /** Those that did not leave as shown, and those that left without having been shown. */
  wrong: string[];
  shortfalls: number;
  unwarned: string[];
  warnings: number;
  falseWarnings: string[];
}

/** What Upcoming said on each day. */
type Looks = Map<string, Forecast>;

async function linkedSubject(harness: Harness, seed: number): Promise<Subject> {
  const life = seed % 10 === 1 ? { loans: [{ kind: 'credit' }, { kind: 'card_loan' }] } : {};
  const { phone } = await harness.newPerson({ seed: `upcoming ${seed}`, life });
  const subject = new Subject(harness, harness.sandbox.world.people.require(phone));
  await subject.link();
  return subject;
}

function isBillOrLoan({ kind }: UpcomingItem): boolean {
  return kind !== 'recurring';
}

function debitsFor({ date, institutionId }: UpcomingItem, rows: Row[]): Row[] {
  const creditor = findInstitution(institutionId ?? '')?.name ?? '?';
  return rows.filter(
    (row) => row.day === date && row.channel === AUTO_DEBIT && row.memo.startsWith(creditor),
  );
}

function leftAsShown(item: UpcomingItem, rows: Row[]): boolean {
  const paid = debitsFor(item, rows).map(({ amount }) => 0 - amount);
  if (item.kind === 'loan')
    return paid.some((won) => Math.abs((item.amount ?? 0) / won - 1) <= INSTALMENT_TOLERANCE);
  return item.isEstimate ? paid.length > 0 : [...paid, total(paid)].includes(item.amount ?? 0);
}

function checkItems(tally: Tally, looks: Looks, rows: Row[], first: string, last: string): void {
  const items = [...looks.values()].flatMap((look) => look.items.filter(isBillOrLoan));
  const distinct = new Map(
    items.map((item) => [`${item.name} ${item.date} ${item.amount} ${item.basis}`, item]),
  );
  for (const [text, item] of distinct) {
    if (item.date > last) continue;
    tally.shown += 1;
    if (!leftAsShown(item, rows))
      tally.wrong.push(`shown: ${text}, left: ${debitsFor(item, rows).map((row) => row.amount)}`);
  }
  const foreseen = looks
    .get(first)
    ?.items.filter(isBillOrLoan)
    .flatMap((item) => debitsFor(item, rows));
  for (const row of rows) {
    const isOwed = row.channel === AUTO_DEBIT && !['관리비', '월세'].includes(row.memo);
    if (isOwed && row.day > first && !foreseen?.includes(row))
      tally.wrong.push(`not shown: ${row.memo} ${row.day}`);
  }
}

/** The balance at the end of a day, had nobody come to the rescue after an instant. */
function unaided(rows: Row[], after: string, day: string): number {
  const upTo = rows.filter((row) => row.day <= day);
  const rescues = upTo.filter(({ memo, at }) => memo === RESCUE && at > after);
  return (upTo.at(-1)?.balance ?? 0) - total(rescues.map(({ amount }) => amount));
}

function checkWarnings(tally: Tally, looks: Looks, rows: Row[], last: string): void {
  for (const [day, { shortfalls, projections }] of looks) {
    const date = addDays(day, WARNING_DAYS);
    if (date > last) continue;
    const warning = shortfalls.find((each) => each.date === date);
    const debits = rows.filter((row) => row.day === date && row.channel === AUTO_DEBIT);
    const eve = rows.findLast((row) => row.day < date)?.at ?? '';
    if (debits.length > 0 && unaided(rows, eve, date) < 0) {
      tally.shortfalls += 1;
      if (!warning)
        tally.unwarned.push(
          `${date}: short by ${-unaided(rows, eve, date)} for ${debits.map(({ memo }) => memo)}`,
        );
    }
    if (!warning) continue;
    tally.warnings += 1;
    const readAt =
      projections.find(({ account }) => account.id === warning.accountId)?.account.freshness.asOf ??
      '';
    const left = unaided(rows, readAt, date);
    if (left >= 0) tally.falseWarnings.push(`${date}: warned of ${warning.amount}, left ${left}`);
  }
}

/**
 * Runs the clock on for seeded people, with no more than the weekly sync. Then it holds what
 * Upcoming said each day against what their main accounts did.
 */
export async function runTrial(harness: Harness, seeds: number[], tally?: Tally): Promise<Tally> {
  const subjects = new Map<Subject, Looks>();
  for (const seed of seeds) subjects.set(await linkedSubject(harness, seed), new Map());
  const first = seoulDay(harness.context.clock.now());
  const last = addDays(first, DAYS_AHEAD);
  for (let synced = first; synced < last; synced = addDays(synced, WEEK.length)) {
    for (const [subject, looks] of subjects) {
      const known = await subject.sync();
      for (const day of WEEK.map((days) => addDays(synced, days)))
        looks.set(day, forecast(known, day));
    }
    harness.advance(WEEK.length * DAY_MS);
  }
  harness.advance(DAY_MS);

  const sums = tally ?? {
    shown: 0,
    wrong: [],
    shortfalls: 0,
    unwarned: [],
    warnings: 0,
    falseWarnings: [],
  };
  for (const [subject, looks] of subjects) {
    const rows = (await subject.mainAccountRows())
      .map((row) => ({ ...row, day: seoulDay(row.at) }))
      .filter(({ day }) => day <= last);
    checkItems(sums, looks, rows, first, last);
    checkWarnings(sums, looks, rows, last);
  }
  return sums;
}
