import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const importSettings = defineSettings({
  IMPORTS_LIMIT: wholeNumber(500).describe('For each member'),
});
