import { readdirSync } from 'node:fs';
import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';

const SOURCE = new URL('../../src/', import.meta.url);

/** Every table that the server declares, by its name in SQL. */
export async function declaredTables(): Promise<Map<string, PgTable>> {
  const files = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('tables.ts'),
  );
  const modules = await Promise.all(files.map((file) => import(new URL(file, SOURCE).href)));
  const tables = modules.flatMap(Object.values).filter((value) => is(value, PgTable));
  return new Map(tables.map((table) => [getTableName(table), table]));
}
