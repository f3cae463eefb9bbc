import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const compareSettings = defineSettings({
  LENDER_WAIT_MS: wholeNumber(6000).describe(
    "For lenders' offers. Keep it well under the request deadline",
  ),
  SAVED_COMPARISONS_LIMIT: wholeNumber(500).describe('For each member'),
});
