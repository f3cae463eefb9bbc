import { seoulInstant } from '@csf/contract/time/seoul';
import type { Person } from '@csf/server/cli/demo/enrol';
import { PATIENT, signInFully, TestClient, TestSystem } from '@csf/server/testing/client';
import type { CommandOptions } from '../../scripts/command-process';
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
  #seeds = { prefix: 'person', count: 0 };

  constructor(readonly process: Demo) {
    super(process.url, process.sandboxUrl);
  }

  static async start(env?: NodeJS.ProcessEnv, options?: CommandOptions): Promise<DemoSystem> {
    // Every journey's members come from the one loopback address, and share one agent.
    const roomy = { ADDRESS_REQUESTS_PER_MINUTE: '1000000', SMS_PER_NUMBER_PER_DAY: '1000' };
    return new DemoSystem(await startDemo({ ...options, env: { ...roomy, ...PATIENT, ...env } }));
  }

  /** The people made from now on depend on this text alone, and not on who was made before. */
  seedPeople(prefix: string): void {
    this.#seeds = { prefix, count: 0 };
  }

  override newPerson(choices: object = {}): Promise<Person> {
    this.#seeds.count += 1;
    return super.newPerson({ seed: `${this.#seeds.prefix} ${this.#seeds.count}`, ...choices });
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

  /** The same, to noon in Seoul on a day to come, when texts are sent and midnight is far off. */
  async advanceToNoon(day: string): Promise<void> {
    const { now } = await this.control<{ now: string }>('GET /clock');
    await this.advanceClock(seoulInstant(day, '12:00:00').getTime() - Date.parse(now));
  }

  /** The fictional agent, by the sign-in that `demo` prints. */
  async agent(): Promise<TestClient> {
    const printed = /Agent sign-in +(\S+) \/ (\S+), .* (\d+)/.exec(this.process.output());
    const [, email, password, phone] = printed ?? [];
    if (!email || !password || !phone) throw new Error("The demo printed no agent's sign-in.");
    const readCode = (): Promise<string> => this.lastCode(phone);
    const session = await signInFully(this.url, { email, password }, readCode);
    const credentials = { email, password, deviceToken: session.deviceToken };
    return new TestClient(this.url, session, credentials, readCode);
  }
}
