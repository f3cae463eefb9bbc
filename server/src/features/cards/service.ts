export { coverageOf, coverageOfSum, coveredDays, purchasesFreshness } from './coverage';
export { categorised } from './spending';
