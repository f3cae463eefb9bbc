export { idleCashIn, shortfallsOf, unpaidIn } from './summary';
export { loadKnowledge } from './knowledge';
