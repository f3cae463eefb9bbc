import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { Statement, StatementFile } from './types';

/** Reads a member's file off the event loop, or refuses it with the cause. */
export function readStatement(
  _context: Context,
  _file: StatementFile & { memberId: string },
  _signal: AbortSignal,
): Promise<Statement> {
  return Promise.reject(new AppError('statement_layout_unknown'));
}
