import { AppError } from '../../../platform/errors';
import { wordOf, wordsOf } from '../cells/text';
import type { Cell } from '../files/sheet';
import type { Holds } from '../institutions';
import { BANK_COLUMNS, CARD_COLUMNS, type Columns, findColumns } from './columns';
import { type Layout, LAYOUTS } from './layouts';

/** Fewer headings than this could be any institution's. */
const TELLING_HEADINGS = 5;
const MOST_ADDED_HEADINGS = 2;
const NUMBERING = /^(NO\.?|순번|번호)?$/;
const DATE_HEADINGS = new Set([...BANK_COLUMNS.date, ...CARD_COLUMNS.date]);

const KNOWN_HEADERS = LAYOUTS.flatMap((layout) =>
  layout.headers.map((header) => ({ layout, words: wordsOf(header) })),
);
const KNOWN_HEADINGS = new Set(KNOWN_HEADERS.flatMap(({ words }) => words));

export interface Header {
  holds: Holds;
  cells: Cell[];
  columns: Columns;
  /** Set where the headings are those of one institution alone. */
  layout: Layout | undefined;
}

/** Whether a row names a date column and holds no figure, whatever else it names. */
export function isHeading(cells: Cell[]): boolean {
  if (cells.some((cell) => typeof cell === 'number' || /^-?\d/.test(cell ?? ''))) return false;
  const words = cells.map(wordOf).filter(Boolean);
  return words.length > 1 && words.some((word) => DATE_HEADINGS.has(word));
}

/** The nearest header, allowing for columns that were left out or added. A tie names no one. */
function layoutOf(seen: string[], holds: Holds): Layout | undefined {
  const fits = KNOWN_HEADERS.filter(({ layout }) => layout.holds === holds)
    .map(({ layout, words }) => {
      const shared = seen.filter((word) => words.includes(word)).length;
      return { layout, shared, added: seen.length - shared, isWhole: shared === words.length };
    })
    .filter(({ shared }) => shared >= TELLING_HEADINGS)
    .sort((a, b) => b.shared - a.shared || Number(b.isWhole) - Number(a.isWhole));
  const [best] = fits;
  if (!best || best.added > MOST_ADDED_HEADINGS) return undefined;
  if (best.isWhole) return best.layout;
  const hasRival = fits.some(
    ({ layout, shared }) =>
      shared === best.shared && layout.institutionId !== best.layout.institutionId,
  );
  return hasRival || best.added >= best.shared - TELLING_HEADINGS + 1 ? undefined : best.layout;
}

/** Null for headings that are not enough to read a table by. */
export function readHeader(cells: Cell[]): Header | null {
  const words = Array.from(cells, wordOf);
  const seen = [...new Set(words)].filter((word) => !NUMBERING.test(word));
  if (seen.some((word) => word.includes('회차')) && seen.some((word) => word.endsWith('원금')))
    throw new AppError('statement_is_bill');

  const card = findColumns(words, CARD_COLUMNS);
  const hasPrice = (card.amount ?? card.dollars ?? card.localAmount) !== undefined;
  if (card.date !== undefined && card.memo !== undefined && hasPrice)
    return { holds: 'card', cells, columns: card, layout: layoutOf(seen, 'card') };

  const bank = findColumns(words, BANK_COLUMNS);
  const sides = [bank.in, bank.out].filter((column) => column !== undefined).length;
  // One side alone may be the member's choice of columns, or the other may have a name unknown here.
  const isOneSideMeant = sides === 1 && seen.every((word) => KNOWN_HEADINGS.has(word));
  if (bank.date === undefined || !(bank.amount !== undefined || sides === 2 || isOneSideMeant))
    return null;
  return { holds: 'bank', cells, columns: bank, layout: layoutOf(seen, 'bank') };
}
