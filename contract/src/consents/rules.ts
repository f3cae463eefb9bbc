import type { Consents, ConsentType } from './schemas';

export const CONSENT_TYPES = ['required_terms', 'credit_query', 'mydata', 'marketing'] as const;
export const REQUIRED_CONSENTS: readonly ConsentType[] = ['required_terms', 'credit_query'];

export function missingRequiredConsent(consents: Consents): ConsentType | undefined {
  return REQUIRED_CONSENTS.find((type) => !consents[type]);
}
