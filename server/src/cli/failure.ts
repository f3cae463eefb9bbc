import { driverError, isOutage } from '../platform/db/database';
import { OperatorError } from '../platform/errors';

export function codeOf(error: unknown): unknown {
  return driverError(error).code;
}

/** One line for a fault that an operator can fix; undefined for a fault of ours. */
export function explainFailure(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return undefined;
  const code = String(codeOf(error));
  if (code === 'EADDRINUSE' && 'port' in error)
    return `Port ${error.port} is in use. Stop what is using it, or choose another with --port.`;
  if (code === 'ENOSPC' || code === 'EDQUOT')
    return 'The disk is full. What was saved before is safe: free some space and start again.';
  if (isOutage(error)) return 'Cannot reach the database at DATABASE_URL.';
  // PostgreSQL's refusals of a role, a password, a database name or a privilege.
  if (/^(28|3D|42501|42704)/.test(code))
    return `The database refused: ${(error.cause instanceof Error ? error.cause : error).message}`;
  return 'syscall' in error ? error.message : undefined;
}

export function halt(error: unknown): never {
  console.error(explainFailure(error) ?? error);
  process.exit(1);
}
