import { timingSafeEqual } from 'node:crypto';
import type { Account } from '../../../platform/members/member';

// The standard allows `state` 40 letters and digits: where to return, the expiry, and a seal.
const SLOT_LENGTH = 2;
const EXPIRY_LENGTH = 6;
const HEAD_LENGTH = SLOT_LENGTH + EXPIRY_LENGTH;
const SEAL_LENGTH = 32;

/** The slot of a sign-in that returns straight to the app, and not through our callback. */
export const DIRECT = 0;

/** What a sign-in at a bank's page was begun for. */
export interface SignInPurpose {
  orgCode: string;
  redirectUri: string;
}

function stateFor(member: Account, { orgCode, redirectUri }: SignInPurpose, head: string): string {
  const seal = member.vault.hash('bank-page', `${head}:${orgCode}:${redirectUri}`);
  return head + seal.toString('hex').slice(0, SEAL_LENGTH);
}

/** Signed with the member's own key and stored nowhere, so a cancelled sign-in leaves nothing. */
export function issueState(
  member: Account,
  purpose: SignInPurpose,
  returnSlot: number,
  expiresAt: Date,
): string {
  const seconds = Math.floor(expiresAt.getTime() / 1000);
  const slot = returnSlot.toString(36).padStart(SLOT_LENGTH, '0');
  return stateFor(member, purpose, slot + seconds.toString(36).padStart(EXPIRY_LENGTH, '0'));
}

export function returnSlotOf(state: string): number {
  return Number.parseInt(state.slice(0, SLOT_LENGTH), 36);
}

export function isStateValid(
  member: Account,
  purpose: SignInPurpose,
  state: string,
  now: Date,
): boolean {
  const head = state.slice(0, HEAD_LENGTH);
  const given = Buffer.from(state);
  const expected = Buffer.from(stateFor(member, purpose, head));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs && Number.parseInt(head.slice(SLOT_LENGTH), 36) * 1000 > now.getTime();
}
