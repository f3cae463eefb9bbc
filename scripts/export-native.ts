// The phone bundles catch imports that only the web accepts.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from './expo';
import { MOBILE } from './paths';
import { runScript } from './run';

const OUTPUT = '.cache/native';

await runScript(async () => {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  await expo(['export', ...platforms, '--output-dir', OUTPUT, ...bytecode]);
  await rm(join(MOBILE, OUTPUT), { recursive: true });
});
