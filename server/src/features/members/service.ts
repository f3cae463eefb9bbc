export {
  createAccount,
  createOwner,
  findCredentials,
  firstAccountId,
  hasAccount,
  lockAccountByCi,
  markSeen,
  recordIdentity,
  setConsents,
  setPasswordHash,
  wasAbandoned,
} from './accounts';
export { setStaffFlag } from './staff';
