import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Harness } from '../harness';
import { declaredTables } from './tables';

const SEALED = /^(sealed.*|figures|balances|words)$/;

/** Every sealed column of a member's, as `table.column`. */
export async function sealedColumns(): Promise<string[]> {
  return [...(await declaredTables())].flatMap(([name, table]) => {
    const columns = Object.keys(getTableColumns(table));
    if (name !== 'members' && !columns.includes('memberId')) return [];
    return columns
      .filter((each) => SEALED.test(each))
      .map((each) => `${name}.${toSnakeCase(each)}`);
  });
}

/** Flips one bit in each of the member's rows of `table` or `table.column`, and says how many. */
export async function flip(
  { context: { db } }: Harness,
  { id }: { id: string },
  place: string,
  only: SQL = sql`true`,
): Promise<number> {
  const [table = '', name = 'sealed'] = place.split('.');
  const column = sql.identifier(name);
  const owner = sql.identifier(table === 'members' ? 'id' : 'member_id');
  const { rows } = await db.execute(sql`
    update ${sql.identifier(table)} set ${column} = set_byte(${column}, 14, get_byte(${column}, 14) # 1)
    where ${owner} = ${id} and ${column} is not null and ${only} returning 1`);
  return rows.length;
}

/** The tables whose damaged rows the log has named for this member. */
export function tablesNamed({ logs }: Harness, { id }: { id: string }): string[] {
  const lines = logs.filter((line) => line.includes(id)).map((line) => JSON.parse(line));
  return lines.flatMap(({ error }) => (error?.rowId ? error.table : []));
}
