export { addDevice, findDevice, ownerOfDevice } from './devices/repository';
export { startSession } from './sessions/sessions';
export { resetOwnerPassword } from './password/reset';
export { needsSetup } from './setup';
