export {
  claimEmail,
  createAccount,
  createOwner,
  type Credentials,
  findCredentials,
  findSignUp,
  firstAccountId,
  hasAccount,
  lockAccountByCi,
  markSeen,
  passwordHashOf,
  recordIdentity,
  setConsents,
  setPasswordHash,
  wasAbandoned,
} from './repository';
export { namedAccountId, setStaffFlag } from './staff';
