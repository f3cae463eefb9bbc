export { idleCashIn, shortfallsOf } from './summary';
export { loadKnowledge } from './knowledge';
