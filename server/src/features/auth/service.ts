export { startSession } from './sessions';
