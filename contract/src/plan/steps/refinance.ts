import { averageFor, obstacleTo } from '../../compare/refinance/position';
import {
  breakEvenRate,
  rankBySaving,
  type Saving,
  savingOf,
  wonPerPoint,
} from '../../compare/refinance/saving';
import type { Position } from '../../compare/refinance/schemas';
import { workingOf } from '../../compare/refinance/working';
import { isExpired } from '../../compare/rules';
import type { InstitutionKind } from '../../institutions/schemas';
import { isNegotiable } from '../../loans/negotiable';
import { daysBetween, seoulDay } from '../../time/seoul';
import { type Debt, filedShare, type PlanFacts } from '../facts';
import {
  beforeNextPayment,
  type Draft,
  dueBy,
  isPaidOff,
  loanNow,
  rateFell,
  type StepRule,
} from '../rule';
import type { Say } from '../say';
import type { Step, StepWords } from '../schemas';
import { dearestFirst, isDear } from '../signals';

/** An average is no offer, so a loan that is not dear must lie this far above it. */
const GAP_TO_AVERAGE = 1;
/** How long the lenders' "nothing cheaper" outweighs an average. */
const REFUSAL_DAYS = 30;
/** A loan this new was priced on today's file, or is not the member's at all. */
const NEW_LOAN_DAYS = 30;

interface Target {
  basis: NonNullable<Step['rateBasis']>;
  saving: Saving;
  lender: InstitutionKind;
  offer?: { institutionName: string; expiresAt: string };
}

/** The member's own offers, the greatest saving first. */
function offersFor(loan: Debt, position: Position, { now }: PlanFacts): Target[] {
  const open = loan.quote?.offers.filter((offer) => !isExpired(offer, now)) ?? [];
  const targets = rankBySaving(position, open).map(({ offer, saving }): Target => ({
    basis: 'offer',
    saving,
    lender: offer.institutionKind,
    offer,
  }));
  if (loan.offerRate !== null) {
    targets.push({ basis: 'typed', saving: savingOf(position, loan.offerRate), lender: 'bank' });
  }
  return targets.sort((first, second) => second.saving.wonPerYear - first.saving.wonPerYear);
}

function wasRefused({ quote }: Debt, position: Position, today: string): boolean {
  if (!quote || daysBetween(quote.askedOn, today) > REFUSAL_DAYS) return false;
  return rankBySaving(position, quote.offers).every(({ saving }) => saving.wonPerYear <= 0);
}

function wordsFor(loan: Debt, helpsScore: boolean, say: Say, text: string): StepWords {
  const name = say.name(loan);
  return {
    title: say.either(`${name} 갈아타기`, `Refinance ${name}`),
    text,
    why: helpsScore
      ? say.either(
          '금리가 높은 대출이나 카드론이 줄면 점수에 도움이 돼요.',
          'Fewer high-rate loans and card loans help a score.',
        )
      : say.either(
          '점수보다 이자를 줄이는 방법이에요.',
          'This is about interest more than points.',
        ),
    button: say.either('갈아타기 알아보기', 'Look at refinancing'),
  };
}

function draftOf(loan: Debt, facts: PlanFacts, text: (say: Say) => string, target?: Target): Draft {
  const kind = target?.lender === 'card' ? 'card_loan' : 'credit';
  const staysDear = isDear({ kind, rate: target?.saving.newRate ?? null }, facts.policy);
  const helpsScore = isDear(loan, facts.policy) && !staysDear;
  const amount = target?.saving.amount ?? loan.outstanding;
  const words = (say: Say): StepWords => wordsFor(loan, helpsScore, say, text(say));
  const { filed } = loan;
  return {
    loan,
    amount,
    by: beforeNextPayment(facts, loan),
    direction: helpsScore ? 'up' : 'steady',
    opens: 'refinance',
    change: filed && {
      kind: 'move_loan',
      loan: filed,
      amount: filedShare(loan, filed, amount),
      lender: target?.lender ?? 'bank',
      rate: target?.saving.newRate ?? null,
    },
    ko: words,
    en: words,
  };
}

function sourceOf({ basis, offer }: Target, say: Say): string {
  const lender = say.lender(offer?.institutionName ?? '');
  return {
    offer: say.either(`${lender}의 확정 조건이에요.`, `That is a confirmed offer from ${lender}.`),
    typed: say.either('직접 입력한 금리예요.', 'That is the rate you entered.'),
    average: say.either(
      '내 점수대의 은행 공시 평균이고, 확정 조건은 아니에요.',
      'That is the banks’ disclosed average for your score, and not an offer.',
    ),
  }[basis];
}

function priced(loan: Debt, position: Position, facts: PlanFacts, target: Target): Draft {
  const { saving, offer } = target;
  const text = (say: Say): string =>
    `${say.won(saving.amount)}, ${say.rate(position.rate)} → ${say.rate(saving.newRate)}. ${sourceOf(target, say)}`;
  return {
    ...draftOf(loan, facts, text, target),
    ...(offer && { by: dueBy(facts, seoulDay(new Date(Date.parse(offer.expiresAt) - 1))) }),
    wonPerYear: saving.wonPerYear,
    rateBasis: target.basis,
    working: (say) => workingOf(position, saving, say.language),
  };
}

function unpriced(loan: Debt, position: Position, facts: PlanFacts): Draft {
  return draftOf(loan, facts, (say) => {
    const [owed, rate] = [say.won(loan.outstanding), say.rate(position.rate)];
    const [limit, each] = [
      say.rate(breakEvenRate(position) ?? 0),
      say.roughly(wonPerPoint(position)),
    ];
    return say.either(
      `${owed}, ${rate}. ${limit} 이하로 갈아타면 이득이고, 금리 1%p마다 1년에 ${each}씩 아껴요.`,
      `${owed} at ${rate}. Moving pays at ${limit} or less, and each point of rate saves ${each} a year.`,
    );
  });
}

function askingRate(loan: Debt, facts: PlanFacts): Draft {
  return draftOf(loan, facts, (say) =>
    say.either(
      `${say.won(loan.outstanding)} 남았어요. 지금 금리를 입력하면 얼마나 아낄 수 있는지 계산해 드려요.`,
      `${say.won(loan.outstanding)} is left. Tell us its rate to see what you would save.`,
    ),
  );
}

function propose(loan: Debt, facts: PlanFacts): Draft | null {
  const { position } = loan;
  const isDearLoan = isDear(loan, facts.policy);
  const isNew = loan.startDate !== null && daysBetween(loan.startDate, facts.today) < NEW_LOAN_DAYS;
  if (!isNegotiable(loan) || obstacleTo(loan, facts.loans) || position?.monthsLeft === 1)
    return null;
  if (!position) return isDearLoan && !isNew ? askingRate(loan, facts) : null;
  const [best] = offersFor(loan, position, facts);
  if (best && best.saving.wonPerYear > 0) return priced(loan, position, facts, best);
  if (isNew || wasRefused(loan, position, facts.today)) return null;

  const average = averageFor(facts.bankRates, facts.score?.score ?? null);
  if (!isDearLoan && position.rate - (average?.rate ?? Infinity) < GAP_TO_AVERAGE) return null;
  const saving = savingOf(position, average?.rate ?? 0);
  if (saving.wonPerYear <= 0) return null;
  if (!average) return unpriced(loan, position, facts);
  return priced(loan, position, facts, { basis: 'average', saving, lender: 'bank' });
}

export const refinance: StepRule = {
  kind: 'refinance',
  inArrears: 'blocked',
  propose: (facts) => dearestFirst(facts).flatMap((loan) => propose(loan, facts) ?? []),
  outcome(shown, facts) {
    const old = shown.loan?.position;
    const kept = loanNow(shown, facts);
    const gap = (loan: Debt): number => Math.abs(loan.principal - (shown.amount ?? 0));
    // A member who types their loans may change the old entry, and not add another.
    const [successor] = facts.loans
      .filter(({ startDate }) => startDate !== null && startDate >= shown.since)
      .filter(
        (loan) =>
          (!kept?.outstanding || loan === kept) && (loan.rate ?? Infinity) < (old?.rate ?? 0),
      )
      .sort((first, second) => gap(first) - gap(second));
    const newRate = successor?.rate ?? null;
    if (old && newRate !== null) {
      return { words: rateFell(old.rate, newRate), wonPerYear: savingOf(old, newRate).wonPerYear };
    }
    const words = { ko: '이 대출을 다 갚았어요.', en: 'The loan is repaid.' };
    return isPaidOff(shown, facts) ? { words } : null;
  },
};
