import { DAY_MS } from '@csf/contract/time/seoul';
import { MERCHANTS } from '../ledger/merchants';
import {
  assetKey,
  rebalance,
  WON,
  type Asset,
  type Entry,
  type Purchase,
  type PurchaseChange,
} from '../ledger/model';

/** Many rows, kept as a recipe so that the saved state stays small. */
export interface Bulk {
  count: number;
  until: number;
}

export interface Restatement {
  amount?: number;
  wonKnown?: boolean;
}

export interface AssetEdits {
  entries: Entry[];
  purchases: Purchase[];
  /** By approval number. */
  changes: Record<string, PurchaseChange>;
  /** By approval number: what the issuer now says in place of what it first said. */
  restated?: Record<string, Restatement>;
  /** The approval numbers and entry numbers that the institution no longer lists. */
  withdrawn?: string[];
  bulk?: Bulk;
  closedAt?: number;
}

/** What the controls have done to one person's holdings at one institution. */
export interface LedgerEdits {
  /** True when the added assets stand in place of those that follow from the person's life. */
  replaced: boolean;
  added: Asset[];
  /** By asset key. */
  assets: Record<string, AssetEdits>;
  /** The last number given to an added asset or row. */
  serial: number;
}

export function noEdits(): LedgerEdits {
  return { replaced: false, added: [], assets: {}, serial: 0 };
}

export function editsOf(edits: LedgerEdits, key: string): AssetEdits {
  return (edits.assets[key] ??= { entries: [], purchases: [], changes: {} });
}

const BULK_SPAN_MS = 360 * DAY_MS;
const MERCHANT_NAMES = MERCHANTS.flatMap((merchant) => merchant.names);

function bulkRows<Row>(
  bulk: Bulk | undefined,
  row: (index: number, at: number, amount: number, name: string) => Row,
): Row[] {
  if (!bulk) return [];
  const step = BULK_SPAN_MS / bulk.count;
  return Array.from({ length: bulk.count }, (_, index) => {
    const at = bulk.until - Math.round((bulk.count - index) * step);
    const amount = 1_000 + ((index * 7_919) % 400) * 100;
    return row(index, at, amount, MERCHANT_NAMES[index % MERCHANT_NAMES.length] ?? '');
  });
}

function bulkEntry(index: number, at: number, amount: number, memo: string): Entry {
  // Every tenth row brings in more than the nine after it take out.
  const signed = index % 10 === 0 ? amount + 370_000 : -amount;
  return {
    at,
    amount: signed,
    balance: 0,
    currency: WON,
    memo,
    channel: '모바일',
    number: `B${index}`,
  };
}

function bulkPurchase(index: number, at: number, amount: number, merchant: string): Purchase {
  return { approvalNumber: String(80_000_000 + index), at, amount, merchant };
}

function restated(purchase: Purchase, restatement: Restatement | undefined): Purchase {
  if (!restatement) return purchase;
  const { abroad } = purchase;
  const { amount = purchase.amount, wonKnown = abroad?.wonKnown ?? true } = restatement;
  return { ...purchase, amount, abroad: abroad && { ...abroad, wonKnown } };
}

function edited(asset: Asset, edits: AssetEdits): Asset {
  const closedAt = edits.closedAt ?? asset.closedAt;
  if (asset.kind === 'loan') return { ...asset, closedAt };
  const withdrawn = new Set<string | undefined>(edits.withdrawn);
  if (asset.kind === 'card') {
    const purchases = [
      ...asset.purchases,
      ...bulkRows(edits.bulk, bulkPurchase),
      ...edits.purchases,
    ]
      .filter(({ approvalNumber }) => !withdrawn.has(approvalNumber))
      .map((purchase) => restated(purchase, edits.restated?.[purchase.approvalNumber]))
      .map((purchase) => {
        const change = edits.changes[purchase.approvalNumber];
        return change ? { ...purchase, change } : purchase;
      })
      .sort((first, second) => first.at - second.at);
    return { ...asset, closedAt, purchases };
  }
  const own = [...asset.entries, ...edits.entries]
    .filter(({ number }) => !withdrawn.has(number))
    .map((entry) => ({ ...entry }));
  const account = { ...asset, closedAt, entries: [...bulkRows(edits.bulk, bulkEntry), ...own] };
  rebalance(account);
  return account;
}

export function applyEdits(generated: Asset[], edits: LedgerEdits): Asset[] {
  return [...generated, ...edits.added].map((asset) => {
    const changes = edits.assets[assetKey(asset)];
    return changes ? edited(asset, changes) : asset;
  });
}
