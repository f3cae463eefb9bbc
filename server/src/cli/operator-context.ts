import { resolve } from 'node:path';
import type { PoolConfig } from 'pg';
import { FEATURES } from '../all-features';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { MasterKeys } from '../platform/crypto/master-keys';
import { applicationName } from '../platform/crypto/rotate';
import type { Connection } from '../platform/db/database';
import { requireMigrated } from '../platform/db/migrate';
import { connectPostgres } from '../platform/db/postgres';
import { OperatorError } from '../platform/errors';
import type { WithContext } from '../platform/feature';
import { createLog, type Log } from '../platform/log';
import { openContext } from '../platform/open-context';
import { coreSettings, databaseSettings } from '../platform/settings';
import { checkSettings, type Environment, readSettings } from '../platform/settings-group';
import { lockDemoFolder, openDemoDatabase } from './demo/folder';
import { holdsDatabase, holdsPersonalData, masterKeyOf } from './folder/store';
import { withStoppedPersonal } from './personal/tasks';
import { Shutdown } from './shutdown';

async function contextOn(
  connection: Connection,
  environment: Environment,
  log: Log,
  shutdown: Shutdown,
): Promise<Context> {
  shutdown.add(() => connection.close());
  await requireMigrated(connection.db);
  const context = await openContext({
    connection,
    environment,
    log,
    features: FEATURES,
    clock: systemClock,
  });
  shutdown.add(() => context.close());
  return context;
}

export function openOnPostgres(shutdown: Shutdown, limits?: PoolConfig): Promise<Context> {
  checkSettings([databaseSettings, coreSettings], process.env);
  const settings = readSettings(coreSettings, process.env);
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const connection = connectPostgres(
    {
      ...limits,
      connectionString: DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      application_name: applicationName(new MasterKeys(settings)),
    },
    log,
  );
  return contextOn(connection, process.env, log, shutdown);
}

async function openOnDemo(folder: string, shutdown: Shutdown): Promise<Context> {
  if (!holdsDatabase(folder)) throw new OperatorError(`${folder} holds no demo.`);
  await lockDemoFolder(folder);
  const environment = { ...process.env, STAGING: 'true', MASTER_KEY: await masterKeyOf(folder) };
  return contextOn(await openDemoDatabase(folder), environment, createLog('warn'), shutdown);
}

export const withContext: WithContext = async (command, work) => {
  const { data } = command.optsWithGlobals<{ data?: string }>();
  if (data && holdsPersonalData(resolve(data)))
    return withStoppedPersonal(resolve(data), ({ context }) => work(context));
  const shutdown = new Shutdown();
  try {
    await work(await (data ? openOnDemo(resolve(data), shutdown) : openOnPostgres(shutdown)));
  } finally {
    await shutdown.run();
  }
};
