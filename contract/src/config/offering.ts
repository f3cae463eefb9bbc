/** `lenders` also supplies the card catalogue, and `identity` the texts and the certificate app. */
export const PROVIDERS = [
  'identity',
  'bureau',
  'records',
  'mydata',
  'lenders',
  'valuation',
] as const;
export type ProviderName = (typeof PROVIDERS)[number];

/** What a server has, so that the app can hide what cannot work. */
export interface Offering {
  providers: ProviderName[];
  /** Whether anyone answers inquiries and writes reports. */
  hasAgents: boolean;
  /** Whether a catalogue of deposits, savings plans or loans has been loaded. */
  hasProducts: boolean;
}

export type Need = ProviderName | 'agents';

/** Records are fetched from their holders, signed for, and sent to the bureau. */
export const RAISE_NEEDS = ['identity', 'records', 'bureau'] as const satisfies Need[];

export function offers(offering: Omit<Offering, 'hasProducts'>, ...needs: Need[]): boolean {
  return needs.every((need) =>
    need === 'agents' ? offering.hasAgents : offering.providers.includes(need),
  );
}
