import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const authSettings = defineSettings({
  SMS_PER_NUMBER_PER_DAY: wholeNumber(10),
  SESSION_IDLE_DAYS: wholeNumber(30),
  SESSION_MAX_DAYS: wholeNumber(90),
});
