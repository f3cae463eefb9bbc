import type { ApiClient, CallOptions, ReplyOf, RequestOf } from '@csf/contract/client';
import type { ErrorDetails } from '@csf/contract/error';
import { statusOfError, wordError, type ErrorCode } from '@csf/contract/errors';
import type { Language } from '@csf/contract/language';
import type { RouteKey } from '@csf/contract/routes';
import { ApiError, localFailure } from '@/services/http/failure';

export type Handler<Key extends RouteKey> = (
  request: RequestOf<Key>,
) => ReplyOf<Key> | Promise<ReplyOf<Key>>;

type Call<Key extends RouteKey> = { request: RequestOf<Key>; options?: CallOptions };
type Script<Key extends RouteKey> = { handler?: Handler<Key>; delayMs: number; calls: Call<Key>[] };

/** The API client in memory. Replies are typed by the contract, and refusals worded by it. */
export class FakeClient implements ApiClient {
  language: Language = 'en';
  isReachable = true;
  private readonly scripts: { [Key in RouteKey]?: Script<Key> } = {};

  /** A fixed reply. */
  reply<Key extends RouteKey>(route: Key, reply: ReplyOf<Key>): this {
    return this.handle(route, () => reply);
  }

  /** Behaviour with a state of its own. To refuse, it throws `refusal(code)`. */
  handle<Key extends RouteKey>(route: Key, handler: Handler<Key>): this {
    this.scriptOf(route).handler = handler;
    return this;
  }

  /** Answers with an error of the contract's, under its status: 403, 409, 429 and the rest. */
  refuse(route: RouteKey, code: ErrorCode, details?: ErrorDetails): this {
    return this.handle(route, () => {
      throw this.refusal(code, details);
    });
  }

  /** Holds a route's answers back. Past 15 seconds the app gives up on them. */
  delay(route: RouteKey, delayMs: number): this {
    this.scriptOf(route).delayMs = delayMs;
    return this;
  }

  refusal(code: ErrorCode, details: ErrorDetails = {}): ApiError {
    const message = wordError(code, this.language, details);
    return new ApiError({ ...details, status: statusOfError(code), code, message });
  }

  /** What was sent to a route, oldest first. */
  requests<Key extends RouteKey>(route: Key): RequestOf<Key>[] {
    return this.scriptOf(route).calls.map((call) => call.request);
  }

  idempotencyKeys(route: RouteKey): (string | undefined)[] {
    return this.scriptOf(route).calls.map((call) => call.options?.idempotencyKey);
  }

  async call<Key extends RouteKey>(
    route: Key,
    request: RequestOf<Key>,
    options?: CallOptions,
  ): Promise<ReplyOf<Key>> {
    const { handler, delayMs, calls } = this.scriptOf(route);
    calls.push({ request, options });
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    // Like the server, it does nothing for a caller who has given up.
    if (!this.isReachable || options?.signal?.aborted)
      throw new ApiError(localFailure('network', this.language));
    if (!handler)
      throw new ApiError({ status: 404, code: 'not_found', message: `The fake has no ${route}` });
    const reply = await handler(request);
    if (reply instanceof Uint8Array) return reply;
    // A copy, as over the wire: the store freezes what it is given.
    return JSON.parse(JSON.stringify(reply));
  }

  private scriptOf<Key extends RouteKey>(route: Key): Script<Key> {
    const scripts: { [Name in Key]?: Script<Name> } = this.scripts;
    return (scripts[route] ??= { delayMs: 0, calls: [] });
  }
}
