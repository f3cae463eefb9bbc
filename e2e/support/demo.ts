import { TestClient, TestSystem } from '@csf/server/testing/client';
import { startDemo, type Demo } from '../../scripts/demo-process';

export interface Fault {
  mode: 'ok' | 'down' | 'slow' | 'flaky';
  delayMs?: number;
  /** Limits the fault to requests that hold this text. */
  only?: string;
}

/** The built demo as a journey sees it: its API, its sandbox's controls and its process. */
export class DemoSystem extends TestSystem {
  /** The controls that undo the faults set so far. */
  readonly #repairs: [route: string, body: object][] = [];

  constructor(readonly process: Demo) {
    super(process.url, process.sandboxUrl);
  }

  static async start(env?: NodeJS.ProcessEnv): Promise<DemoSystem> {
    // Every journey's members come from the one loopback address.
    return new DemoSystem(
      await startDemo({ env: { ADDRESS_REQUESTS_PER_MINUTE: '1000000', ...env } }),
    );
  }

  override control<Reply = unknown>(route: string, body?: unknown): Promise<Reply> {
    if (route.startsWith('PUT /faults/'))
      this.#repairs.push([route, { ...Object(body), mode: 'ok' }]);
    return super.control(route, body);
  }

  async setFault(provider: string, fault: Fault): Promise<void> {
    await this.control(`PUT /faults/${provider}`, fault);
  }

  async clearFaults(): Promise<void> {
    for (const [route, body] of this.#repairs.splice(0)) await super.control(route, body);
  }

  /** Approves what waits in this person's certificate app. It throws when nothing does. */
  async approve(phone: string): Promise<void> {
    await this.control('POST /approve', { phone });
  }

  /** Moves the clock of the server and the sandbox, but not the browser's. It never moves back. */
  async advanceClock(advanceMs: number): Promise<void> {
    await this.control('POST /clock', { advanceMs });
  }

  /** The fictional agent, by the sign-in that `demo` prints. */
  async agent(): Promise<TestClient> {
    const [, email, password] = /Agent sign-in +(\S+) \/ (\S+)/.exec(this.process.output()) ?? [];
    if (!email || !password) throw new Error("The demo printed no agent's sign-in.");
    const session = await this.stranger.call('POST /auth/sign-in', { body: { email, password } });
    return new TestClient(this.url, session, { email, password });
  }
}
