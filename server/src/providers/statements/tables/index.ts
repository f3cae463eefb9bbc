import type { Contents, Hints } from '../contents';
import type { Sheet } from '../files/sheet';
import { readAccounts } from './accounts';
import { readCards } from './cards';
import { findTables } from './find-tables';
import { institutionOf } from './source';

/** The one reader of every bank's and issuer's own file. */
export function readTables(sheets: Sheet[], hints: Hints): Contents {
  const tables = findTables(sheets, hints.today);
  const savedAt = tables.find(({ remarks }) => remarks.savedAt)?.remarks.savedAt;
  const lastDay = savedAt && savedAt.day < hints.today ? savedAt.day : hints.today;
  const parts = (['bank', 'card'] as const).flatMap((holds) => {
    const ofKind = tables.filter(({ header }) => header.holds === holds);
    if (ofKind.length === 0) return [];
    const source = { institutionId: institutionOf(ofKind, holds, hints), lastDay };
    return holds === 'bank' ? readAccounts(ofKind, source) : readCards(ofKind, source);
  });
  const holdings = parts.flatMap((part) => part.holdings);
  const institutionId = holdings[0]?.institutionId ?? null;
  const layouts = tables.flatMap(({ header }) => header.layout ?? []);
  return {
    kind: 'file',
    institutionId,
    layout: layouts.find((layout) => layout.institutionId === institutionId)?.id ?? 'other',
    holdings,
    score: null,
    loans: [],
    findings: parts.flatMap((part) => part.findings),
    savedAt,
  };
}
