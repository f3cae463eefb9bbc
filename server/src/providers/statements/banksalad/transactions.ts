import { issuerNamedBy } from '@csf/contract/institutions/brands';
import { type Entry, type Purpose, WON } from '@csf/contract/ledger/entries';
import { readWon } from '../cells/amounts';
import { dateStyleOf } from '../cells/date-order';
import { type DateStyle, readMoment, readTime } from '../cells/dates';
import { checkShape } from '../files/shape';
import type { Row, Sheet } from '../files/sheet';
import { refuseStrays } from '../tables/strays';
import { headingsOf, Item } from './blocks';

const HEADINGS = ['날짜', '타입', '대분류', '금액'];
const HEADER_WITHIN_ROWS = 20;

const PURPOSE_OF_CATEGORY = new Map<string | undefined, Purpose>([
  ['내계좌이체', 'own_transfer'],
  ['저축', 'own_transfer'],
  ['카드대금', 'card_bill'],
]);

export interface Payment {
  /** A product's name, and not a number. */
  method: string;
  entry: Entry;
}

export function headerOf({ rows }: Sheet): Row | undefined {
  return rows.slice(0, HEADER_WITHIN_ROWS).find((row) => {
    const headings = headingsOf(row);
    return HEADINGS.every((heading) => headings.includes(heading));
  });
}

function purposeOf(item: Item, amount: number, holder: string | undefined): Purpose | undefined {
  const [type, memo = ''] = [item.text('타입'), item.text('내용')];
  const byCategory = PURPOSE_OF_CATEGORY.get(item.text('대분류'));
  if (byCategory) return byCategory;
  if (type === '지출') return 'purchase';
  if (type === '수입') return 'income';
  if (memo === holder) return 'own_transfer';
  return amount < 0 && issuerNamedBy(memo) ? 'card_bill' : undefined;
}

function readPayment(item: Item, style: DateStyle, holder: string | undefined): Payment {
  const moment = readMoment(item.cell('날짜'), style) ?? item.refuse('날짜');
  const time = readTime(item.cell('시간'));
  const currency = item.text('화폐')?.toUpperCase().replace('원', WON) ?? WON;
  if (time === null) item.refuse('시간');
  if (!/^[A-Z]{3}$/.test(currency)) item.refuse('화폐');
  const won = currency === WON ? readWon(item.cell('금액')) || item.won('금액') : undefined;
  const amount = won ?? item.decimal('금액') ?? item.refuse('금액');
  const category = item.text('대분류');
  const entry: Entry = {
    day: moment.day,
    time: time ?? moment.time,
    type: amount < 0 ? 'withdrawal' : 'deposit',
    currency,
    amount,
    memo: item.text('내용'),
    note: item.text('메모'),
    purpose: purposeOf(item, amount, holder),
    trade: category === '미분류' ? undefined : category,
    foreign: currency === WON ? undefined : { currency, amount: Math.abs(amount) },
  };
  return { method: item.text('결제수단') ?? '기타', entry };
}

/** A note or a total that someone added has neither a date nor a type. */
function isTransaction(item: Item): boolean {
  const date = item.text('날짜') ?? '';
  if (date === '날짜') return false;
  return /^\d/.test(date) || (item.text('타입') ?? item.text('결제수단')) !== undefined;
}

export function readPayments(sheet: Sheet, holder: string | undefined, today: string): Payment[] {
  const header = headerOf(sheet);
  const above = header ? sheet.rows.slice(0, sheet.rows.indexOf(header)) : sheet.rows;
  refuseStrays(above);
  if (!header) return [];
  const headings = headingsOf(header);
  const itemOf = (row: Row): Item => new Item(headings, row);
  const rows = sheet.rows.slice(above.length).filter((row) => isTransaction(itemOf(row)));
  checkShape(sheet, header.cells, rows);
  const style = dateStyleOf(sheet, rows, [headings.indexOf('날짜')], { from: '', to: today });
  return rows.map((row) => readPayment(itemOf(row), style, holder));
}
