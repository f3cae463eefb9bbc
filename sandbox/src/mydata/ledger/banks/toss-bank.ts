import { addDays } from '@csf/contract/time/seoul';
import type { Random } from '../../../core/random';
import { at, type Books } from '../books';
import { WON_PER_DOLLAR } from '../merchants';
import type { DepositAccount } from '../model';
import { addPocket, type Bank } from './bank';

const WON_PER_YEN = 9;

function accountNumber(random: Random): string {
  return `1000${random.digits(8)}`;
}

function addForeignAccount(books: Books, current: DepositAccount, random: Random): void {
  const account = books.open({
    institutionId: current.institutionId,
    number: accountNumber(random),
    name: '외화통장',
    rate: 0,
    opening: { USD: random.int(80, 400) + 0.25, JPY: 0 },
  });
  const exchange = (day: string, currency: string, amount: number, wonEach: number): void =>
    books.schedule(at(day, '14:00:00'), (time) => {
      books.post(current, time, -amount * wonEach, `${currency} 환전`);
      books.post(account, time, amount, '환전', { currency });
    });
  exchange(addDays(books.person.since, -45), 'JPY', 30_000, WON_PER_YEN);
  for (const day of books.monthly(2)) exchange(day, 'USD', 20, WON_PER_DOLLAR);
}

export const tossBank: Bank = {
  currentAccount: '토스뱅크 통장',
  debitCard: '토스뱅크 체크카드',
  accountNumber,
  addProducts(books, current, random) {
    const product = { name: '나눠모으기 통장', number: accountNumber(random), rate: 1.4 };
    const pocket = addPocket(books, current, product, random);
    for (const day of books.days) {
      books.schedule(at(day, '05:00:00'), (time) => books.payInterest(pocket, time, 1));
    }
    addForeignAccount(books, current, random);
  },
};
