import { type DestinationStream, type Logger, pino } from 'pino';
import { z } from 'zod';
import { UnreadableValue } from './crypto/vault';

export type Log = Logger;

const MOST_FIELDS = 5;

/** Leaves out the message: Drizzle, zod and JSON.parse all quote the data in theirs. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message } = error;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    ...(error instanceof UnreadableValue && { table: error.table, rowId: error.rowId }),
    ...(error instanceof z.ZodError && {
      fields: error.issues.slice(0, MOST_FIELDS).map(({ path }) => path.join('.')),
    }),
    frames: stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log an error as `{ error }`, and never a person's details. */
export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { error: describeError, err: describeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
}
