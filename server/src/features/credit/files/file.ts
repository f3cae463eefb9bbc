import type { HeldCard } from '@csf/contract/cards/held-card';
import type { BureauName, CreditStanding, ScoreReason } from '@csf/contract/credit/schemas';
import type { BureauLoan } from '@csf/contract/loans/schemas';

/** What a bureau last said of a member, and nothing that any other source did. */
export interface CreditFile extends CreditStanding {
  reasons: ScoreReason[];
  loans: BureauLoan[];
  cards: HeldCard[];
}

export interface BureauFile extends CreditFile {
  bureau: BureauName;
  checkedAt: string;
}
