import type { InstitutionKind } from '@csf/contract/institutions/schemas';
import type { ScoreBand } from '@csf/contract/products/rules';
import type { Joining, LoanProduct, ProductKind } from '@csf/contract/products/schemas';

export interface Company {
  id: string;
  name: string;
  kind: InstitutionKind;
}

export interface TermRate {
  termMonths: number;
  rate: number | null;
  bestRate: number | null;
  compound: boolean;
}

export interface SavingFigures {
  kind: 'deposit' | 'savings';
  terms: TermRate[];
  maxAmount: number | null;
  bonusConditions: string;
  notes: string;
}

export interface LoanFigures {
  kind: 'loan';
  loanKind: LoanProduct['loanKind'];
  /** Average rates that were charged, not offers. A band with no borrowers has none. */
  rates: Partial<Record<ScoreBand | 'average', number>>;
  bureaus: string[];
}

/** One product, as its institution disclosed it for one month. */
export interface DisclosedProduct {
  /** The same in every month's disclosure. */
  id: string;
  company: Company;
  name: string;
  asOf: string;
  /** Sorts as text: a later disclosure has a greater edition. */
  edition: string;
  joining: Joining;
  channels: string[];
  figures: SavingFigures | LoanFigures;
}

export interface Disclosure {
  kind: ProductKind;
  products: DisclosedProduct[];
  /** What whoever imports it should know, though the file is sound. */
  remarks: string[];
}

/** The file cannot be loaded. The message names the place and the cause. */
export class DisclosureError extends Error {}
