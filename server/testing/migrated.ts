// Making and migrating a database takes PGlite several seconds, so one is kept for all tests.
import { createHash, randomBytes } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { CACHE, ROOT } from '../../scripts/paths';
import { databaseIn, keyFileIn, openDatabaseIn } from '../src/cli/folder/store';
import { MIGRATIONS_FOLDER } from '../src/platform/assets';
import { LANES } from '../src/platform/jobs/job';

const KEPT = join(CACHE, 'databases');
const imageIn = (store: string): string => join(store, 'database.tar');

async function makeStore(store: string): Promise<void> {
  mkdirSync(KEPT, { recursive: true });
  const unfinished = mkdtempSync(join(KEPT, 'unfinished-'));
  const connection = await openDatabaseIn(unfinished, { isDurable: false });
  await connection.executeSql('checkpoint');
  const image = await connection.client.dumpDataDir('none');
  await connection.close();
  writeFileSync(imageIn(unfinished), await image.bytes());
  try {
    renameSync(unfinished, store);
  } catch (error) {
    rmSync(unfinished, { recursive: true });
    // Another process may have finished the same one first.
    if (!existsSync(store)) throw error;
  }
}

async function migratedStore(): Promise<string> {
  const version = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })))
    .update(readFileSync(join(ROOT, 'package-lock.json')))
    .update(LANES.join());
  const store = join(KEPT, version.digest('hex'));
  if (!existsSync(store)) await makeStore(store);
  return store;
}

/** For PGlite's `loadDataDir`. */
export async function migratedImage(): Promise<Blob> {
  return new Blob([readFileSync(imageIn(await migratedStore()))]);
}

/** Gives a folder a new master key and a migrated database with no rows. */
export async function fillStore(store: string): Promise<void> {
  cpSync(databaseIn(await migratedStore()), databaseIn(store), { recursive: true });
  writeFileSync(keyFileIn(store), randomBytes(32).toString('base64'), { mode: 0o600 });
}
