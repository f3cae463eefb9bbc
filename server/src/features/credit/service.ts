export { recordReport } from './check';
export type { CreditFile } from './files/file';
export { forgetScores, recordScore } from './own-scores/record';
export { loadOwnScores } from './own-scores/repository';
export { latestSnapshot } from './snapshots/repository';
export { creditFileOf, standingOf } from './summary';
