export { refreshApproval } from './by-app';
export {
  readLinkApproval,
  type RecordsApproval,
  type SignedLinkConsent,
  spendLinkApproval,
  spendRecordsApproval,
} from './spend';
