// For sources.
export type { Placement } from './accounts/regroup';
export { cardDays, chainsFrom, type DayChanges, ledgerDays, saveChanges } from './days/changes';
export { firstDayAwaitingWon } from './days/repository';
export { type NewHolding, saveProgress, type Source } from './sources/repository';
export { removeTyped, saveTyped } from './sources/typed';
export { addSource, type FiledHolding, putSource, removeSources } from './sources/write';

// For the member's edits.
export { answerPairing, openQuestions, setExcluded, takeApart } from './accounts/edits';
export { loadTargets, removeTarget, saveTarget } from './accounts/targets-repository';

// For readers.
export { asAccount, asListedCard, feedStatus, freshnessOf, historyOf } from './accounts/present';
export { type Book, isLive, type Ledger, linkedHolding, loadLedger } from './books';
export { accountTransactionPage } from './days/account-page';
export { type BookDay, everyDay, everyEntry } from './days/merged';
export { periodOfMonths } from './days/places';
export {
  type CardSpending,
  cardSpending,
  type CardTransaction,
  cardTransactionPage,
  firstCardDay,
  isDebitCardOf,
  spendersIn,
} from './days/spending';
export { type Assets, assetsOf, assetsSummary } from './summary';
