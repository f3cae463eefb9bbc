import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Session } from '@csf/contract/auth/schemas';
import { startTestSandbox } from '@csf/sandbox/testing';
import type { Person } from '../../src/cli/demo/enrol';
import { Shutdown } from '../../src/cli/shutdown';
import type { UncheckedRequest } from '../../src/platform/http/api-client';
import { TestMember } from '../client';
import { restoreTestDatabase } from '../database';
import { type Harness, startHarness } from '../harness';

export type ReleasedName =
  'full' | 'expired' | 'syncing' | 'raising' | 'unlinked' | 'unscored' | 'agent' | 'unverified';

export interface Exchange {
  member: ReleasedName;
  route: string;
  request: UncheckedRequest;
  reply: unknown;
}

interface Released {
  takenAt: string;
  members: Record<ReleasedName, { session: Session; person: Person }>;
  reads: Exchange[];
  kept: (Exchange & { key: string })[];
}

function unpack(name: string): string {
  return gunzipSync(readFileSync(new URL(`${name}.gz`, import.meta.url))).toString();
}

export const RELEASED: Released = JSON.parse(unpack('replies.json'));

export interface Restored {
  harness: Harness;
  /** With the session that the first release gave them. */
  member(name: ReleasedName): TestMember;
  close(): Promise<void>;
}

/** Today's server and sandbox on what the first release stored, at the moment when it stopped. */
export async function restoreReleased(): Promise<Restored> {
  const shutdown = new Shutdown();
  const dataDir = mkdtempSync(join(tmpdir(), 'csf-released-'));
  shutdown.add(async () => rmSync(dataDir, { recursive: true }));
  for (const [name, text] of Object.entries<string>(JSON.parse(unpack('sandbox.json')))) {
    writeFileSync(join(dataDir, name), text);
  }
  const connection = await restoreTestDatabase(unpack('database.sql'));
  shutdown.add(() => connection.close());
  const sandbox = await startTestSandbox({ dataDir });
  shutdown.add(() => sandbox.close());
  sandbox.clock.advance(Date.parse(RELEASED.takenAt) - sandbox.clock.now().getTime());
  const harness = await startHarness({ after: { sandbox, connection } });
  shutdown.add(() => harness.close());
  return {
    harness,
    member(name) {
      const { session, person } = RELEASED.members[name];
      return new TestMember(harness, session, person);
    },
    close: () => shutdown.run(),
  };
}
