import type { ErrorDetails } from '@csf/contract/error';
import type { ErrorCode } from '@csf/contract/errors';
import type { Language } from '@csf/contract/language';
import { failureText } from './words';

/** Why a call failed: the server's error reply, or ours (status 0) when none came. */
export interface Failure extends ErrorDetails {
  status: number;
  code: ErrorCode | 'network';
  /** Ready to show, in the member's language. */
  message: string;
}

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function localFailure(code: keyof typeof failureText.ko, language: Language): Failure {
  return { status: 0, code, message: failureText[language][code] };
}

export function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Reads whatever a query, a mutation or the client gave as its error. */
export function toFailure(error: unknown, language: Language): Failure {
  if (error instanceof ApiError) return error.failure;
  return isFailure(error) ? error : localFailure('internal', language);
}

/** True when the server said no, so that sending the same thing again cannot help. */
export function isRefusal({ status }: Failure): boolean {
  return status >= 400 && status < 500 && status !== 429;
}

export function hasCode(error: unknown, ...codes: Failure['code'][]): boolean {
  return isFailure(error) && codes.includes(error.code);
}
