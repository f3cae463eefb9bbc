export {
  createAccount,
  findCredentials,
  lockAccountByCi,
  markSeen,
  recordIdentity,
  setConsents,
  setPasswordHash,
} from './accounts';
export { setStaffFlag } from './staff';
