import {
  assetKey,
  balancesAt,
  changeSeenAt,
  isOpen,
  netAmountAt,
  type Asset,
  type Card,
  type DepositAccount,
  type Entry,
  type LoanAccount,
  type LoanEntry,
  type Purchase,
} from '../ledger/model';

type Timed<Row> = Omit<Row, 'at'> & { at: string };
type Seen<Kind, Rows> = Omit<Kind, keyof Rows> & Rows & { key: string; closed: boolean };

/** A person's holdings at one institution as they stand now. Rows run oldest first. */
export interface LedgerView {
  accounts: Seen<DepositAccount, { balances: Record<string, number>; entries: Timed<Entry>[] }>[];
  loans: Seen<LoanAccount, { entries: Timed<LoanEntry>[] }>[];
  cards: Seen<Card, { purchases: Timed<Purchase & { netAmount: number }>[] }>[];
}

function past<Row extends { at: number }>(rows: Row[], now: number): Timed<Row>[] {
  return rows
    .filter((row) => row.at <= now)
    .map(({ at, ...row }) => ({ ...row, at: new Date(at).toISOString() }));
}

export function ledgerView(assets: Asset[], now: number): LedgerView {
  const view: LedgerView = { accounts: [], loans: [], cards: [] };
  for (const asset of assets) {
    const seen = { key: assetKey(asset), closed: !isOpen(asset, now) };
    if (asset.kind === 'deposit') {
      const balances = balancesAt(asset, now);
      view.accounts.push({ ...asset, ...seen, balances, entries: past(asset.entries, now) });
    } else if (asset.kind === 'loan') {
      view.loans.push({ ...asset, ...seen, entries: past(asset.entries, now) });
    } else {
      const purchases = asset.purchases.map((purchase) => ({
        ...purchase,
        change: changeSeenAt(purchase, now),
        netAmount: netAmountAt(purchase, now),
      }));
      view.cards.push({ ...asset, ...seen, purchases: past(purchases, now) });
    }
  }
  return view;
}
