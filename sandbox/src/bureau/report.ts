import { seoulInstant, shiftMonth } from '@csf/contract/time/seoul';
import { bonusesOf } from '../bureau-raising/bonuses';
import { today, type World } from '../core/world';
import { reportedUse } from '../life/cards';
import { institutionName } from '../life/institutions';
import type { Life } from '../life/life';
import { loanOn } from '../life/loans';
import type { Person } from '../people/person';
import type { BureauName } from './factors';
import { reasonsBetween } from './reasons';
import { assessor } from './score';

const HISTORY_MONTHS = 60;

function loansOn(life: Life, day: string): object[] {
  return life.loans.flatMap((loan) => {
    const standing = loanOn(loan, day);
    if (!standing.open) return [];
    return {
      reference: loan.reference,
      institution: institutionName(loan.institutionId),
      product: loan.name,
      kind: loan.kind,
      principal: loan.principal,
      outstanding: standing.outstanding,
      rate: loan.rate,
      start_date: loan.startDate,
      next_due_date: standing.nextDueDate,
      days_past_due: standing.daysPastDue,
    };
  });
}

function cardsOn(life: Life, day: string): object[] {
  return life.cards
    .filter((card) => card.openedOn <= day)
    .map((card) => ({
      reference: card.reference,
      institution: institutionName(card.institutionId),
      product: card.name,
      limit: card.limit,
      used: reportedUse(card, day),
      opened_on: card.openedOn,
    }));
}

/** The reply to a soft inquiry. A past month's score is the one at its last instant. */
export function reportOf(world: World, person: Person, bureau: BureauName): object {
  const now = world.clock.now();
  const day = today(world);
  const assessAt = assessor(world, person, bureau);
  const current = assessAt(now);
  const months = Array.from({ length: HISTORY_MONTHS - 1 }, (_, index) => {
    const nextMonth = shiftMonth(day.slice(0, 7), index + 2 - HISTORY_MONTHS);
    return assessAt(new Date(seoulInstant(`${nextMonth}-01`).getTime() - 1));
  }).concat(current);

  const bonuses = bonusesOf(world, person, bureau);
  const newestFirst = months.toReversed();
  const reasons = newestFirst.flatMap((after, index) => {
    const before = newestFirst[index + 1];
    return before ? reasonsBetween(before, after, bonuses, now) : [];
  });

  return {
    bureau,
    score: current.score,
    unscored_reason: current.unscoredReason,
    history: months
      .filter(({ score }) => score !== null)
      .map((entry) => ({ month: entry.day.slice(0, 7), score: entry.score })),
    reasons,
    loans: loansOn(person.life, day),
    cards: cardsOn(person.life, day),
  };
}
