import { randomBytes } from 'node:crypto';
import pg from 'pg';
import type { Connection } from '../src/platform/db/database';
import { connectEmbedded } from '../src/platform/db/embedded';
import { migrate } from '../src/platform/db/migrate';
import { connectPostgres } from '../src/platform/db/postgres';
import { createLog } from '../src/platform/log';
import { migratedImage } from './migrated';

/** With this set, the server's tests run on PostgreSQL instead of PGlite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function runSql(url: string, statement: string): Promise<unknown[]> {
  // A lost connection fails the query; unheard, it would also end the process.
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

async function migrateAt(url: string): Promise<void> {
  const connection = connectPostgres({ connectionString: url }, createLog('silent'));
  await migrate(connection);
  await connection.close();
}

const urlOf = (serverUrl: string, database: string): string =>
  Object.assign(new URL(serverUrl), { pathname: database }).href;

/** Each new database of this server then starts out migrated. */
export function migrateTemplate(serverUrl: string): Promise<void> {
  return migrateAt(urlOf(serverUrl, 'template1'));
}

/** A new, migrated database on the PostgreSQL server at this address, from any dump given. */
export async function createScratchDatabase(
  serverUrl: string,
  dump?: string,
): Promise<ScratchDatabase> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await runSql(serverUrl, `create database ${name} template ${dump ? 'template0' : 'template1'}`);
  const url = urlOf(serverUrl, name);
  if (dump) await runSql(url, dump);
  await migrateAt(url);
  return {
    url,
    drop: async () => void (await runSql(serverUrl, `drop database ${name} with (force)`)),
  };
}

function connectScratch(scratch: ScratchDatabase): Connection {
  const connection = connectPostgres({ connectionString: scratch.url }, createLog('silent'));
  return { ...connection, close: () => connection.close().then(scratch.drop) };
}

export async function openTestDatabase(serverUrl = TEST_DATABASE_URL): Promise<Connection> {
  if (!serverUrl) return connectEmbedded({ loadDataDir: await migratedImage() });
  return connectScratch(await createScratchDatabase(serverUrl));
}

/** Loads a dump of an earlier release's database, and migrates it. */
export async function restoreTestDatabase(dump: string): Promise<Connection> {
  if (TEST_DATABASE_URL)
    return connectScratch(await createScratchDatabase(TEST_DATABASE_URL, dump));
  const connection = await connectEmbedded({});
  await connection.executeSql(dump);
  await migrate(connection);
  return connection;
}
