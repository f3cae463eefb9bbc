export { startSession } from './sessions';
export { needsSetup } from './setup';
