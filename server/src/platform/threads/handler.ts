import type { ErrorDetails } from '@csf/contract/error';
import type { ErrorCode } from '@csf/contract/errors';
import { AppError } from '../errors';

export type Outcome<Output> = { output: Output } | { refusal: ErrorCode; details: ErrorDetails };

/** The default export of a `*.thread.ts` file. An error loses its class between threads. */
export function threadHandler<Input, Output>(
  work: (input: Input) => Promise<Output> | Output,
): (input: Input) => Promise<Outcome<Output>> {
  return async (input) => {
    try {
      return { output: await work(input) };
    } catch (error) {
      if (error instanceof AppError) return { refusal: error.code, details: error.details };
      throw error;
    }
  };
}
