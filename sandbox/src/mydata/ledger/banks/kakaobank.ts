import { addDays, weekday } from '@csf/contract/time/seoul';
import type { Random } from '../../../core/random';
import { at, type Books } from '../books';
import { WON, type DepositAccount } from '../model';
import { addPocket, payInterestMonthly, type Bank } from './bank';

const WEEKS = 26;
const PIGGY_BANK_CAP = 100_000;
const FRIENDS = ['오지호', '문서아', '배건우'];

function accountNumber(random: Random): string {
  return `3333${random.digits(9)}`;
}

/** Each week's payment is one step larger than the last. A new plan starts after each matures. */
function addWeeklySavings(books: Books, current: DepositAccount): void {
  const random = books.random('kakaobank', 'weekly savings');
  const firstStart = addDays(books.person.since, -random.int(60, 120));
  for (let start = firstStart; start <= books.today; start = addDays(start, 7 * (WEEKS + 1))) {
    const step = random.pick([1_000, 2_000, 3_000, 5_000]);
    const maturesOn = addDays(start, 7 * WEEKS);
    const plan = books.open({
      institutionId: current.institutionId,
      number: accountNumber(random),
      name: '26주적금',
      type: '1003',
      savingMethod: '04',
      rate: 2.5,
      openedOn: start,
      maturesOn,
      committedAmount: (step * WEEKS * (WEEKS + 1)) / 2,
    });
    for (let week = 1; week <= WEEKS; week += 1) {
      books.schedule(at(addDays(start, 7 * (week - 1)), '07:30:00'), (time) =>
        books.transfer(current, plan, time, step * week, week),
      );
    }
    books.mature(plan, current, maturesOn, 65);
  }
}

function addPiggyBank(books: Books, current: DepositAccount, number: string): void {
  const piggyBank = books.open({
    institutionId: 'kakaobank',
    number,
    name: '저금통',
    type: '1999',
    rate: 4,
  });
  for (const day of books.days.filter((it) => weekday(it) % 6 !== 0)) {
    books.schedule(at(day, '10:05:00'), (time) => {
      const change = books.balance(current) % 1_000;
      const held = books.balance(piggyBank);
      if (held + change > PIGGY_BANK_CAP) books.transfer(piggyBank, current, time, held);
      else books.transfer(current, piggyBank, time, change);
    });
  }
}

function addGroupAccount(books: Books, current: DepositAccount): void {
  const random = books.random('kakaobank', 'group');
  const group = books.open({
    institutionId: 'kakaobank',
    number: `7979${random.digits(9)}`,
    name: '모임통장',
    opening: { [WON]: 360_000 },
  });
  for (const day of books.monthly(5)) {
    const dinner = random.stepped(60_000, 115_000, 1_000);
    books.schedule(at(day, '12:00:00'), (time) => books.transfer(current, group, time, 30_000));
    for (const [index, friend] of FRIENDS.entries()) {
      books.schedule(at(day, `1${index + 3}:20:00`), (time) =>
        books.post(group, time, 30_000, friend),
      );
    }
    books.schedule(at(addDays(day, 12), '21:10:00'), (time) =>
      books.post(group, time, -dinner, '을지로 고깃집'),
    );
  }
}

export const kakaobank: Bank = {
  currentAccount: '입출금통장',
  debitCard: '프렌즈 체크카드',
  accountNumber,
  addProducts(books, current, random) {
    const safeBox = { name: '세이프박스', number: accountNumber(random), rate: 1.6 };
    payInterestMonthly(books, addPocket(books, current, safeBox, random));
    addPiggyBank(books, current, accountNumber(random));
    addWeeklySavings(books, current);
    addGroupAccount(books, current);
  },
};
