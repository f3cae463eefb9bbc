import { cleanText } from '@csf/contract/input/text';
import type { Period } from '@csf/contract/ledger/entries';
import { readWon } from '../cells/amounts';
import { type DateStyle, type Moment, readMoment } from '../cells/dates';
import { textOf } from '../cells/text';
import type { Row } from '../files/sheet';

/** What a file says around its table. */
export interface Remarks {
  /** Lines that stand alone, one of which may name the institution. */
  titles: string[];
  holder: string | undefined;
  isGroup: boolean;
  /** Digits, and the stars that hide some. */
  number: string | undefined;
  product: string | undefined;
  period: Period | undefined;
  savedAt: Moment | undefined;
  count: number | undefined;
  netTotal: number | undefined;
  outTotal: number | undefined;
  inTotal: number | undefined;
}

const LABELS = {
  holder: '성명|고객명|예금주명|예금주',
  number: '계좌번호',
  product: '예금종류|상품명|계좌명',
  period: '조회기간|이용기간|거래기간',
  from: '조회시작일자|조회시작일',
  to: '조회종료일자|조회종료일',
  savedAt: '요청일시|저장일시|조회일시|출력일시|발급일시|조회기준일시',
  count: '총건수|이용건수|조회건수',
  netTotal: '이용금액합계|총이용금액',
  outTotal: '출금합계|총출금금액|총출금액|출금액합계',
  inTotal: '입금합계|총입금금액|총입금액|입금액합계',
  balance: '총잔액|현재잔액|통장잔액|출금가능금액',
};
type Label = keyof typeof LABELS;

/** Labels are sometimes spaced out, as in `계 좌 번 호`. */
function spaced(labels: string): string {
  return labels.replace(/(?<=[가-힣])(?=[가-힣])/g, ' ?');
}

const ANY_LABEL = `(?:^|\\s)\\[?(?:${spaced(Object.values(LABELS).join('|'))})`;
const AFTER_LABEL = '\\]? ?(?:\\(원\\))?(?=[\\s:]|$)';
const STARTS_WITH_LABEL = new RegExp(`^${ANY_LABEL}${AFTER_LABEL}`);
const SPELLED_DAY = /\d{4} ?[-./년] ?\d{1,2} ?[-./월] ?\d{1,2}|\d{8}|\b\d{5}\b/g;

/** A value follows its label in the next cell, or in the same cell with other labels and values. */
function lineOf({ cells }: Row): string {
  const parts = cells.flatMap((cell) => String(cell ?? '').split(/[\r\n]+/));
  return parts.map(cleanText).filter(Boolean).join('\t');
}

export function isLabelled(row: Row): boolean {
  return STARTS_WITH_LABEL.test(lineOf(row));
}

function valueOf(lines: string[], label: Label): string | undefined {
  const value = `[\\s:]*?(?!${ANY_LABEL}${AFTER_LABEL})[\\s:]([^\\s:][^\\t]*?)`;
  const end = `(?=${ANY_LABEL}${AFTER_LABEL}|[ ,/|]+[가-힣]+ ?:|\\t|$)`;
  const pattern = new RegExp(
    `(?:^|\\s)\\[?(?:${spaced(LABELS[label])})${AFTER_LABEL}${value}${end}`,
  );
  return lines.map((line) => pattern.exec(line)?.[1]?.replace(/[ ,/|]+$/, '')).findLast(Boolean);
}

function periodOf(text: string, style: DateStyle): Period | undefined {
  const [from, to] = (text.match(SPELLED_DAY) ?? []).map((day) => readMoment(day, style)?.day);
  return from && to && from <= to ? { from, to } : undefined;
}

function figureOf(text: string | undefined): number | undefined {
  const figure = readWon(text?.replace(/ ?건$/, ''));
  return Number.isNaN(figure) ? undefined : figure;
}

export function readRemarks(rows: Row[], style: DateStyle): Remarks {
  const lines = rows.map(lineOf).filter((line) => !line.startsWith('※'));
  const value = (label: Label): string | undefined => valueOf(lines, label);
  const holder = value('holder');
  const number = /^'?[\d*][\d* -]{3,}/.exec(value('number') ?? '')?.[0].replace(/[^\d*]/g, '');
  const hasNumber = number !== undefined && /\d/.test(number);
  return {
    titles: lines.filter((line) => !line.includes('\t') && !STARTS_WITH_LABEL.test(line)),
    holder: textOf(holder?.replace(/ ?(님|\(.*|외 ?\d+ ?[인명])$/, '')),
    isGroup: /외 ?\d+ ?[인명]/.test(holder ?? ''),
    number: hasNumber ? number : undefined,
    product: textOf(value('product')),
    period: periodOf(value('period') ?? `${value('from')} ${value('to')}`, style),
    savedAt: readMoment(value('savedAt'), style) ?? undefined,
    count: figureOf(value('count')),
    netTotal: figureOf(value('netTotal')),
    outTotal: figureOf(value('outTotal')),
    inTotal: figureOf(value('inTotal')),
  };
}
