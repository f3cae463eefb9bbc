export { bureauFactsOf } from './facts';
export { nextStepOf } from './read';
