import type { HeldCard } from '../cards/held-card';
import {
  type LoanTerms,
  positionOf,
  type Quote,
  typedOfferRate,
} from '../compare/refinance/position';
import type { OwnTerms, Position } from '../compare/refinance/schemas';
import { type Dispute, findAmong, sameIn } from '../credit/disputes';
import type { BureauName, MonthlyScore } from '../credit/schemas';
import type { BureauLoan, Loan } from '../loans/schemas';
import type { BankRates } from '../products/rules';
import type { RaiseItem } from '../raise/items';
import type { ItemStanding } from '../raise/schemas';
import { seoulDay } from '../time/seoul';
import type { IdleCash } from '../upcoming/idle-cash';
import type { Unpaid } from '../upcoming/unpaid';
import type { ChosenGoal } from './schemas';

export interface PlanPolicy {
  /** Card use above this share of the limits is worth lowering. */
  cardUsePercent: number;
  /** A loan at this rate or more is dear. So is any card loan. */
  highCostRate: number;
}

export interface Debt extends BureauLoan, LoanTerms, Pick<Loan, 'monthlyPayment'> {
  /** Null while its rate is unknown. */
  position: Position | null;
  /** The main bureau's entry for it. Without one, that bureau can estimate nothing. */
  filed: BureauLoan | null;
  /** The rate of an offer that the member typed. */
  offerRate: number | null;
  quote: Quote | null;
}

export type RecordStanding = Omit<ItemStanding, 'lastOutcome'>;

export interface DisputeStanding extends Dispute {
  /** Null once it is no longer listed in the member's name. */
  listed: { id: string; used: number; loan?: Debt } | null;
}

/** All that a step's rule may go by. */
export interface PlanFacts {
  now: Date;
  today: string;
  policy: PlanPolicy;
  goal: ChosenGoal | null;
  score: { bureau: BureauName; score: number; asOf: string } | null;
  /** True once the member has a score, or has heard from a bureau that they have none. */
  hasLooked: boolean;
  history: readonly MonthlyScore[];
  loans: readonly Debt[];
  cards: readonly HeldCard[];
  /** The main bureau's own list. */
  filedCards: readonly HeldCard[];
  /** Loans and cards that are not the member's, and so are in none of the lists above. */
  disputes: readonly DisputeStanding[];
  records: readonly RecordStanding[];
  /** What automatic renewal keeps in force, and until when. */
  renewal: { items: RaiseItem[]; until: string } | null;
  bankRates: BankRates | null;
  idleCash: IdleCash | null;
  unpaid?: Unpaid;
  /** The steps that were ticked off lately. */
  doneIds: readonly string[];
}

/** The list of debts has paired them already, but keeps only one of their ids. */
function filedAs(loan: Loan, filed: readonly BureauLoan[]): BureauLoan | null {
  return (loan.freshness.sources.includes('bureau') && sameIn(filed, loan)) || null;
}

/** An amount of a loan as the bureau would count it, whose balance may lag the lender's. */
export function filedShare({ outstanding }: Debt, filed: BureauLoan, amount: number): number {
  return amount < outstanding ? Math.min(amount, filed.outstanding) : filed.outstanding;
}

export function debtOf(
  loan: Loan,
  filed: readonly BureauLoan[],
  { terms = {}, quote }: { terms?: OwnTerms; quote?: Quote },
  today: string,
): Debt {
  return {
    ...loan,
    rate: loan.rate ?? terms.rate ?? null,
    position: positionOf(loan, terms, today),
    filed: filedAs(loan, filed),
    offerRate: typedOfferRate(terms, today),
    quote: quote ?? null,
  };
}

interface BureauFacts {
  latest: { bureau: BureauName; score: number; fetchedAt: string } | null;
  unscored: object | null;
  history: readonly MonthlyScore[];
  loans: readonly BureauLoan[];
  cards: readonly HeldCard[];
}

/** A bureau's file, and nothing that the member linked, imported or typed. */
export function factsOfFile(
  file: BureauFacts,
  { now, ...given }: Pick<PlanFacts, 'now' | 'policy' | 'records' | 'renewal' | 'bankRates'>,
): PlanFacts {
  const today = seoulDay(now);
  const { latest } = file;
  return {
    ...given,
    now,
    today,
    goal: null,
    score: latest && { bureau: latest.bureau, score: latest.score, asOf: latest.fetchedAt },
    hasLooked: latest !== null || file.unscored !== null,
    history: file.history,
    loans: file.loans.map((filed) => {
      const loan = { ...filed, maturityDate: null, method: null, monthlyPayment: null };
      return {
        ...loan,
        position: positionOf(loan, {}, today),
        filed,
        offerRate: null,
        quote: null,
      };
    }),
    cards: file.cards,
    filedCards: file.cards,
    disputes: [],
    idleCash: null,
    doneIds: [],
  };
}

/** Sets apart what the member says is not theirs, so that no step advises on it. */
export function withoutDisputed(facts: PlanFacts, disputes: readonly Dispute[]): PlanFacts {
  const [loans, cards] = [findAmong(disputes, facts.loans), findAmong(disputes, facts.cards)];
  const strangers = new Set([
    ...loans.values(),
    ...cards.values(),
    ...findAmong(disputes, facts.filedCards).values(),
  ]);
  const isOwn = (held: Debt | HeldCard): boolean => !strangers.has(held);
  function listingOf(dispute: Dispute): DisputeStanding['listed'] {
    const [loan, card] = [loans.get(dispute), cards.get(dispute)];
    if (loan) return { id: loan.id, used: 0, loan };
    return card ? { id: card.id, used: card.used ?? 0 } : null;
  }
  return {
    ...facts,
    loans: facts.loans.filter(isOwn),
    cards: facts.cards.filter(isOwn),
    filedCards: facts.filedCards.filter(isOwn),
    disputes: disputes.map((dispute) => ({ ...dispute, listed: listingOf(dispute) })),
  };
}
