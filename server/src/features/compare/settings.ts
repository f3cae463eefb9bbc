import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const compareSettings = defineSettings({
  /** How long lenders have to answer. Keep it well under `REQUEST_DEADLINE_MS`. */
  LENDER_WAIT_MS: wholeNumber(6000),
  SAVED_COMPARISONS_LIMIT: wholeNumber(500),
});
