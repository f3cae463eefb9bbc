import type { PoolConfig } from 'pg';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { buildApp } from '../platform/http/app';
import { startWorker } from '../platform/jobs/worker';
import { ProviderError, sendToProvider } from '../platform/provider-client';
import { identityRequired, providersOf } from '../platform/provider-settings';
import { databaseSettings, proxyDeclared } from '../platform/settings';
import type { SettingsGroup } from '../platform/settings-group';
import { metricsSettings, serveMetrics } from './metrics-server';
import { openOnPostgres } from './operator-context';
import { checkServiceSettings } from './service-settings';
import { Shutdown } from './shutdown';

const PROBE_MS = 3_000;
// A frozen process must not hold a member's lock for long.
const WORKER_LIMITS: PoolConfig = { idle_in_transaction_session_timeout: 30_000 };
// Requests that wait on one member's lock give up before they starve the others of connections.
const API_LIMITS: PoolConfig = { ...WORKER_LIMITS, lock_timeout: 3_000, statement_timeout: 10_000 };

/** A provider that is merely down does not stop a start: every later reply is checked as well. */
async function refuseSandboxes(context: Context): Promise<void> {
  if (context.settings.STAGING) return;
  const providers = providersOf(context);
  const probes = await Promise.allSettled(
    providers.map((provider) =>
      sendToProvider(context, provider, { path: '/health', signal: AbortSignal.timeout(PROBE_MS) }),
    ),
  );
  const sandboxes = providers.filter((_, index) => {
    const probe = probes[index];
    return (
      probe?.status === 'rejected' &&
      probe.reason instanceof ProviderError &&
      probe.reason.code === 'sandbox'
    );
  });
  if (sandboxes.length > 0) {
    throw new OperatorError(
      `These providers are sandboxes: ${sandboxes.join(', ')}. Set STAGING=true if this is staging.`,
    );
  }
}

async function runService(
  limits: PoolConfig,
  ownSettings: SettingsGroup[],
  start: (context: Context) => Promise<() => Promise<unknown>>,
): Promise<void> {
  checkServiceSettings(process.env, [
    databaseSettings,
    metricsSettings,
    identityRequired,
    ...ownSettings,
  ]);
  const shutdown = new Shutdown();
  const context = await openOnPostgres(shutdown, limits);
  await refuseSandboxes(context);
  const metrics = await serveMetrics(context);
  shutdown.add(async () => metrics?.close());
  shutdown.add(await start(context));
  shutdown.runOnSignal();
}

export function serve({ port, host }: { port: number; host: string }): Promise<void> {
  return runService(API_LIMITS, [proxyDeclared], async (context) => {
    const app = await buildApp(context);
    context.log.info({ address: await app.listen({ port, host }) }, 'serving');
    return () => app.close();
  });
}

export function work(): Promise<void> {
  return runService(WORKER_LIMITS, [], async (context) => {
    context.log.info('working');
    return startWorker(context).stop;
  });
}
