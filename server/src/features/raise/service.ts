export { raiseOverview } from './overview';
export { openRaiseOf } from './summary';
export { raiseStandingsOf, recordedRaisesOf, renewalOf } from './standings';
