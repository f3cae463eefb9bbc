import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const approvalSettings = defineSettings({
  PENDING_APPROVALS_PER_MEMBER: wholeNumber(10).describe('Unanswered at once'),
});
