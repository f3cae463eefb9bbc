import { z } from 'zod';
import type { Context } from '../../platform/context';
import { askProvider } from '../../platform/provider-client';

export const ci = z.string().min(1).max(100);

const subscriberCheck = z.discriminatedUnion('matched', [
  z.object({ matched: z.literal(true), ci }),
  z.object({ matched: z.literal(false) }),
]);
export type SubscriberCheck = z.output<typeof subscriberCheck>;

/** Texts the code only if the details are the subscriber's. The CI is unproved until it is typed. */
export function sendCode(
  context: Context,
  {
    name,
    birthDate,
    phone,
    code,
  }: { name: string; birthDate: string; phone: string; code: string },
  signal?: AbortSignal,
): Promise<SubscriberCheck> {
  const json = { name, birthDate, phone, code };
  return askProvider(context, 'identity', { path: '/v1/codes', json, signal }, subscriberCheck);
}
