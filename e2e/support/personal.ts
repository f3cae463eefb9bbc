import { TEST_PASSWORD, TestClient } from '@csf/server/testing/client';
import { storeIn } from '@csf/server/cli/personal/folder';
import { fillStore } from '@csf/server/testing/migrated';
import { type PersonalProcess, startPersonal } from '../../scripts/personal-process';
import { SHORT_LIVED } from '../../scripts/short-lived';
import { test as base } from './index';

export { expect, expectAccessible, ROUTED, screenshot } from './index';

export const OWNER = { email: 'me@example.com', password: TEST_PASSWORD };
const START_LIMIT_MS = 240_000;

interface Fixtures {
  /** Environment variables for it. */
  personalSettings: NodeJS.ProcessEnv;
  /** The built `personal`, with no account yet, on a folder of this test's own. */
  personal: PersonalProcess;
  /** Its one account, set up through the API. `openAs(owner, path)` signs the page in. */
  owner: TestClient;
}

/** The same `test` as the other journeys', with its pages pointed at `personal`. */
export const test = base.extend<Fixtures>({
  personalSettings: [{}, { option: true }],
  baseURL: ({ personal }, use) => use(personal.url),

  personal: [
    async ({ personalSettings, firstStart }, use, testInfo) => {
      const personal = await startPersonal({
        env: personalSettings,
        nodeFlags: SHORT_LIVED,
        prepare: firstStart ? undefined : (folder) => fillStore(storeIn(folder)),
      });
      await use(personal);
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('personal output', { body: personal.output().slice(-4000) });
      }
      await personal.stop();
    },
    { timeout: START_LIMIT_MS },
  ],

  owner: async ({ personal }, use) => {
    const setupCode = new URL(personal.setupLink()).searchParams.get('code') ?? '';
    const body = { ...OWNER, setupCode };
    const session = await new TestClient(personal.url).call('POST /auth/sign-up', { body });
    await use(new TestClient(personal.url, session, OWNER));
  },
});
