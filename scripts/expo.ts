import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MOBILE } from './paths';
import { run } from './run';

/** Runs Expo's command line without an account, telemetry or any call to Expo's services. */
export async function expo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const cli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  await run(process.execPath, [cli, ...args], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
