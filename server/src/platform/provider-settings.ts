import { type ProviderName, PROVIDERS } from '@csf/contract/config/offering';
import { z } from 'zod';
import type { Context } from './context';
import { defineSettings, type Environment } from './settings-group';

/** Personal data leaves this machine only over TLS. */
export function isPrivateChannel(url: string): boolean {
  return /^(https:\/\/|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$))/.test(url);
}

const address = z
  .url()
  .refine(isPrivateChannel, 'needs an https:// address, unless it is on this machine')
  .transform((url) => url.replace(/\/+$/, ''));

const urlName = (provider: ProviderName): string => `${provider.toUpperCase()}_URL`;
const keyName = (provider: ProviderName): string => `${provider.toUpperCase()}_API_KEY`;

const GIVES: Record<ProviderName, string> = {
  identity: 'Verification, texts and certificates. `serve` and `worker` require it',
  bureau: 'Score checks',
  records: 'With a bureau, raising',
  mydata: 'Linking: the portal',
  lenders: 'Loan comparison and card recommendations',
  valuation: 'Home and car values',
};

export const providerSettings = defineSettings(
  Object.fromEntries(
    PROVIDERS.flatMap((provider): [string, z.ZodType<string | undefined>][] => [
      [urlName(provider), address.optional().describe(GIVES[provider])],
      [keyName(provider), z.string().optional().describe('Sent as `x-api-key`')],
    ]),
  ),
);

/** `serve` and `worker` take members whom they can verify, and no others. */
export const identityRequired = defineSettings({ IDENTITY_URL: z.string() });

export function providersIn(environment: Environment): ProviderName[] {
  return PROVIDERS.filter((provider) => environment[urlName(provider)]?.trim());
}

export function providersOf(context: Context): ProviderName[] {
  return providersIn(context.read(providerSettings));
}

export function hasProvider(context: Context, provider: ProviderName): boolean {
  return context.read(providerSettings)[urlName(provider)] !== undefined;
}

export function providerAddress(
  context: Context,
  provider: ProviderName,
): { baseUrl: string; apiKey?: string } {
  const values = context.read(providerSettings);
  return { baseUrl: String(values[urlName(provider)]), apiKey: values[keyName(provider)] };
}

/** Unsets the address of every provider but these. */
export function onlyProviders(kept: readonly ProviderName[]): Environment {
  const others = PROVIDERS.filter((provider) => !kept.includes(provider));
  return Object.fromEntries(others.map((provider) => [urlName(provider), undefined]));
}

export function providersAt(sandboxUrl: string): Environment {
  return Object.fromEntries(
    PROVIDERS.map((provider) => [urlName(provider), `${sandboxUrl}/${provider}`]),
  );
}
