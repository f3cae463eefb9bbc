import { z } from 'zod';
import { defineSettings, wholeNumber } from '../../platform/settings-group';

const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';

export const inquirySettings = defineSettings({
  SUPPORT_HOURS: z
    .string()
    .regex(new RegExp(`^${TIME}-${TIME}$`), { error: 'write it like 09:00-18:00', abort: true })
    .transform((hours) => ({ opensAt: hours.slice(0, 5), closesAt: hours.slice(6) }))
    .refine(({ opensAt, closesAt }) => opensAt < closesAt, 'opening must come before closing')
    .prefault('09:00-18:00')
    .describe('On business days, in Seoul time'),
  OPEN_INQUIRIES_PER_MEMBER: wholeNumber(50).describe('Unanswered at once'),
});
