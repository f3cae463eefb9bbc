import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const valuationSettings = defineSettings({
  SAVED_VALUATIONS_LIMIT: wholeNumber(500).describe('For each member'),
});
