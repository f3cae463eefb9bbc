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

/** The sender delivers an id once, so this is safe to repeat. */
export async function sendText(
  context: Context,
  { id, ...json }: { id: string; phone: string; text: string },
  signal: AbortSignal,
): Promise<void> {
  const call = { method: 'PUT', path: `/v1/texts/${id}`, json, signal } as const;
  await askProvider(context, 'identity', call, z.object({ accepted: z.literal(true) }));
}
