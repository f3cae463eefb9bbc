export { idleCashIn, shortfallsOf } from './summary';
