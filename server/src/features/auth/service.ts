export { addDevice, findDevice } from './devices/repository';
export { startSession } from './sessions';
export { resetOwnerPassword } from './reset';
export { needsSetup } from './setup';
