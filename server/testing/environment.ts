import { sandboxEnvironment } from '../src/cli/demo/environment';
import type { Environment } from '../src/platform/settings-group';

/** Everything but `DATABASE_URL` that a server needs to run against this sandbox. */
export function testEnvironment(sandboxUrl: string, publicUrl: string): Environment {
  return {
    ...sandboxEnvironment(sandboxUrl, publicUrl),
    // A test of two bureaus asks for them.
    BOTH_BUREAUS: 'false',
    MASTER_KEY: Buffer.alloc(32, 'test key').toString('base64'),
    // Every test's members come from the one loopback address.
    ADDRESS_REQUESTS_PER_MINUTE: '1000000',
  };
}
