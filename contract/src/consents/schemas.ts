import { z } from 'zod';
import { id, instant } from '../route';
import { CONSENT_TYPES } from './rules';

export const consentType = z.enum(CONSENT_TYPES);
export type ConsentType = z.output<typeof consentType>;

export const consents = z.record(consentType, z.boolean());
export type Consents = z.output<typeof consents>;

export const consent = z.object({ id, type: consentType, granted: z.boolean(), at: instant });
export type Consent = z.output<typeof consent>;
