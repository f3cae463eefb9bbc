import { Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requests: Histogram<'route' | 'status'>;
  jobs: Histogram<'job' | 'outcome'>;
  providers: Histogram<'provider' | 'outcome'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  function seconds<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[],
  ): Histogram<Label> {
    const buckets = [0.005, 0.025, 0.1, 0.5, 2, 5, 15, 60];
    return new Histogram({ name, help, labelNames, buckets, registers: [registry] });
  }
  return {
    registry,
    requests: seconds('csf_request_seconds', 'API requests', ['route', 'status']),
    jobs: seconds('csf_job_seconds', 'Job runs', ['job', 'outcome']),
    providers: seconds('csf_provider_seconds', 'Calls to providers', ['provider', 'outcome']),
  };
}
