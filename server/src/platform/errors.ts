import type { ErrorDetails } from '@csf/contract/error';
import type { ErrorCode } from '@csf/contract/errors';
import type { Reading } from '@csf/contract/input/reading';

/** A refusal that the caller is told about. Its code decides the status and the words. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

/** A fault that an operator can fix. The command line prints the message alone. */
export class OperatorError extends Error {}

/** The record, or 404. Someone else's record is simply not found. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new AppError('not_found');
  return row;
}

export function accepted<Value>(reading: Reading<Value>, field: string): Value {
  if (!reading.ok) throw new AppError(reading.problem, { field });
  return reading.value;
}
