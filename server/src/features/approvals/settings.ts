import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const approvalSettings = defineSettings({
  PENDING_APPROVALS_PER_MEMBER: wholeNumber(10),
  /** How long a process may spend opening the certificate files of one member or one address. */
  CERTIFICATE_MS_PER_MINUTE: wholeNumber(4000),
  /** The same for all signed-out callers together. */
  CERTIFICATE_SIGN_IN_MS_PER_MINUTE: wholeNumber(30_000),
});
