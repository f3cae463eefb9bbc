import { addMonths } from '@csf/contract/time/seoul';
import { randomFrom, type Random } from '../core/random';
import { monthsBetween } from './age';
import type { CardChoices, LifeChoices, LoanChoices } from './choices';
import { generateLoan, type Timeline } from './generate-loan';
import { CARD_ISSUER_IDS, INTERNET_BANK_IDS } from './institutions';
import type { HousingKind, JobKind, Life, LifeCard } from './life';

const ADULT_MONTHS = 19 * 12;
const EARNING_JOBS: JobKind[] = ['employee', 'civil_servant', 'self_employed', 'freelancer'];
// Employers and card products are invented.
const EMPLOYERS = ['누리소프트', '한결물산', '새봄식품', '다온디자인', '푸른바이오', '온길물류'];
const CARD_NAMES = ['데일리 플러스', '생활 할인', '포인트 모아', '출퇴근 패스', '장보기 세이브'];

export interface LifeOrigin {
  seed: string;
  birthDate: string;
  /** The day when the person was first seen, from which the life's dates count back. */
  since: string;
  choices: LifeChoices;
}

function generateCard(
  random: Random,
  choices: CardChoices,
  issuerId: string,
  timeline: Timeline,
): LifeCard {
  const seeded = {
    reference: `9${random.digits(15)}`,
    name: `${random.pick(CARD_NAMES)} 카드`,
    limit: random.stepped(3_000_000, 8_000_000, 500_000),
    usualUse: random.stepped(400_000, 1_200_000, 10_000),
    monthsAgo: Math.min(random.int(14, 96), timeline.creditMonths),
  };
  return {
    reference: seeded.reference,
    institutionId: choices.institutionId ?? issuerId,
    name: choices.name ?? seeded.name,
    limit: choices.limit ?? seeded.limit,
    usualUse: choices.usualUse ?? seeded.usualUse,
    openedOn: addMonths(timeline.since, -(choices.monthsAgo ?? seeded.monthsAgo)),
  };
}

function usualLoans(random: Random, housing: HousingKind, hasCar: boolean): LoanChoices[] {
  const loans: LoanChoices[] = [{ kind: 'credit' }];
  if (housing === 'own') loans.push({ kind: 'mortgage' });
  if (housing === 'jeonse') loans.push({ kind: 'jeonse' });
  if (random.chance(0.3) && hasCar) loans.push({ kind: 'auto' });
  if (random.chance(0.25)) loans.push({ kind: 'overdraft' });
  return loans;
}

/** Left to the seed, an adult earns, has a loan and a credit card or more, and has missed nothing. */
export function generateLife({ seed, birthDate, since, choices }: LifeOrigin, today: string): Life {
  const random = randomFrom(seed, 'life');
  const adultMonths = monthsBetween(birthDate, since) - ADULT_MONTHS;
  const seeded = {
    job: random.pick<JobKind>(['employee', 'employee', 'employee', 'civil_servant']),
    annualIncome: random.stepped(32_000_000, 84_000_000, 1_000_000),
    employer: random.pick(EMPLOYERS),
    monthsInJob: random.int(26, 110),
    payDay: random.pick([10, 21, 25]),
    housing: random.pick<HousingKind>(['own', 'jeonse', 'monthly_rent', 'family']),
    hasCar: random.chance(0.6),
    mainBankId: random.pick(INTERNET_BANK_IDS),
    creditMonths: adultMonths < 0 ? null : Math.min(random.int(40, 150), adultMonths),
    cardCount: random.int(1, 2),
    firstIssuer: random.int(0, CARD_ISSUER_IDS.length - 1),
  };
  const job = choices.job ?? (adultMonths < 0 ? 'student' : seeded.job);
  const earns = EARNING_JOBS.includes(job);
  const housing = choices.housing ?? (adultMonths < 0 ? 'family' : seeded.housing);
  const hasCar = choices.hasCar ?? (adultMonths >= 0 && seeded.hasCar);
  const creditMonths =
    choices.creditMonths === undefined ? seeded.creditMonths : choices.creditMonths;
  const hasCredit = creditMonths !== null;
  const timeline = { since, asOf: choices.frozen ? today : since, creditMonths: creditMonths ?? 0 };

  const loanChoices = choices.loans ?? (hasCredit ? usualLoans(random, housing, hasCar) : []);
  const loans = loanChoices.map((loan, index) =>
    generateLoan(randomFrom(seed, 'loan', index), loan, timeline),
  );
  const cardChoices =
    choices.cards ?? Array.from({ length: hasCredit ? seeded.cardCount : 0 }, () => ({}));
  const cards = cardChoices.map((card, index) => {
    const issuerId = CARD_ISSUER_IDS[(seeded.firstIssuer + index) % CARD_ISSUER_IDS.length] ?? '';
    return generateCard(randomFrom(seed, 'card', index), card, issuerId, timeline);
  });
  const dealings = [...loans.map((loan) => loan.startDate), ...cards.map((card) => card.openedOn)];
  if (hasCredit) dealings.push(addMonths(since, -creditMonths));

  return {
    annualIncome: choices.annualIncome ?? (earns ? seeded.annualIncome : 0),
    job: {
      kind: job,
      employer: earns ? seeded.employer : null,
      since: addMonths(since, -(choices.monthsInJob ?? seeded.monthsInJob)),
      payDay: seeded.payDay,
    },
    housing,
    hasCar,
    mainBankId: choices.mainBankId ?? seeded.mainBankId,
    creditSince: dealings.sort()[0] ?? null,
    loans,
    cards,
  };
}
