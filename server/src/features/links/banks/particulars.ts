import type { AccountProduct } from '@csf/contract/accounts/schemas';

/** Recognises a product that the standard's type codes cannot tell from any other deposit. */
export interface ProductRule {
  product: AccountProduct;
  /** Found anywhere in the product's name, spaces aside. */
  name: RegExp;
  /** For when the member has renamed the account. */
  number?: RegExp;
  /** How many payments the plan has, where they are not monthly. */
  instalments?: number;
}

export interface BankParticulars {
  products: readonly ProductRule[];
  /** The bank's own name for a small credit line on a current account, and its highest limit. */
  emergencyLoan?: { name: string; maxLimit: number };
}
