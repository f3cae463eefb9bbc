import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FEATURES } from '../../all-features';
import { systemClock } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Connection } from '../../platform/db/database';
import type { EmbeddedConnection } from '../../platform/db/embedded';
import { migrate } from '../../platform/db/migrate';
import { connectPostgres } from '../../platform/db/postgres';
import { OperatorError } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { createLog, type Log } from '../../platform/log';
import { openContext } from '../../platform/open-context';
import { onlyProviders } from '../../platform/provider-settings';
import { coreSettings, databaseSettings } from '../../platform/settings';
import { checkSettings, type Environment, readSettings } from '../../platform/settings-group';
import { makeFolder } from '../folder/disk';
import { housekeeping } from '../folder/housekeeping';
import { holdsDatabase, keyFileIn, masterKeyOf, openDatabaseIn } from '../folder/store';
import { checkServiceSettings } from '../service-settings';
import type { Shutdown } from '../shutdown';

export interface Personal {
  store: string;
  context: Context;
  /** Absent with `DATABASE_URL`. */
  embedded?: EmbeddedConnection;
}

export interface PersonalParts {
  publicUrl?: string;
  setupCode?: string;
  features?: Feature[];
}

const postgresMarkIn = (store: string): string => join(store, 'uses-database-url');

export function usesPostgres(): boolean {
  return Boolean(process.env.DATABASE_URL?.trim());
}

/** A stray or forgotten `DATABASE_URL` would look as if everything had been lost. */
function requireSameDatabase(store: string): void {
  if (usesPostgres() && holdsDatabase(store))
    throw new OperatorError(`Your data is in ${store}, but DATABASE_URL is set. Unset it.`);
  if (!usesPostgres() && existsSync(postgresMarkIn(store)))
    throw new OperatorError(`${store} holds the key to a PostgreSQL database. Set DATABASE_URL.`);
}

async function openPostgres(max: number, log: Log, shutdown: Shutdown): Promise<Connection> {
  checkSettings([databaseSettings], process.env);
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const connection = connectPostgres({ connectionString: DATABASE_URL, max }, log);
  shutdown.add(() => connection.close());
  await migrate(connection);
  return connection;
}

/** Whatever else is in the shell, there is no provider, no demo label and no other key. */
function personalEnvironment(masterKey: string, publicUrl = 'http://127.0.0.1'): Environment {
  return {
    LOG_LEVEL: 'warn',
    ...process.env,
    ...onlyProviders([]),
    STAGING: 'false',
    TRUSTED_PROXIES: '0',
    PUBLIC_URL: publicUrl,
    OPERATOR_NAME: 'Credit Score Finance',
    OPERATOR_CONTACT: publicUrl,
    MASTER_KEY: masterKey,
    NEXT_MASTER_KEY: undefined,
  };
}

/** Call it with the folder locked. */
export async function openPersonal(
  store: string,
  shutdown: Shutdown,
  { publicUrl, setupCode, features = [] }: PersonalParts = {},
): Promise<Personal> {
  requireSameDatabase(store);
  makeFolder(store);
  const environment = personalEnvironment(await masterKeyOf(store), publicUrl);
  if (!coreSettings.shape.MASTER_KEY.safeParse(environment.MASTER_KEY?.trim()).success)
    throw new OperatorError(`${keyFileIn(store)} is damaged. Restore a backup.`);
  checkServiceSettings(environment);
  const { LOG_LEVEL, DATABASE_POOL_SIZE } = readSettings(coreSettings, environment);
  const log = createLog(LOG_LEVEL);

  const embedded = usesPostgres() ? undefined : await openDatabaseIn(store, { isDurable: true });
  if (embedded) shutdown.add(() => embedded.close());
  const context = await openContext({
    connection: embedded ?? (await openPostgres(DATABASE_POOL_SIZE, log, shutdown)),
    environment,
    log,
    setupCode,
    features: [...FEATURES, ...features, ...(embedded ? [housekeeping] : [])],
    clock: systemClock,
  });
  shutdown.add(() => context.close());
  if (!embedded) writeFileSync(postgresMarkIn(store), '');
  return { store, context, embedded };
}
