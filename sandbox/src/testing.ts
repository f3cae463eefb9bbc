import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox, type Sandbox, type SandboxOptions } from './start';

export interface TestSandbox extends Sandbox {
  /** Sends JSON, as in `send('POST /control/people', {})`. */
  send(route: string, body?: unknown): Promise<Response>;
}

/** A sandbox in a temporary folder that `close` removes, at noon in Seoul on 10 March 2027. */
export async function startTestSandbox(
  options: Partial<SandboxOptions> = {},
): Promise<TestSandbox> {
  const dataDir = mkdtempSync(join(tmpdir(), 'csf-sandbox-'));
  const startAt = new Date('2027-03-10T03:00:00Z');
  const sandbox = await startSandbox({ dataDir, startAt, ...options });
  return {
    ...sandbox,
    send(route, body) {
      const [method, path] = route.split(' ');
      const json = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
      return fetch(sandbox.url + path, { method, ...(body !== undefined && json) });
    },
    async close() {
      await sandbox.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
