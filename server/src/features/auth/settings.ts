import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const authSettings = defineSettings({
  SMS_PER_NUMBER_PER_DAY: wholeNumber(10).describe(
    'A caller may try three times as many subscriber matches',
  ),
  SESSION_IDLE_DAYS: wholeNumber(30).describe('An unused session ends'),
  SESSION_MAX_DAYS: wholeNumber(90).describe('Any session ends'),
  DEVICE_IDLE_DAYS: wholeNumber(90).describe(
    'An unused device needs a texted code again. In `demo`, 36500',
  ),
});
