export {
  type CardSpending,
  cardSpending,
  type CardTransaction,
  cardTransactionPage,
} from './history/read-cards';
export { readLedgerPage } from './history/read-ledger';
export { excludeFromTotals, mayShowMemos, readAccounts } from './holdings/accounts';
export { firstCardMonth, listCards, type MemberCard } from './holdings/cards';
export { pageOfList } from './lists';
export { type Assets, assetsOf } from './summary';
