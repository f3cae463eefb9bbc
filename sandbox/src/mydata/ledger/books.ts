import { addDays, daysBetween, seoulInstant } from '@csf/contract/time/seoul';
import { randomFrom, type Random } from '../../core/random';
import type { Person } from '../../people/person';
import { WON, type Asset, type DepositAccount, type Entry } from './model';

type Opening = Pick<DepositAccount, 'institutionId' | 'number' | 'name'> & Partial<DepositAccount>;
type Details = Partial<Pick<Entry, 'channel' | 'currency' | 'instalment'>>;

const TOP_UP_STEP = 100_000;

export function at(day: string, time: string): number {
  return seoulInstant(day, time).getTime();
}

/**
 * One person's money at every bank, played out in order of time. Each product draws from a
 * generator of its own, oldest day first, so a later run only ever adds to an earlier one.
 */
export class Books {
  readonly assets: Asset[] = [];
  readonly days: string[];
  /** Where the pay goes in. It tops up any other account that would run dry. */
  main: DepositAccount | undefined;
  private readonly agenda: { at: number; action: (at: number) => void }[] = [];

  constructor(
    readonly person: Person,
    readonly firstDay: string,
    readonly today: string,
  ) {
    const length = daysBetween(firstDay, today) + 1;
    this.days = Array.from({ length }, (_, index) => addDays(firstDay, index));
  }

  random(...labels: string[]): Random {
    return randomFrom(this.person.seed, 'ledger', ...labels);
  }

  monthly(dayOfMonth: number): string[] {
    return this.days.filter((day) => Number(day.slice(8)) === dayOfMonth);
  }

  open(opening: Opening): DepositAccount {
    const account: DepositAccount = {
      kind: 'deposit',
      type: '1001',
      savingMethod: '01',
      rate: 0.1,
      openedOn: addDays(this.firstDay, -this.random(opening.number).int(30, 600)),
      opening: { [WON]: 0 },
      entries: [],
      ...opening,
    };
    this.assets.push(account);
    return account;
  }

  schedule(time: number, action: (at: number) => void): void {
    this.agenda.push({ at: time, action });
  }

  balance(account: DepositAccount, currency = WON): number {
    const last = account.entries.findLast((entry) => entry.currency === currency);
    return last?.balance ?? account.opening[currency] ?? 0;
  }

  post(
    account: DepositAccount,
    time: number,
    amount: number,
    memo: string,
    details: Details = {},
  ): void {
    if (amount === 0) return;
    const { currency = WON, channel = '모바일', instalment } = details;
    const shortfall = -(this.balance(account, currency) + amount);
    if (shortfall > 0 && !account.overdraft) this.topUp(account, time, shortfall);
    const balance = this.balance(account, currency) + amount;
    const number = String(account.entries.length + 1);
    account.entries.push({
      at: time,
      amount,
      balance,
      currency,
      memo,
      channel,
      number,
      instalment,
    });
  }

  transfer(
    from: DepositAccount,
    to: DepositAccount,
    time: number,
    amount: number,
    instalment?: number,
  ): void {
    const sameBank = from.institutionId === to.institutionId;
    this.post(from, time, -amount, sameBank ? to.name : this.person.name);
    this.post(to, time, amount, sameBank ? from.name : this.person.name, { instalment });
  }

  payInterest(account: DepositAccount, time: number, days: number): void {
    const interest = Math.floor((this.balance(account) * account.rate * days) / 36_500);
    this.post(account, time, interest, '이자', { channel: '이자' });
  }

  /** Pays a savings product out with its interest, and closes it. */
  mature(account: DepositAccount, into: DepositAccount, day: string, interestDays: number): void {
    this.schedule(at(day, '09:00:00'), (time) => {
      this.payInterest(account, time, interestDays);
      this.transfer(account, into, time, this.balance(account));
      account.closedAt = time;
    });
  }

  run(): Asset[] {
    const end = at(addDays(this.today, 1), '00:00:00');
    const due = this.agenda.filter((event) => event.at < end);
    for (const event of due.sort((first, second) => first.at - second.at)) event.action(event.at);
    return this.assets;
  }

  private topUp(account: DepositAccount, time: number, shortfall: number): void {
    const amount = (Math.ceil(shortfall / TOP_UP_STEP) + 2) * TOP_UP_STEP;
    if (this.main && account !== this.main) this.transfer(this.main, account, time, amount);
    else this.post(account, time, amount, '가족 송금');
  }
}
