export { coverageOf, coveredDays, purchasesFreshness } from './coverage';
export { categorised } from './spending';
