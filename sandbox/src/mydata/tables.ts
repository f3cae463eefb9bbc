import { defineTable } from '../core/store';
import type { LedgerEdits } from './control/edits';
import type { Misbehaviour } from './control/misbehaviour';
import type { Terms } from './oauth/terms';

/** A member's consent at one organisation, with its one live pair of tokens. */
export interface Grant {
  ci: string;
  orgCode: string;
  terms: Terms;
  scopes: string[];
  accessToken: string;
  accessExpiresAt: number;
  refreshToken: string;
  refreshExpiresAt: number;
  /** When each scheduled call last succeeded. */
  scheduledCalls: Record<string, number>;
}

/** A visit to a bank's sign-in page. It holds a code once the member has agreed. */
export interface SignIn {
  id: string;
  ci: string;
  orgCode: string;
  redirectUri: string;
  state: string;
  transactionId: string;
  expiresAt: number;
  agreed?: { code: string; terms: Terms };
}

/** By access token. */
export const grants = defineTable<Grant>('mydata-grants');
export const signIns = defineTable<SignIn>('mydata-sign-ins');
/** When each token expires. */
export const portalTokens = defineTable<number>('mydata-portal-tokens');

// What the controls have set, by `holderKey`.
export const ledgerEdits = defineTable<LedgerEdits>('mydata-edits');
export const misbehaviours = defineTable<Misbehaviour[]>('mydata-misbehaviours');
export const pageSizes = defineTable<number>('mydata-page-sizes');

export function holderKey(ci: string, institutionId: string): string {
  return `${institutionId} ${ci}`;
}
