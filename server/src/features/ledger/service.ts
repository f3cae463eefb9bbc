// For sources.
export type { Placement } from './accounts/regroup';
export {
  cardDays,
  chainsFrom,
  type DayChanges,
  ledgerDays,
  saveChanges,
  sealEntries,
} from './days/changes';
export { firstDayAwaitingWon, holdingsWithLostDays } from './days/repository';
export { type NewHolding, saveProgress, type Source } from './sources/repository';
export { removeTyped, saveTyped } from './sources/typed';
export { addSource, type StagedFile, withStaging } from './sources/files';
export { putSource, removeSources } from './sources/write';

// For the member's edits.
export { answerPairing, openQuestions, setExcluded, takeApart } from './accounts/edits';
export { loadTargets, removeTarget, saveTarget } from './accounts/targets-repository';
export { editCategory } from './categories/edit';

// For readers.
export { asAccount, asListedCard, feedStatus, freshnessOf, historyOf } from './accounts/present';
export { type Book, isLive, keysOf, type Ledger, linkedHolding, loadLedger } from './books';
export { everyDay } from './days/merged';
export { accountTransactionPage, presentEntry } from './days/account-page';
export { type BookLine, findLine } from './days/lines';
export { periodOfMonths } from './days/places';
export { searchLines } from './days/search';
export { cardTransactionPage, firstCardDay, spendersIn } from './days/spending';
export { lostSourceGaps, wholeDaysOf } from './lost';
export { readMonth, readMonths } from './months/digests';
export { type Assets, assetsOf, assetsSummary } from './summary';
