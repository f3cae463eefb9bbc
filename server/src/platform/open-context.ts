import type { Clock } from './clock';
import type { Context, Resource } from './context';
import { openKeyring } from './crypto/keyring';
import { reportDamage } from './members/damage';
import type { Connection } from './db/database';
import type { Feature } from './feature';
import { openJobQueue } from './jobs/queue';
import type { Log } from './log';
import { createMetrics } from './metrics';
import { coreSettings } from './settings';
import { type Environment, readSettings, type SettingsGroup } from './settings-group';

export interface ContextParts {
  connection: Connection;
  environment: Environment;
  features: readonly Feature[];
  clock: Clock;
  log: Log;
  demoGuide?: Context['demoGuide'];
  setupCode?: string;
}

export interface OpenContext extends Context {
  /** Closes the shared resources. The connection stays its opener's to close. */
  close(): Promise<void>;
}

function remember<Value>(cache: Map<object, unknown>, key: object, make: () => Value): Value {
  if (!cache.has(key)) cache.set(key, make());
  // A Map cannot say that each key decides its own value's type.
  return cache.get(key) as Value;
}

export async function openContext({
  connection,
  environment,
  ...parts
}: ContextParts): Promise<OpenContext> {
  const settings = readSettings(coreSettings, environment);
  const keys = await openKeyring(connection.db, settings, (memberId, error) =>
    reportDamage(context, memberId, error),
  );
  const shared = new Map<object, unknown>();
  const closers: (() => Promise<void> | void)[] = [];
  const context: OpenContext = {
    ...parts,
    settings,
    db: connection.db,
    isEmbedded: connection.isEmbedded,
    keys,
    jobs: await openJobQueue(connection, keys, settings.JOB_LEASE_SECONDS),
    metrics: createMetrics(),
    read: <Values>(group: SettingsGroup<Values>) =>
      remember(shared, group, () => readSettings(group, environment)),
    use: <Value>(resource: Resource<Value>) =>
      remember(shared, resource, () => {
        const value = resource.open(context);
        closers.push(() => resource.close?.(value));
        return value;
      }),
    async close() {
      await Promise.all(closers.map((close) => close()));
    },
  };
  return context;
}
