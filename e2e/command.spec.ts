import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { freePort } from '../scripts/free-port';
import { CLI } from '../scripts/paths';
import { expect, test } from './support';

function runCommand(...args) {
  const { status, stderr } = spawnSync(process.execPath, [CLI, ...args], {
    encoding: 'utf8',
    timeout: 60_000,
  });
  return { status, lines: stderr.trim().split('\n') };
}

test('a second demo on the same data folder is refused', async ({ demo }) => {
  const second = runCommand(
    'demo',
    '--port',
    String(await freePort()),
    '--data',
    demo.process.dataFolder,
  );
  expect(second).toEqual({ status: 1, lines: [expect.stringContaining('Another demo is using')] });
});

test('a busy port gets a one-line message', ({ demo }, { outputDir }) => {
  const second = runCommand(
    'demo',
    '--port',
    new URL(demo.url).port,
    '--data',
    join(outputDir, 'data'),
  );
  expect(second).toEqual({ status: 1, lines: [expect.stringMatching(/^Port \d+ is in use\./)] });
});
