export { coverageOf, coverageOfSum, coveredDays, purchasesFreshness } from './coverage';
