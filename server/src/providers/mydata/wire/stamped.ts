import type { z } from 'zod';
import { hasFault, MyDataError } from '../faults';
import type { DataCall, Session } from './session';
import type { Stamped } from '../types';

export const FIRST_STAMP = '0';

export function keep<Value>(previous: Stamped<Value> | undefined): Stamped<Value> {
  if (!previous) throw new MyDataError('bad_reply', 'unchanged_without_timestamp');
  return { value: previous.value, stamp: previous.stamp };
}

export function keepIfWithheld<Value>(
  error: unknown,
  previous: Stamped<Value> | undefined,
): Stamped<Value> {
  if (!hasFault(error, 'already_read')) throw error;
  return { ...keep(previous), isWithheld: true };
}

export async function readStamped<Value>(
  session: Session,
  call: DataCall,
  schema: z.ZodType<Value>,
  previous: Stamped<Value> | undefined,
): Promise<Stamped<Value>> {
  const fields = { ...call.fields, search_timestamp: previous?.stamp ?? FIRST_STAMP };
  try {
    const reply = await session.call({ ...call, fields }, schema);
    return reply ? { value: reply.value, stamp: reply.stamp ?? FIRST_STAMP } : keep(previous);
  } catch (error) {
    return keepIfWithheld(error, previous);
  }
}
