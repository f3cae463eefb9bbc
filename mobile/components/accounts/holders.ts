import type { Account } from '@csf/contract/accounts/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import type { Link } from '@csf/contract/links/schemas';
import type { Loan } from '@csf/contract/loans/schemas';
import type { Holdings } from '@/services/api/accounts';

/** All that the member has at one institution, or at none. */
export interface Holder {
  key: string;
  institution: Institution | undefined;
  link: Link | undefined;
  accounts: Account[];
  loans: Loan[];
}

function rankOf({ link, institution }: Holder): number {
  if (link?.status === 'expired') return 0;
  return institution ? 1 : 2;
}

function weightOf({ accounts }: Holder): number {
  return accounts.reduce(
    (sum, { kind, balance }) => sum + (kind === 'loan' ? 0 : (balance ?? 0)),
    0,
  );
}

/** What needs reconnecting comes first, then wherever the most money is, and the placeless last. */
export function holdersOf({ links, accounts, otherLoans }: Holdings): Holder[] {
  const holders = new Map<string, Holder>();
  function at(institutionId: string | null): Holder {
    const link = links.find((each) => each.institutionId === institutionId);
    const institution = link?.institution ?? findInstitution(institutionId ?? '');
    const key = institution?.id ?? 'elsewhere';
    const holder = holders.get(key) ?? { key, institution, link, accounts: [], loans: [] };
    holders.set(key, holder);
    return holder;
  }
  for (const link of links) at(link.institutionId);
  for (const account of accounts) at(account.institutionId).accounts.push(account);
  for (const loan of otherLoans) at(loan.institutionId).loans.push(loan);
  return [...holders.values()].sort(
    (one, other) => rankOf(one) - rankOf(other) || weightOf(other) - weightOf(one),
  );
}
