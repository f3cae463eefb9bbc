import { findInstitution } from '@csf/contract/institutions/directory';
import { wordOf } from '../cells/text';
import { coveredBy, spanOf } from '../contents';
import { cardFacts, masked } from '../facts';
import { byNewest } from '../order';
import type { StatementHolding } from '../types';
import { type CardRow, markVoids, readCardRows } from './card-rows';
import { totalsFindings } from './findings';
import type { Part, Source } from './source';
import type { Table } from './table';

const NUMBER_AT_END = /[([]? ?([\d*][\d* -]{2,}) ?[)\]]?$/;
const WHOSE = /^(본인|가족)\s*[A-Z]?$/;

/** From `5***-****-****-6208`, `현대카드 M(1234)` or `본인917*`. */
function nameAndEnding(label: string): { name: string; ending: string | null } {
  const ending = NUMBER_AT_END.exec(label)?.[1]?.replace(/[ -]/g, '').slice(-4) ?? '';
  // Some names end in a number of their own, as LOCA 365 does.
  if (ending.length < 4 || !/\d/.test(ending)) return { name: label, ending: null };
  return { name: label.replace(NUMBER_AT_END, '').trim().replace(WHOSE, ''), ending };
}

interface Card {
  name: string;
  ending: string | null;
  rows: CardRow[];
}

/** Rows that name no card are the only card's, if the file has just one. */
function byCard(rows: CardRow[]): Map<string, Card> {
  const labels = new Set(rows.flatMap(({ card }) => card ?? []));
  const [fallback = ''] = labels.size === 1 ? labels : [];
  const cards = new Map<string, Card>();
  for (const row of rows) {
    const { name, ending } = nameAndEnding(row.card ?? fallback);
    const id = ending ?? wordOf(name);
    const card = cards.get(id) ?? { name, ending, rows: [] };
    card.rows.push(row);
    cards.set(id, card);
  }
  return cards;
}

export function readCards(tables: Table[], { institutionId, lastDay }: Source): Part[] {
  const read = tables.map((table) => ({ table, rows: readCardRows(table) }));
  const all = read.flatMap(({ rows }) => rows);
  markVoids(all);
  const stated = spanOf(tables.map(({ remarks }) => remarks.period));
  const covered = coveredBy(all.map(({ entry }) => entry).sort(byNewest), stated, lastDay);
  const holdings = [...byCard(all)].map(([id, { name, ending, rows }]): StatementHolding => {
    const entries = rows.map(({ entry }) => entry).sort(byNewest);
    const isDebit = rows.every((row) => row.isDebit);
    return {
      key: id ? `${institutionId}:card:${id}` : null,
      institutionId,
      last4: ending && /^\d{4}$/.test(ending) ? ending : null,
      facts: cardFacts(
        name || (findInstitution(institutionId)?.name ?? ''),
        masked(ending),
        isDebit,
      ),
      covered,
      entries,
    };
  });
  const pages = read.map(({ table, rows }) => ({ table, entries: rows.map(({ entry }) => entry) }));
  return [{ holdings, findings: totalsFindings(pages) }];
}
