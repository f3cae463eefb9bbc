import type { ErrorCode } from '@csf/contract/errors';
import { total } from '@csf/contract/sums';
import { AppError } from '../../../platform/errors';

/** Windows and OpenSSL export with about 2,000 rounds, and Java with 10,000. */
export const MAX_ROUNDS = 10_000;
/** Enough for Java's checksum, certificates and key. */
const MAX_ROUNDS_IN_ALL = 3 * MAX_ROUNDS;

export function refusal(code: ErrorCode): AppError {
  return new AppError(code, {
    field: code === 'certificate_wrong_password' ? 'password' : 'file',
    ...(code === 'certificate_too_costly' && { limit: MAX_ROUNDS }),
  });
}

/** Whatever a library throws during this step means `code`. Our own refusals pass. */
export function orRefuse<Result>(code: ErrorCode, step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof AppError ? error : refusal(code);
  }
}

/** Takes the rounds of key stretching that each part of a file asks for. */
export function requireAffordable(rounds: number[]): void {
  const inAll = total(rounds);
  if (inAll > MAX_ROUNDS_IN_ALL || rounds.some((each) => each > MAX_ROUNDS)) {
    throw refusal('certificate_too_costly');
  }
}
