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

/** What a bank's own app reports as `rsp_code` when it hands back. */
const APP_SUCCEEDED = '01';
const APP_CANCELLED = '03';

export function returnAddress(): string {
  return Linking.createURL('link/return');
}

export function isWebAddress(address: string): boolean {
  return /^https?:\/\//.test(address);
}

/** A bank's app may report its success apart from the code, which is then still to come. */
export function isCodeToCome(url: string): boolean {
  const query = new URL(url).searchParams;
  return query.get('rsp_code') === APP_SUCCEEDED && !query.has('code');
}

export function readBankReturn(url: string | null): BankReturn {
  if (url === null) return { kind: 'cancelled' };
  const query = new URL(url).searchParams;
  const [code, state, error] = [query.get('code'), query.get('state'), query.get('error')];
  if (code && state) return { kind: 'signed_in', code, state };
  if (error === 'access_denied' || query.get('rsp_code') === APP_CANCELLED)
    return { kind: 'cancelled' };
  return { kind: error === 'unauthorized_user' ? 'other_person' : 'refused' };
}
