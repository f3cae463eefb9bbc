import { findInstitution } from '@csf/contract/institutions/directory';
import { shiftMonth } from '@csf/contract/time/seoul';
import { institutionName, INTERNET_BANK_IDS } from '../../life/institutions';
import type { Person } from '../../people/person';
import type { Bank } from './banks/bank';
import { ibk } from './banks/ibk';
import { kBank } from './banks/k-bank';
import { kakaobank } from './banks/kakaobank';
import { tossBank } from './banks/toss-bank';
import { at, Books } from './books';
import { addLoan } from './debts';
import { WON, type Asset, type DepositAccount } from './model';
import { addCreditCard, addDebitCard } from './purchases';

const HISTORY_MONTHS = 13;
const KEPT_AT_HAND = 4_000_000;
const TAKE_HOME_SHARE = 0.86;

const BANKS: Record<string, Bank> = {
  kakaobank,
  'k-bank': kBank,
  'toss-bank': tossBank,
  'industrial-bank-of-korea': ibk,
};

const BRANCH_BANK: Bank = {
  currentAccount: '보통예금',
  accountNumber: (random) => random.digits(13),
};

function addBank(books: Books, institutionId: string): DepositAccount {
  const bank = BANKS[institutionId] ?? BRANCH_BANK;
  const random = books.random(institutionId);
  const current = books.open({
    institutionId,
    number: bank.accountNumber(random),
    name: bank.currentAccount,
    opening: { [WON]: random.stepped(300_000, 2_400_000, 10) },
  });
  books.main ??= current;
  bank.addProducts?.(books, current, random);
  if (bank.debitCard) addDebitCard(books, current, bank.debitCard);
  return current;
}

function addPayAndHousing(books: Books, main: DepositAccount): void {
  const { annualIncome, job, housing } = books.person.life;
  const pay = Math.round((annualIncome * TAKE_HOME_SHARE) / 120) * 10;
  const random = books.random('housing');
  const rent = housing === 'monthly_rent' ? random.stepped(450_000, 750_000, 50_000) : 0;
  for (const day of books.monthly(job.payDay).filter((it) => it >= job.since)) {
    books.schedule(at(day, '09:10:00'), (time) =>
      books.post(main, time, pay, `${job.employer ?? ''} 급여`.trim(), { channel: '타행이체' }),
    );
  }
  for (const day of housing === 'family' ? [] : books.monthly(26)) {
    const upkeep = random.stepped(110_000, 210_000, 10);
    books.schedule(at(day, '17:30:00'), (time) => {
      books.post(main, time, -upkeep, '관리비', { channel: '자동이체' });
      books.post(main, time, -rent, '월세', { channel: '자동이체' });
    });
  }
}

/** What is left over the day before pay day is invested elsewhere, so that it does not pile up. */
function addInvesting(books: Books, main: DepositAccount): void {
  for (const day of books.monthly(books.person.life.job.payDay - 1)) {
    books.schedule(at(day, '20:00:00'), (time) => {
      const spare = Math.floor((books.balance(main) - KEPT_AT_HAND) / 100_000) * 100_000;
      if (spare > 0) books.post(main, time, -spare, '증권계좌 이체');
    });
  }
}

/** Everything that a person holds anywhere, with its rows up to the end of `today`. */
export function generateAssets(person: Person, today: string): Asset[] {
  const { mainBankId, loans, cards } = person.life;
  const firstDay = `${shiftMonth(person.since.slice(0, 7), -HISTORY_MONTHS)}-01`;
  const books = new Books(person, firstDay, today);

  const main = addBank(books, mainBankId);
  const lendingBanks = loans
    .map((loan) => loan.institutionId)
    .filter((id) => findInstitution(id)?.kind === 'bank');
  for (const id of new Set([...INTERNET_BANK_IDS, ...lendingBanks])) {
    if (id !== mainBankId) addBank(books, id);
  }
  addPayAndHousing(books, main);
  addInvesting(books, main);
  for (const loan of loans) addLoan(books, loan, main);
  for (const card of cards) addCreditCard(books, card, main, institutionName(card.institutionId));
  return books.run();
}
