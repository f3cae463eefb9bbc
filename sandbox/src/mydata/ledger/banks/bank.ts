import type { Random } from '../../../core/random';
import { at, type Books } from '../books';
import { WON, type DepositAccount } from '../model';

/** What one bank's customers usually hold. */
export interface Bank {
  currentAccount: string;
  debitCard?: string;
  accountNumber(random: Random): string;
  addProducts?(books: Books, current: DepositAccount, random: Random): void;
}

/** A parking pocket, fed from the current account two days after each pay day. */
export function addPocket(
  books: Books,
  current: DepositAccount,
  product: Pick<DepositAccount, 'name' | 'number' | 'rate'>,
  random: Random,
): DepositAccount {
  const pocket = books.open({
    ...product,
    institutionId: current.institutionId,
    opening: { [WON]: random.stepped(600_000, 4_000_000, 10_000) },
  });
  const saved = random.stepped(30_000, 100_000, 10_000);
  for (const day of books.monthly(books.person.life.job.payDay + 2)) {
    books.schedule(at(day, '10:00:00'), (time) => books.transfer(current, pocket, time, saved));
  }
  return pocket;
}

export function payInterestMonthly(books: Books, account: DepositAccount): void {
  for (const day of books.monthly(28)) {
    books.schedule(at(day, '04:00:00'), (time) => books.payInterest(account, time, 30));
  }
}
