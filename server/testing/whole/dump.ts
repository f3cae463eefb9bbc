import { sql } from 'drizzle-orm';
import { type Db, rowsOf } from '../../src/platform/db/database';

/** Every row of every table as text, the job queue included. The tables come from the catalogue. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss') order by 1`,
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await rowsOf<{ text: string }>(
      db,
      sql`select t::text as text from ${sql.raw(name)} t order by 1`,
    );
    dump[name] = rows.map((row) => row.text);
  }
  return dump;
}

/** The secrets that the text holds, as they are or as the hex in which `bytea` is printed. */
export function readableIn(text: string, secrets: string[]): string[] {
  return secrets.filter(
    (secret) => text.includes(secret) || text.includes(Buffer.from(secret).toString('hex')),
  );
}
