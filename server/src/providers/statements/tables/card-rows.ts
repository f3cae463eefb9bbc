import { type Entry, type Money, WON } from '@csf/contract/ledger/entries';
import { readWon } from '../cells/amounts';
import { RowReader, type Table } from './table';

const APPROVAL_DIGITS = 8;
/** KB shows this refund as a positive amount. */
const REFUND_SHOWN_POSITIVE = '취소전표매입';

export interface CardRow {
  /** The card's name or number, as the row gives it. */
  card: string | undefined;
  isDebit: boolean;
  isMarkedCancelled: boolean;
  entry: Entry;
}

function foreignOf(row: RowReader): Money | undefined {
  const currency = /[A-Z]{3}/.exec(row.text('currency')?.toUpperCase() ?? '')?.[0];
  const [local, dollars] = [row.decimal('localAmount'), row.decimal('dollars')];
  if (local && currency) return currency === WON ? undefined : { currency, amount: local };
  return dollars ? { currency: 'USD', amount: dollars } : undefined;
}

/** In won where the issuer gives won, even on a row that is marked with another currency. */
function priceOf(row: RowReader, foreign: Money | undefined): Money {
  const currency = row.text('currency') ?? WON;
  if (Number.isNaN(readWon(row.cell('amount'))) && currency !== WON && /^[A-Z]{3}$/.test(currency))
    return { currency, amount: row.decimal('amount') ?? 0 };
  const won = row.won('amount');
  if (won) return { currency: WON, amount: won };
  const dollars = row.decimal('dollars');
  if (dollars) return { currency: 'USD', amount: dollars };
  if (foreign) return foreign;
  if (row.decimal('localAmount')) row.refuse('currency', 'localAmount');
  return { currency: WON, amount: won ?? row.refuse('amount', 'dollars', 'localAmount') };
}

function instalmentsOf(row: RowReader): number | undefined {
  const text = row.text('instalments') ?? row.text('channel') ?? '';
  const months = Number(/\d+/.exec(text)?.[0]);
  return months > 1 && months < 100 ? months : undefined;
}

/** A spreadsheet drops the zeros that an approval number starts with. */
function referenceOf(row: RowReader): string | undefined {
  const text = row.text('reference');
  return text && /^\d+$/.test(text) ? text.padStart(APPROVAL_DIGITS, '0') : text;
}

function readRow(row: RowReader): CardRow {
  const status = `${row.text('status') ?? ''} ${row.text('settlement') ?? ''}`.trim();
  const foreign = foreignOf(row);
  const price = priceOf(row, foreign);
  const isRefund = price.amount < 0 || status.includes(REFUND_SHOWN_POSITIVE);
  const listed = Math.abs(price.amount);
  const cancelled = isRefund || price.currency !== WON ? 0 : Math.abs(row.won('cancelled') ?? 0);
  const isPartly = cancelled > 0 && cancelled < listed;
  const card = row.text('card');
  const entry: Entry = {
    ...row.moment(),
    reference: referenceOf(row),
    type: isRefund ? 'deposit' : 'withdrawal',
    currency: price.currency,
    amount: isRefund ? listed : (isPartly ? cancelled : 0) - listed,
    memo: row.text('memo'),
    channel: row.text('channel'),
    purpose: 'purchase',
    trade: row.text('trade'),
    instalments: instalmentsOf(row),
    foreign: foreign && { ...foreign, amount: Math.abs(foreign.amount) },
    firstAmount: isPartly ? -listed : undefined,
  };
  const isMarked = cancelled > 0 || /^Y$|(?<!미|부분 ?)취소/i.test(status);
  return {
    card,
    isDebit: /체크/.test(`${row.text('cardKind')} ${card}`),
    isMarkedCancelled: isMarked && !isPartly,
    entry,
  };
}

export function readCardRows(table: Table): CardRow[] {
  return table.transactions.map((row) => readRow(new RowReader(table, row)));
}

/**
 * A charge marked as cancelled moved no money, unless the issuer also lists the row that pays it
 * back. Then both stand.
 */
export function markVoids(rows: CardRow[]): void {
  const refunds = rows.filter(({ entry }) => entry.amount > 0);
  const approvals = new Set(refunds.map(({ entry }) => entry.reference));
  const sameAs = ({ memo, amount }: Entry): string => `${memo}:${Math.abs(amount)}`;
  const charged = new Set(rows.flatMap(({ entry }) => (entry.amount < 0 ? [entry.reference] : [])));
  const unpaired = new Map<string, number>();
  for (const { entry } of refunds) {
    if (entry.reference && charged.has(entry.reference)) continue;
    unpaired.set(sameAs(entry), (unpaired.get(sameAs(entry)) ?? 0) + 1);
  }
  for (const { entry, isMarkedCancelled } of rows) {
    if (!isMarkedCancelled || entry.amount > 0) continue;
    if (entry.reference && approvals.has(entry.reference)) continue;
    const left = unpaired.get(sameAs(entry)) ?? 0;
    if (left > 0) unpaired.set(sameAs(entry), left - 1);
    else entry.isVoid = true;
  }
}
