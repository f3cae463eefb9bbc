export { readLedgerPage } from './history/read-ledger';
export { excludeFromTotals, mayShowMemos, readAccounts } from './holdings/accounts';
export {
  type CardTransaction,
  cardTransactions,
  firstCardMonth,
  listCards,
  type MemberCard,
} from './holdings/cards';
export { pageOfList } from './lists';
export { type Assets, assetsOf } from './summary';
