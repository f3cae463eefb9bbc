export { startSession } from './sessions';
export { resetOwnerPassword } from './reset';
export { needsSetup } from './setup';
