import { randomUUID } from 'node:crypto';
import type { Session } from '@csf/contract/auth/schemas';
import { type ErrorReply, isFile, type ReplyOf, type RequestOf } from '@csf/contract/client';
import type { Consents } from '@csf/contract/consents/schemas';
import type { RouteKey } from '@csf/contract/routes';
import { z } from 'zod';
import { enrol, lastCode, type Person } from '../src/cli/demo/enrol';
import {
  ApiRefusal,
  callApi,
  sendToApi,
  type UncheckedRequest,
} from '../src/platform/http/api-client';

export const TEST_PASSWORD = 'a long test passphrase';
export const TEST_SETUP_CODE = 'test-setup-code';
/** On a busy machine, a provider that does answer must not be taken for a silent one. */
export const PATIENT = { LENDER_WAIT_MS: '12000', PLAN_BUREAU_WAIT_MS: '10000' };

type Headers = Record<string, string>;

export interface Credentials {
  email: string;
  password: string;
  deviceToken?: string;
}

/** Reads the last code that was texted to the account's number. */
type ReadCode = () => Promise<string>;

/** Signs in, and answers the challenge that a new device or an agent gets. */
export async function signInFully(
  url: string,
  body: Credentials,
  readCode?: ReadCode,
): Promise<Session> {
  try {
    return await callApi(url, 'POST /auth/sign-in', { body });
  } catch (error) {
    const challenge = error instanceof ApiRefusal && error.body.challenge;
    if (typeof challenge !== 'string' || !readCode) throw error;
    const answer = { challenge, code: await readCode() };
    return callApi(url, 'POST /auth/sign-in/confirm', { body: answer });
  }
}

export interface RawReply {
  status: number;
  headers: Response['headers'];
  /** An error's, as a rule: use `call` for a reply that should succeed. */
  body: ErrorReply;
}

async function readReply<Reply>(response: Response): Promise<Reply> {
  const reply = isFile(response)
    ? new Uint8Array(await response.arrayBuffer())
    : JSON.parse(await response.text());
  return reply;
}

/** Calls the API in English. With credentials, it signs in again when a moved clock expires its token. */
export class TestClient {
  constructor(
    public url: string,
    public session?: Session,
    readonly credentials?: Credentials,
    readonly readCode?: ReadCode,
  ) {}

  /** The reply, or a thrown `ApiRefusal` with `status`, `code` and `body`. */
  async call<Key extends RouteKey>(
    route: Key,
    request?: RequestOf<Key>,
    headers?: Headers,
  ): Promise<ReplyOf<Key>> {
    const response = await this.#exchange(route, request, headers);
    if (!response.ok) throw new ApiRefusal(route, response.status, await readReply(response));
    return readReply(response);
  }

  /** Sends anything, and never throws for a status. */
  async send(route: string, request: UncheckedRequest = {}, headers?: Headers): Promise<RawReply> {
    const response = await this.#exchange(route, request, headers);
    return {
      status: response.status,
      headers: response.headers,
      body: await readReply(response),
    };
  }

  async #exchange(
    route: string,
    request: UncheckedRequest = {},
    headers?: Headers,
  ): Promise<Response> {
    const send = (): Promise<Response> =>
      sendToApi(this.url, route, request, {
        'accept-language': 'en',
        ...(this.session && { authorization: `Bearer ${this.session.accessToken}` }),
        ...headers,
      });
    const sentWith = this.session;
    const response = await send();
    if (response.status !== 401 || !this.credentials) return response;
    if (this.session === sentWith) await this.#signInAgain(this.credentials);
    return this.session === sentWith ? response : send();
  }

  #signingIn: Promise<void> | undefined;

  /** A first-release session has no device token, and a new device would leave a notice. */
  async #renew(credentials: Credentials): Promise<Session> {
    if (this.session && !credentials.deviceToken) {
      const body = { refreshToken: this.session.refreshToken };
      const refreshed = await callApi(this.url, 'POST /auth/refresh', { body }).catch(() => null);
      if (refreshed) return refreshed;
    }
    const session = await signInFully(this.url, credentials, this.readCode);
    credentials.deviceToken = session.deviceToken;
    return session;
  }

  #signInAgain(credentials: Credentials): Promise<void> {
    this.#signingIn ??= this.#renew(credentials)
      .then(
        (session) => void (this.session = session),
        () => undefined,
      )
      .finally(() => (this.#signingIn = undefined));
    return this.#signingIn;
  }
}

export class TestMember extends TestClient {
  readonly id: string;

  constructor(
    system: TestSystem,
    override session: Session,
    readonly person: Person,
  ) {
    const { user, deviceToken } = session;
    const credentials = { email: user.email, password: TEST_PASSWORD, deviceToken };
    super(system.url, session, credentials, () => system.lastCode(person.phone));
    this.id = session.user.id;
  }
}

export interface MemberOptions {
  /** Someone whom the sandbox knows or will make, such as one of its fictional people. */
  person?: Person;
  /** Otherwise: the body of the sandbox's `POST /control/people`, such as `{ life, traits }`. */
  choices?: object;
  /** All but `marketing` are granted unless changed here. */
  consents?: Partial<Consents>;
}

const person = z.object({ name: z.string(), birthDate: z.string(), phone: z.string() });

/** A server and its sandbox as a test sees them from outside, in this process or another. */
export class TestSystem {
  #owner: TestClient | undefined;

  constructor(
    readonly url: string,
    readonly sandboxUrl: string,
  ) {}

  get stranger(): TestClient {
    return new TestClient(this.url);
  }

  /** As in `control('PUT /faults/bureau', { mode: 'down' })`. */
  async control<Reply = unknown>(route: string, body?: unknown): Promise<Reply> {
    const [method, path] = route.split(' ');
    const json = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(`${this.sandboxUrl}/control${path}`, {
      method,
      ...(body !== undefined && json),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`The sandbox answered ${route} with ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  async newPerson(choices: object = {}): Promise<Person> {
    return person.parse(await this.control('POST /people', choices));
  }

  lastCode(phone: string): Promise<string> {
    return lastCode((path) => this.control(`GET ${path}`), phone);
  }

  /** Signed up, not verified. */
  async newAccount(): Promise<TestClient & { session: Session }> {
    const body = { email: `${randomUUID()}@members.example`, password: TEST_PASSWORD };
    const session = await callApi(this.url, 'POST /auth/sign-up', { body });
    const credentials = { ...body, deviceToken: session.deviceToken };
    return Object.assign(new TestClient(this.url, session, credentials), { session });
  }

  /** The one member of a server with no providers. Any earlier one is deleted first. */
  async newOwner(): Promise<TestClient & { session: Session; id: string }> {
    await this.#owner?.send('DELETE /me');
    const credentials = { email: 'owner@members.example', password: TEST_PASSWORD };
    const body = { ...credentials, setupCode: TEST_SETUP_CODE };
    const session = await callApi(this.url, 'POST /auth/sign-up', { body });
    this.#owner = new TestClient(this.url, session, credentials);
    return Object.assign(this.#owner, { session, id: session.user.id });
  }

  /** Signed up, verified and consenting, with no score checked yet. */
  async newMember(options: MemberOptions = {}): Promise<TestMember> {
    const who = options.person ?? (await this.newPerson(options.choices));
    const { session } = await this.newAccount();
    const consents = {
      required_terms: true,
      credit_query: true,
      mydata: true,
      ...options.consents,
    };
    const enrolled = await enrol(
      this.url,
      (path) => this.control(`GET ${path}`),
      session,
      who,
      consents,
    );
    return new TestMember(this, enrolled, who);
  }
}
