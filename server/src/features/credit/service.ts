export { recordReport } from './check';
export { type CreditFile, creditFileOf } from './file';
export { latestSnapshot } from './repository';
