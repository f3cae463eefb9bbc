import { timingSafeEqual } from 'node:crypto';
import type { Account } from '../../../platform/members/member';

// The standard allows `state` 40 letters and digits.
const EXPIRY_LENGTH = 8;
const SEAL_LENGTH = 32;

/** What a sign-in at a bank's page was begun for. */
export interface SignInPurpose {
  orgCode: string;
  redirectUri: string;
}

function stateFor(
  member: Account,
  { orgCode, redirectUri }: SignInPurpose,
  expiry: string,
): string {
  const seal = member.vault.hash('bank-page', `${expiry}:${orgCode}:${redirectUri}`);
  return expiry + seal.toString('hex').slice(0, SEAL_LENGTH);
}

/** Signed with the member's own key and stored nowhere, so a cancelled sign-in leaves nothing. */
export function issueState(member: Account, purpose: SignInPurpose, expiresAt: Date): string {
  const seconds = Math.floor(expiresAt.getTime() / 1000);
  return stateFor(member, purpose, seconds.toString(36).padStart(EXPIRY_LENGTH, '0'));
}

export function isStateValid(
  member: Account,
  purpose: SignInPurpose,
  state: string,
  now: Date,
): boolean {
  const expiry = state.slice(0, EXPIRY_LENGTH);
  const given = Buffer.from(state);
  const expected = Buffer.from(stateFor(member, purpose, expiry));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs && Number.parseInt(expiry, 36) * 1000 > now.getTime();
}
