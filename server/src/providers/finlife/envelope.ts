import { inspect } from 'node:util';
import { z } from 'zod';
import { DisclosureError } from './disclosure';
import { envelope, type Envelope } from './rows';

const FSS_ERRORS: Record<string, string> = {
  10: 'the key is unknown',
  11: 'the key is suspended',
  12: 'the key was deleted',
  13: 'the sample key was used',
  20: 'the daily quota was passed',
  21: 'the IP address is not allowed',
  100: 'a parameter is missing',
  101: 'a parameter has a bad value',
  900: 'the FSS had an internal error',
};

/** Validates one part of the file, naming the place and the value at fault. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown, place: string): Value {
  const outcome = schema.safeParse(input);
  if (outcome.success) return outcome.data;
  const [issue] = outcome.error.issues;
  const field = issue?.path[0];
  if (typeof field !== 'string') throw new DisclosureError(`${place}: ${issue?.message}`);
  const value = z.record(z.string(), z.unknown()).parse(input)[field];
  if (value === undefined) throw new DisclosureError(`${place}.${field} is missing`);
  const shown = inspect(value, { depth: 0, maxStringLength: 40, maxArrayLength: 3 });
  throw new DisclosureError(`${place}.${field} is ${shown}: ${issue?.message}`);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DisclosureError('it is not UTF-8 text. Save it again as UTF-8');
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new DisclosureError('it is empty');
  if (text.startsWith('<')) {
    throw new DisclosureError(
      'it is XML or a web page, not JSON. Download the address that ends in .json, and save the reply itself',
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new DisclosureError(`it is not whole, valid JSON (${cause})`);
  }
}

/** The `result` of a saved reply. The FSS answers its own errors with HTTP 200, so they get saved too. */
export function readEnvelope(bytes: Uint8Array): Envelope {
  const reply = z.object({ result: z.looseObject({}) }).safeParse(parseJson(decode(bytes).trim()));
  if (!reply.success) {
    throw new DisclosureError(
      'it has no "result" object. Give each FSS reply its own file, unchanged',
    );
  }
  const result = check(envelope, reply.data.result, 'result');
  if (result.err_cd !== null && Number(result.err_cd) !== 0) {
    const meaning = FSS_ERRORS[Number(result.err_cd)] ?? result.err_msg ?? 'no reason given';
    throw new DisclosureError(
      `it holds the FSS's error ${result.err_cd}, not products: ${meaning}`,
    );
  }
  return result;
}
