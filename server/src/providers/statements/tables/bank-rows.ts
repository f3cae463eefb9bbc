import { issuerNamedBy } from '@csf/contract/institutions/brands';
import { type Entry, type Purpose, WON } from '@csf/contract/ledger/entries';
import { RowReader, type Table } from './table';

const BY_DEBIT_CARD = /체크|직불|카드결제/;
const NOT_A_PURCHASE = /캐시백|캐쉬백|ATM|CD|현금/;
/** Pockets of one bank, between which its customer moves their own money. */
const BY_OWN_POCKET = /세이프박스|부가세박스|플러스박스|저금통|넣기빼기|모으기|내계좌/;
const EARNED = /이자|급여|월급|상여/;

function amountOf(row: RowReader): number {
  const [moneyIn, moneyOut] = [row.won('in'), row.won('out')];
  // A negative withdrawal is a reversal, and so comes in.
  if (moneyIn !== undefined || moneyOut !== undefined) return (moneyIn ?? 0) - (moneyOut ?? 0);
  return row.won('amount') ?? row.refuse('amount', 'out', 'in');
}

function counterpartyOf(row: RowReader): Entry['counterparty'] {
  const name = row.text('partyName');
  const institution = row.text('partyBank');
  const last4 = /\d{4}$/.exec(row.text('partyNumber')?.replace(/[ -]/g, '') ?? '')?.[0];
  if (!name && !institution && !last4) return undefined;
  return { ...(name && { name }), ...(institution && { institution }), ...(last4 && { last4 }) };
}

function purposeOf(entry: Entry, how: string, holder: string | undefined): Purpose | undefined {
  const { amount, memo = '', counterparty } = entry;
  if (amount < 0 && !how.includes('체크') && (issuerNamedBy(memo) || how.includes('카드대금')))
    return 'card_bill';
  if (BY_DEBIT_CARD.test(how) && !NOT_A_PURCHASE.test(how) && !memo.includes('캐시백'))
    return 'purchase';
  if (amount > 0 && (EARNED.test(how) || /(이자|급여|월급)$/.test(memo))) return 'income';
  const isHolder = holder !== undefined && (counterparty?.name ?? memo) === holder;
  return isHolder || BY_OWN_POCKET.test(how) ? 'own_transfer' : undefined;
}

export function readBankRows(table: Table, holder: string | undefined): Entry[] {
  const { amount: oneColumn, in: inColumn, out: outColumn } = table.header.columns;
  const isOneSided = oneColumn === undefined && (inColumn === undefined || outColumn === undefined);
  const rows = table.transactions.map((row) => new RowReader(table, row));
  // With no minus sign anywhere, only the word 출금 tells a withdrawal.
  const isUnsigned = oneColumn !== undefined && !rows.some((row) => (row.won('amount') ?? 0) < 0);

  return rows.map((row) => {
    const { day, time } = row.moment();
    const [channel, status] = [row.text('channel'), row.text('status')];
    const listed = isOneSided ? (row.won('in') ?? 0) - (row.won('out') ?? 0) : amountOf(row);
    const amount = isUnsigned && (status ?? channel) === '출금' ? 0 - listed : listed;
    const isReversed = status?.includes('취소') || (row.won('out') ?? 0) < 0;
    const counterparty = counterpartyOf(row);
    const entry: Entry = {
      day,
      time,
      type: isReversed ? 'correction' : amount < 0 ? 'withdrawal' : 'deposit',
      currency: WON,
      amount,
      balance: row.won('balance'),
      memo: row.text('memo') ?? counterparty?.name ?? channel,
      note: row.text('note'),
      channel,
      counterparty,
      purpose: undefined,
    };
    entry.purpose = purposeOf(entry, `${channel ?? ''} ${status ?? ''}`, holder);
    return entry;
  });
}
