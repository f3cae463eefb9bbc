import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const approvalSettings = defineSettings({
  PENDING_APPROVALS_PER_MEMBER: wholeNumber(10),
  /** How long a process may spend opening one member's certificate files, or all strangers'. */
  CERTIFICATE_MS_PER_MINUTE: wholeNumber(10_000),
});
