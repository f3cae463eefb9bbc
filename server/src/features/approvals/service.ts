export { refreshApproval } from './answer';
export {
  readLinkApproval,
  type RecordsApproval,
  type SignedLinkConsent,
  spendLinkApproval,
  spendRecordsApproval,
} from './spend';
export { recipientsOf } from './records-document';
