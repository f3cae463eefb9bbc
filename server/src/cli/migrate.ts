import { grantRowAccess, migrate } from '../platform/db/migrate';
import { connectPostgres } from '../platform/db/postgres';
import { createLog } from '../platform/log';
import { databaseSettings } from '../platform/settings';
import { checkSettings, readSettings } from '../platform/settings-group';

export async function runMigrations({ appRole }: { appRole?: string }): Promise<void> {
  checkSettings([databaseSettings], process.env);
  const connectionString = readSettings(databaseSettings, process.env).DATABASE_URL;
  // One connection, so that its lock makes a second `migrate` wait for the first.
  const connection = connectPostgres({ connectionString, max: 1 }, createLog('warn'));
  try {
    await connection.executeSql(
      "select pg_advisory_lock(hashtext('credit-score-finance migrate'))",
    );
    await migrate(connection);
    if (appRole) await grantRowAccess(connection.db, appRole);
    console.log('The database is up to date.');
  } finally {
    await connection.close();
  }
}
