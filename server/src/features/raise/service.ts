export { planFor } from './overview';
export { openRaiseOf } from './summary';
export { raiseStandingsOf, renewalOf } from './standings';
