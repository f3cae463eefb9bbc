export { coverageOf } from './coverage';
export { categorised } from './spending';
