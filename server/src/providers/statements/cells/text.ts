import { cleanText } from '@csf/contract/input/text';
import { AppError } from '../../../platform/errors';
import type { Cell, Row } from '../files/sheet';

const MAX_TEXT_LENGTH = 200;
const MAX_QUOTED_LENGTH = 40;
const NEEDS_TIDYING = /[^ -~가-힣]|^ | $| {2}/;
const SPACING = /[\s\p{Cc}\u200B]+/gu;

function shortened(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…` : text;
}

/** A cell as one line, or undefined for one that is empty or holds only a dash. */
export function textOf(cell: Cell): string | undefined {
  if (cell === undefined) return undefined;
  const raw = String(cell);
  const text = NEEDS_TIDYING.test(raw) ? raw.normalize('NFC').replace(SPACING, ' ').trim() : raw;
  return text === '' || text === '-' ? undefined : shortened(text, MAX_TEXT_LENGTH);
}

/** For comparing: `거래 후 잔액(원)` and `거래후잔액` are one word. */
export function wordOf(cell: Cell): string {
  return cleanText(String(cell ?? ''))
    .replace(/ |\( ?원 ?\)/g, '')
    .toUpperCase();
}

/** Of headings with `|` between them. */
export function wordsOf(headings: string): string[] {
  return headings.split('|').map(wordOf);
}

export function quoted(cell: Cell): string {
  return shortened(textOf(cell) ?? '', MAX_QUOTED_LENGTH);
}

export function unreadable(row: Row, heading: Cell, value: Cell): AppError {
  const details = { row: row.number, column: quoted(heading), value: quoted(value) };
  return new AppError('statement_row_unreadable', details);
}
