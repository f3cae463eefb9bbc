import { addDays, addMonths } from '@csf/contract/time/seoul';
import type { Random } from '../../../core/random';
import { at, type Books } from '../books';
import type { DepositAccount } from '../model';
import { addPocket, payInterestMonthly, type Bank } from './bank';

function accountNumber(random: Random): string {
  return `100${random.digits(9)}`;
}

function addTimeDeposit(books: Books, current: DepositAccount, random: Random): void {
  const openedOn = addDays(books.person.since, -random.int(40, 200));
  const maturesOn = addMonths(openedOn, 12);
  const amount = random.stepped(3_000_000, 12_000_000, 1_000_000);
  const deposit = books.open({
    institutionId: current.institutionId,
    number: accountNumber(random),
    name: '코드K 정기예금',
    type: '1002',
    savingMethod: '02',
    rate: 2.85,
    openedOn,
    maturesOn,
    committedAmount: amount,
  });
  books.schedule(at(openedOn, '11:00:00'), (time) =>
    books.post(deposit, time, amount, '신규', { instalment: 1 }),
  );
  books.mature(deposit, current, maturesOn, 365);
}

export const kBank: Bank = {
  currentAccount: '생활통장',
  debitCard: 'ONE 체크카드',
  accountNumber,
  addProducts(books, current, random) {
    // Two pockets of one name, which only their numbers tell apart.
    for (const number of [accountNumber(random), accountNumber(random)]) {
      const pocket = addPocket(books, current, { name: '플러스박스', number, rate: 1.7 }, random);
      payInterestMonthly(books, pocket);
    }
    addTimeDeposit(books, current, random);
  },
};
