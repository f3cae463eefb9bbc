export {
  createAccount,
  createOwner,
  findCredentials,
  firstAccountId,
  lockAccountByCi,
  markSeen,
  recordIdentity,
  setConsents,
  setPasswordHash,
} from './accounts';
export { setStaffFlag } from './staff';
