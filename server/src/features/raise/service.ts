export { planFor } from './overview';
export { openRaiseOf } from './summary';
