import type { HeldCard } from '@csf/contract/cards/held-card';
import type {
  BureauName,
  CheckDelay,
  CreditStanding,
  ScoreReason,
} from '@csf/contract/credit/schemas';
import type { BureauLoan } from '@csf/contract/loans/schemas';

/** What a bureau last said of a member, and nothing that any other source did. */
export interface CreditFile extends CreditStanding {
  reasons: ScoreReason[];
  loans: BureauLoan[];
  cards: HeldCard[];
}

export interface BureauFile extends CreditFile {
  bureau: BureauName;
  /** When its loans and cards were read. Null until they have been. */
  checkedAt: string | null;
  /** Set from a check that got no answer until one that does. */
  delay?: CheckDelay;
}

export type ReadFile = BureauFile & { checkedAt: string };

export function emptyFile(bureau: BureauName): BureauFile {
  const nothing = { history: [], reasons: [], loans: [], cards: [] };
  return { bureau, checkedAt: null, latest: null, unscored: null, ...nothing };
}
