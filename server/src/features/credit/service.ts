export { checkScore } from './checks/live';
export { recordDecidedScore, recordReport } from './checks/record';
export type { CreditFile } from './files/file';
export { heldCardsOf, heldLoansOf, loadOwnLoans } from './held';
export { forgetScores, recordScore } from './own-scores/record';
export { loadOwnScores } from './own-scores/repository';
export { latestSnapshot } from './snapshots/repository';
export {
  creditFileOf,
  disputesOf,
  disputesSummary,
  leadingStandingOf,
  standingOf,
} from './summary';
