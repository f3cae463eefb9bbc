export { assetsOf } from './summary';
