export { refreshApproval } from './answer';
export {
  readLinkApproval,
  type RecordsApproval,
  spendLinkApproval,
  spendRecordsApproval,
} from './spend';
export { recipientsOf } from './records-document';
