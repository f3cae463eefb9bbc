import type { ErrorDetails } from '@csf/contract/error';
import type { ErrorCode } from '@csf/contract/errors';
import type { Language } from '@csf/contract/language';
import { defineText } from '@/utils/text';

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

const text = defineText({
  ko: {
    network: '서버에 연결하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    timeout: '응답이 늦어지고 있어요. 다시 시도해 주세요.',
    internal: '문제가 생겼어요. 다시 시도해 주세요.',
  },
  en: {
    network: 'We could not reach the server. Check your connection and try again.',
    timeout: 'That took too long. Please try again.',
    internal: 'Something went wrong. Please try again.',
  },
});

export function localFailure(code: keyof typeof text.ko, language: Language): Failure {
  return { status: 0, code, message: text[language][code] };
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
