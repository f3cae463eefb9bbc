import { mergeDebts } from '@csf/contract/debts/merge';
import type { Debts } from '@csf/contract/debts/report';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { loadReports } from './repository';

const NOTHING_KNOWN = mergeDebts([]);

export const debtsSummary = defineSummary<Debts>({
  name: 'debts',
  version: 1,
  build: async (_context, db, member) => mergeDebts(await loadReports(db, member)),
});

export function debtsOf(summaries: Summaries): Debts {
  return summaries.get(debtsSummary) ?? NOTHING_KNOWN;
}
