// The program that `startKillableServer` runs: one API and one worker, on real time.
import { FEATURES } from '../src/all-features';
import { openDemoDatabase } from '../src/cli/demo/folder';
import { systemClock } from '../src/platform/clock';
import { connectPostgres } from '../src/platform/db/postgres';
import { buildApp } from '../src/platform/http/app';
import { startWorker } from '../src/platform/jobs/worker';
import { createLog } from '../src/platform/log';
import { openContext } from '../src/platform/open-context';

const { DATABASE_URL, DATA_FOLDER = '', PORT, LOG_LEVEL = 'error' } = process.env;
const log = createLog(LOG_LEVEL);
const connection = DATABASE_URL
  ? connectPostgres({ connectionString: DATABASE_URL }, log)
  : await openDemoDatabase(DATA_FOLDER);
const context = await openContext({
  connection,
  log,
  environment: process.env,
  features: FEATURES,
  clock: systemClock,
});
const app = await buildApp(context);
await app.listen({ host: '127.0.0.1', port: Number(PORT) });
startWorker(context);
