import { squeezed } from '../institutions/brands';
import { type Entry, WON } from '../ledger/entries';
import { isDebitPurchase, type OwnMove, ownMovesOn } from '../ledger/own-moves';
import { lengthOf } from '../ledger/periods';
import { isSpending, wonSpent } from '../ledger/purchases';
import { total, totalOf } from '../sums';
import { addMonths, daysBetween } from '../time/seoul';
import { upperQuartile } from './figures';
import { canPay, type Held, isCreditCard, knownDaysOf } from './held';
import { byTheDay, NAMES_A_LOAN, type Payee, type Payment, regularAmong } from './payees';

const DAYS_A_MONTH = 365 / 12;
const SHORTEST_HISTORY_DAYS = 28;
/** A year, this month, and one to spare. */
export const PAYMENTS_KEPT = 14;

export interface Repayment extends Payment {
  interest: number | null;
}

/** All that Upcoming needs of the history. It is small however many rows there are. */
export interface Habits {
  payees: Payee[];
  /** By account: what leaves in a usual day, less what comes in, besides its payees. */
  dailySpending: Record<string, number>;
  /** By credit card and day. A purchase in instalments is spread over its months. */
  charges: Record<string, Record<string, number>>;
  /** By loan account. */
  lastRepayments: Record<string, Repayment>;
  /** Null while no account or card has four weeks of history. */
  monthlySpending: number | null;
}

type Rows = Omit<Payee, 'monthly'>;

/** Without its digits, since "3월 관리비" and "4월 관리비" are one payee. */
function textOf({ memo, amount }: Entry): string {
  return squeezed(memo ?? '').replace(/\d/g, '') || String(Math.abs(amount));
}

function monthlyRate(held: Held, payments: readonly Payment[]): number | undefined {
  const known = knownDaysOf(held);
  if (!known || lengthOf(known) < SHORTEST_HISTORY_DAYS) return undefined;
  const within = payments.filter(({ day }) => day <= known.to);
  return (totalOf(within) * DAYS_A_MONTH) / lengthOf(known);
}

/**
 * Judged by the week, so that one large payment or windfall changes nothing, and by a heavier one,
 * since a missed warning costs more than a needless one.
 */
function usualDay(held: Held, others: readonly Rows[]): number {
  const known = knownDaysOf(held);
  if (!known || lengthOf(known) < SHORTEST_HISTORY_DAYS) return 0;
  const weeks = Array.from({ length: Math.floor(lengthOf(known) / 7) }, () => 0);
  for (const { payments, isIncoming } of others) {
    for (const { day, amount } of byTheDay(payments)) {
      const week = Math.floor(daysBetween(day, known.to) / 7);
      if (weeks[week] !== undefined) weeks[week] += isIncoming ? -amount : amount;
    }
  }
  return Math.max(0, Math.round(upperQuartile(weeks) / 7));
}

/** Takes a member's days, newest first, and keeps no row. */
export class HabitFinder {
  readonly #rows = new Map<string, Map<string, Rows>>();
  readonly #charges: Habits['charges'] = {};
  readonly #lastRepayments: Habits['lastRepayments'] = {};
  readonly #knownFrom: Map<string, string | undefined>;

  constructor(
    private readonly held: readonly Held[],
    private readonly ownNames: ReadonlySet<string>,
  ) {
    this.#knownFrom = new Map(held.map((each) => [each.id, knownDaysOf(each)?.from]));
  }

  addDay(day: readonly { held: Held; entries: Entry[] }[]): void {
    const accounts = day.map(({ held, entries }) => ({ facts: held.facts, entries }));
    const moves = ownMovesOn(accounts, this.ownNames);
    for (const { held, entries } of day) {
      const from = this.#knownFrom.get(held.id);
      const [isCard, isPaying] = [isCreditCard(held), canPay(held)];
      for (const entry of entries) {
        if (!from || entry.day < from || entry.currency !== WON) continue;
        if (isCard) this.#addCharge(held, entry);
        else if (entry.type === 'repayment') this.#addRepayment(held, entry);
        else if (isPaying) this.#addRow(held, entry, moves.get(entry));
      }
    }
  }

  finish(): Habits {
    const payees: Payee[] = [];
    const dailySpending: Habits['dailySpending'] = {};
    for (const held of this.held.filter(canPay)) {
      const others: Rows[] = [];
      for (const rows of this.#rows.get(held.id)?.values() ?? []) {
        const found = this.#payeesAmong(rows, knownDaysOf(held)?.to ?? '');
        payees.push(
          ...found.map((it) => ({ ...it, payments: it.payments.slice(0, PAYMENTS_KEPT) })),
        );
        if (found.length === 0) others.push(rows);
      }
      dailySpending[held.id] = usualDay(held, others);
    }
    return {
      payees,
      dailySpending,
      charges: this.#charges,
      lastRepayments: this.#lastRepayments,
      monthlySpending: this.#monthlySpending(),
    };
  }

  #addCharge({ id }: Held, entry: Entry): void {
    if (!isSpending(entry)) return;
    const charges = (this.#charges[id] ??= {});
    const months = Math.max(1, entry.instalments ?? 1);
    for (let month = 0; month < Math.min(months, 12); month += 1) {
      const day = month === 0 ? entry.day : addMonths(entry.day, month);
      charges[day] = (charges[day] ?? 0) + Math.round(wonSpent(entry) / months);
    }
  }

  #addRepayment({ id }: Held, { day, amount, interest }: Entry): void {
    this.#lastRepayments[id] ??= { day, amount: Math.abs(amount), interest: interest ?? null };
  }

  #addRow(held: Held, entry: Entry, move: OwnMove | undefined): void {
    const { day, amount, memo = '' } = entry;
    if (amount === 0) return;
    const role: Rows['role'] = move ?? (isDebitPurchase(entry) ? 'purchase' : 'other');
    const account = held.last4 ?? held.facts.name;
    const key = `${held.institutionId} ${account} ${amount > 0 ? 'in' : 'out'} ${textOf(entry)}`;
    const ofAccount = this.#rows.get(held.id) ?? new Map<string, Rows>();
    this.#rows.set(held.id, ofAccount);
    const first = { key, accountId: held.id, name: memo, isIncoming: amount > 0, role };
    const rows: Rows = ofAccount.get(key) ?? { ...first, payments: [] };
    ofAccount.set(key, rows);
    rows.payments.push({ day, amount: Math.abs(amount) });
  }

  /** Card bills and instalments are kept however they vary, since they show who pays them. */
  #payeesAmong(rows: Rows, knownThrough: string): Payee[] {
    if (rows.role === 'card_bill')
      return [{ ...rows, payments: byTheDay(rows.payments), monthly: null }];
    const regular = regularAmong(rows, knownThrough);
    if (regular.length > 0 || rows.isIncoming || rows.role === 'purchase') return regular;
    const isRepayment = Object.values(this.#lastRepayments).some((last) =>
      rows.payments.some(({ day, amount }) => day === last.day && amount === last.amount),
    );
    return isRepayment || NAMES_A_LOAN.test(rows.name) ? [{ ...rows, monthly: null }] : [];
  }

  /** What cards cost is their purchases or their bills, whichever shows more, and never both. */
  #monthlySpending(): number | null {
    const ratesOf = (paymentsOf: (held: Held) => Payment[]): number[] =>
      this.held
        .filter((held) => canPay(held) || isCreditCard(held))
        .flatMap((held) => monthlyRate(held, paymentsOf(held)) ?? []);
    const paid = (...roles: Rows['role'][]): number[] =>
      ratesOf(({ id }) =>
        [...(this.#rows.get(id)?.values() ?? [])]
          .filter(({ role, isIncoming }) => !isIncoming && roles.includes(role))
          .flatMap(({ payments }) => payments),
      );
    const charged = ratesOf(({ id }) =>
      Object.entries(this.#charges[id] ?? {}).map(([day, amount]) => ({ day, amount })),
    );
    if (charged.length === 0) return null;
    const onCards = Math.max(total(charged), total(paid('card_bill')));
    return Math.round(total(paid('purchase', 'other')) + onCards);
  }
}
