import type { Entry } from '@csf/contract/ledger/entries';
import { AppError } from '../../src/platform/errors';
import { readFile } from '../../src/providers/statements/read';
import type { Statement, StatementFile } from '../../src/providers/statements/types';

export const NOW = new Date('2027-01-06T10:00:00+09:00');

type Options = Partial<Omit<StatementFile, 'bytes'>>;

/** On the test's own thread. */
export function read(file: Uint8Array | string, options: Options = {}): Promise<Statement> {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return readFile({ fileName: 'statement.xlsx', ...options, bytes }, NOW);
}

/** The code and the details with which a file is refused. */
export async function refusalOf(file: Uint8Array | string, options?: Options): Promise<object> {
  try {
    return { read: (await read(file, options)).rows };
  } catch (error) {
    if (error instanceof AppError) return { code: error.code, ...error.details };
    throw error;
  }
}

export function entriesOf({ holdings }: Statement): Entry[] {
  return holdings.flatMap(({ entries }) => entries);
}

export function balancesOf({ holdings }: Statement): (number | null)[] {
  return holdings.map(({ facts }) => (facts.type === 'account' ? facts.balance : null));
}

/** Each row as `day time amount memo`, newest first. */
export function linesOf(statement: Statement): string[] {
  return entriesOf(statement).map(({ day, time, amount, memo }) =>
    [day, time, amount, memo].filter((part) => part !== undefined).join(' '),
  );
}
