import { z } from 'zod';
import type { Context } from './context';
import { defineSettings, type Environment } from './settings-group';

export const PROVIDERS = [
  'identity',
  'bureau',
  'records',
  'mydata',
  'lenders',
  'valuation',
] as const;
export type ProviderName = (typeof PROVIDERS)[number];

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

export const providerSettings = defineSettings(
  Object.fromEntries(
    PROVIDERS.flatMap((provider): [string, z.ZodType<string | undefined>][] => [
      [urlName(provider), address],
      [keyName(provider), z.string().optional()],
    ]),
  ),
);

export function providerAddress(
  context: Context,
  provider: ProviderName,
): { baseUrl: string; apiKey?: string } {
  const values = context.read(providerSettings);
  return { baseUrl: String(values[urlName(provider)]), apiKey: values[keyName(provider)] };
}

export function providersAt(sandboxUrl: string): Environment {
  return Object.fromEntries(
    PROVIDERS.map((provider) => [urlName(provider), `${sandboxUrl}/${provider}`]),
  );
}
