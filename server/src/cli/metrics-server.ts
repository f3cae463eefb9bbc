import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { LANES } from '../platform/jobs/job';
import { defineSettings } from '../platform/settings-group';

export const metricsSettings = defineSettings({
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional().describe('Serves `/metrics`'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('Its address'),
});

/** Prometheus scrapes a port of its own, so the public one gives nothing away. */
export async function serveMetrics(context: Context): Promise<FastifyInstance | undefined> {
  const { METRICS_PORT: port, METRICS_HOST: host } = context.read(metricsSettings);
  if (port === undefined) return undefined;
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  const backlog = new Gauge({
    name: 'csf_jobs_unfinished',
    help: 'Jobs waiting or running',
    labelNames: ['lane'],
    registers: [registry],
  });

  const app = Fastify();
  app.get('/metrics', async (_request, reply) => {
    // The other figures matter most while the database is down.
    for (const lane of LANES)
      backlog.set({ lane }, await context.jobs.size(lane).catch(() => Number.NaN));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  await app.listen({ port, host });
  return app;
}
