export { openRaiseOf } from './summary';
