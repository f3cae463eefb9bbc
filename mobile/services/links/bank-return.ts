import type { BankPage } from '@csf/contract/links/schemas';
import * as Linking from 'expo-linking';

export interface BankWindow {
  /** The address that the bank sent the member back to, or null if they just left. */
  visit: (page: BankPage, redirectUri: string) => Promise<string | null>;
  close: () => void;
}

export type BankReturn =
  | { kind: 'signed_in'; code: string; state: string }
  | { kind: 'cancelled' | 'other_person' | 'refused' };

export function returnAddress(): string {
  return Linking.createURL('link/return');
}

export function isWebAddress(address: string): boolean {
  return /^https?:\/\//.test(address);
}

export function readBankReturn(url: string | null): BankReturn {
  if (url === null) return { kind: 'cancelled' };
  const query = new URL(url).searchParams;
  const [code, state, error] = [query.get('code'), query.get('state'), query.get('error')];
  if (code && state) return { kind: 'signed_in', code, state };
  if (error === 'access_denied') return { kind: 'cancelled' };
  return { kind: error === 'unauthorized_user' ? 'other_person' : 'refused' };
}
