import { hash } from 'node:crypto';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Entry } from '@csf/contract/ledger/entries';
import { joinPeriods } from '@csf/contract/ledger/periods';
import { coveredBy, spanOf } from '../contents';
import { accountFacts, formOfName, masked } from '../facts';
import { newestFirst } from '../order';
import type { StatementHolding } from '../types';
import { readBankRows } from './bank-rows';
import { balanceGaps, MOST_GAPS, totalsFindings } from './findings';
import type { Part, Source } from './source';
import type { Table } from './table';

/**
 * At some banks every account ends in the same type code, so a whole number adds a few bits of its
 * hash: enough to tell one member's accounts apart, and too few to give the number back.
 */
function keyOf(institutionId: string, number: string): string {
  const key = `${institutionId}:${number.slice(-4)}`;
  if (number.includes('*')) return key;
  return `${key}:${hash('sha256', number.replace(/^0+/, '')).slice(0, 3)}`;
}

/** A last row may lack its balance, which then follows from the one before. */
function closingBalance(entries: Entry[]): number | null {
  let later = 0;
  for (const { balance, amount } of entries) {
    if (balance !== undefined) return balance + later;
    later += amount;
  }
  return null;
}

/** A page that names no account continues the one before it. */
function byAccount(tables: Table[]): Map<string | undefined, Table[]> {
  const accounts = new Map<string | undefined, Table[]>();
  let number: string | undefined;
  for (const table of tables) {
    number = table.remarks.number ?? number;
    if (accounts.get(number)?.push(table) === undefined) accounts.set(number, [table]);
  }
  return accounts;
}

function readAccount(number: string | undefined, pages: Table[], source: Source): Part {
  const { institutionId, lastDay } = source;
  const remarks = pages.map((page) => page.remarks);
  const holder = remarks.find((remark) => remark.holder)?.holder;
  const read = pages.map((table) => ({ table, entries: readBankRows(table, holder) }));
  const entries = newestFirst(read.flatMap((page) => page.entries));

  const isGroup = remarks.some((remark) => remark.isGroup);
  const isSubscription = pages.some(({ header }) => /납부\s*회차/.test(header.cells.join()));
  const product = isGroup ? '모임통장' : isSubscription ? '주택청약' : '입출금통장';
  const name =
    remarks.find((remark) => remark.product)?.product ??
    `${findInstitution(institutionId)?.name} ${product}`;
  const last4 = /\d{4}$/.exec(number ?? '')?.[0] ?? null;
  const gaps = balanceGaps(entries);
  const holding: StatementHolding = {
    key: number ? keyOf(institutionId, number) : null,
    institutionId,
    last4,
    facts: accountFacts({
      ...formOfName(`${name} ${product}`),
      name,
      maskedNumber: masked(last4),
      balance: closingBalance(entries),
    }),
    covered: coveredBy(entries, spanOf(remarks.map(({ period }) => period)), lastDay),
    entries,
    holes: gaps.length > 0 ? joinPeriods(gaps) : undefined,
  };
  return { holdings: [holding], findings: [...totalsFindings(read), ...gaps.slice(0, MOST_GAPS)] };
}

export function readAccounts(tables: Table[], source: Source): Part[] {
  return [...byAccount(tables)].map(([number, pages]) => readAccount(number, pages, source));
}
