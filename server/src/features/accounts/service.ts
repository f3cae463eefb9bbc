export { getAccount } from './read';
export { totalsOf } from './totals';
