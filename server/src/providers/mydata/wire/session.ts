import type { Industry } from '@csf/contract/links/schemas';
import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { forgetDirectory } from '../portal/directory';
import { faultOfResponseCode, hasFault, MyDataError } from '../faults';
import { optional, responseCode, text } from './scalars';
import { refreshTokens } from '../consent/tokens';
import { jsonOf, parseBody, send } from './transport';
import type { CallReason, Org, Tokens } from '../types';

const SUCCESS = '00000';
const UNCHANGED = '00001';
const UNKNOWN_ORG = '40303';
const QUOTA_USED = '42901';
const UNCONVERTED_BY_RELAY = '50007';
/** A refresh token lasts a year at most, and a consent up to five. */
const ROTATE_WITHIN_MS = 183 * DAY_MS;

export type Fields = Record<string, string | undefined>;

export interface DataCall {
  method: 'GET' | 'POST';
  /** Under `/v2/<industry>/`. */
  path: string;
  fields?: Fields;
}

export interface DataReply<Value> {
  value: Value;
  nextPage: string | undefined;
  stamp: string | undefined;
}

export interface SessionOptions {
  org: Org;
  reason: CallReason;
  tokens: Tokens;
  /** When the consent ends. Tokens that outlast it need no rotation. */
  neededUntil?: Date;
  /** Repeats a scheduled sync, whose calls that got through are not allowed again this week. */
  isRepeat?: boolean;
  signal: AbortSignal;
  /** Must store the new tokens, since the old ones may already be dead. */
  onRefresh(tokens: Tokens): Promise<void>;
}

const envelope = z.object({
  rsp_code: responseCode,
  next_page: optional(text),
  search_timestamp: optional(text),
});

/** One member's data calls to one provider. */
export interface Session {
  readonly industry: Industry;
  readonly reason: CallReason;
  /** Undefined when the provider answers that nothing has changed. */
  call<Value>(call: DataCall, schema: z.ZodType<Value>): Promise<DataReply<Value> | undefined>;
}

/** Its calls share one token, and one refresh of it. */
export class TokenSession implements Session {
  #tokens: Tokens;
  #refreshing: Promise<void> | undefined;

  constructor(
    private readonly context: Context,
    private readonly options: SessionOptions,
  ) {
    this.#tokens = options.tokens;
  }

  get industry(): Industry {
    return this.options.org.industry;
  }

  get reason(): CallReason {
    return this.options.reason;
  }

  /** Refreshes ahead of need, where the access token has lapsed or a rotation is due. */
  async prepare(): Promise<void> {
    const accessLeft =
      Date.parse(this.#tokens.accessExpiresAt) - this.context.clock.now().getTime();
    if (accessLeft < MINUTE_MS || this.#isRotationDue()) await this.#refresh(this.#tokens);
  }

  async call<Value>(
    call: DataCall,
    schema: z.ZodType<Value>,
  ): Promise<DataReply<Value> | undefined> {
    const used = this.#tokens;
    try {
      return await this.#send(call, schema, used);
    } catch (error) {
      if (hasFault(error, 'token_invalid')) await this.#refresh(used);
      else if (!hasFault(error, 'bad_reply') || error.code !== UNCONVERTED_BY_RELAY) throw error;
    }
    return this.#send(call, schema, this.#tokens).catch((error: unknown) => {
      const isRefusedAfresh = hasFault(error, 'token_invalid') && used !== this.#tokens;
      throw isRefusedAfresh ? new MyDataError('consent_ended', error.code) : error;
    });
  }

  #isRotationDue(): boolean {
    const expiresAt = Date.parse(this.#tokens.refreshExpiresAt);
    const neededUntil = this.options.neededUntil?.getTime() ?? 0;
    return (
      expiresAt < neededUntil && expiresAt - this.context.clock.now().getTime() < ROTATE_WITHIN_MS
    );
  }

  /** Calls that meet the same stale token wait for one refresh. */
  async #refresh(stale: Tokens): Promise<void> {
    if (stale !== this.#tokens) return;
    this.#refreshing ??= this.#replaceTokens().finally(() => {
      this.#refreshing = undefined;
    });
    await this.#refreshing;
  }

  async #replaceTokens(): Promise<void> {
    const tokens = await refreshTokens(
      this.context,
      this.options.org,
      this.#tokens,
      this.#isRotationDue(),
    );
    await this.options.onRefresh(tokens);
    this.#tokens = tokens;
  }

  async #send<Value>(
    call: DataCall,
    schema: z.ZodType<Value>,
    tokens: Tokens,
  ): Promise<DataReply<Value> | undefined> {
    const { org, reason, signal } = this.options;
    const fields = { org_code: org.code, ...call.fields };
    const reply = await send(this.context, {
      path: `${org.baseUrl}/v2/${org.industry}/${call.path}`,
      party: `mydata:${org.institutionId}`,
      headers: { authorization: `Bearer ${tokens.accessToken}`, 'x-api-type': reason },
      ...(call.method === 'GET' ? { query: fields } : { json: fields }),
      signal,
    });
    const body = jsonOf(reply);
    const {
      rsp_code: code,
      next_page: nextPage,
      search_timestamp: stamp,
    } = parseBody(envelope, body, reply.status);
    if (code === UNCHANGED) return undefined;
    const isAlreadyRead = code === QUOTA_USED && reason === 'scheduled' && this.options.isRepeat;
    if (isAlreadyRead) throw new MyDataError('already_read', code);
    if (code === UNKNOWN_ORG) forgetDirectory(this.context);
    if (code !== SUCCESS) throw new MyDataError(faultOfResponseCode(code), code);
    return { value: parseBody(schema, body, reply.status), nextPage, stamp };
  }
}
