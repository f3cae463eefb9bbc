import type { CertificateUpload } from '@csf/contract/approvals/schemas';
import { threadHandler } from '../../../platform/threads/handler';
import { isCostly, openCertificate } from './open';

export default threadHandler((task: { weigh: CertificateUpload } | { open: CertificateUpload }) =>
  'weigh' in task ? isCostly(task.weigh) : openCertificate(task.open),
);
