import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_FOLDER } from '../assets';
import { OperatorError } from '../errors';
import { installJobQueue } from '../jobs/queue';
import { type Connection, type Db, rowsOf } from './database';

/** Compares the newest migration that the database has had with the newest that this release has. */
async function schemaAge(db: Db): Promise<'older' | 'current' | 'newer'> {
  const [journal] = await rowsOf(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') as name`,
  );
  if (!journal?.name) return 'older';
  const [applied] = await rowsOf(
    db,
    sql`select max(created_at) as at from drizzle.__drizzle_migrations`,
  );
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).at(-1)?.folderMillis;
  if (Number(applied?.at) === known) return 'current';
  return Number(applied?.at) > Number(known) ? 'newer' : 'older';
}

const NEWER = 'This database was written by a newer release. Run that release.';

export async function migrate(connection: Connection): Promise<void> {
  if ((await schemaAge(connection.db)) === 'newer') throw new OperatorError(NEWER);
  await installJobQueue(connection);
  await connection.applyMigrations(MIGRATIONS_FOLDER);
}

export async function requireMigrated(db: Db): Promise<void> {
  const age = await schemaAge(db);
  if (age === 'newer') throw new OperatorError(NEWER);
  if (age === 'older')
    throw new OperatorError('The database needs `credit-score-finance migrate` first.');
}

/** Lets a role read and write rows, and nothing more: it owns no table, so it can alter none. */
export async function grantRowAccess(db: Db, roleName: string): Promise<void> {
  const role = sql.identifier(roleName);
  await db.execute(sql`revoke create on schema public from public`);
  await db.execute(sql`grant usage on schema public, pgboss, drizzle to ${role}`);
  await db.execute(
    sql`grant select, insert, update, delete on all tables in schema public, pgboss to ${role}`,
  );
  await db.execute(sql`grant usage on all sequences in schema public to ${role}`);
  await db.execute(sql`grant select on all tables in schema drizzle to ${role}`);
}
