import type { Language } from '@csf/contract/language';
import type { RouteSpec } from '@csf/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { AppError } from '../errors';
import { requireAccess } from '../members/access';
import type { Bearer } from '../members/bearer';
import { type Account, lockAccount } from '../members/member';
import { readReply, type ReplySummary, type Serialised } from '../reply-summary';
import { loadSummaries, type Summaries } from '../summaries';
import type { PublicCall, SignedInCall } from './call';
import {
  earlierReply,
  forgetExpiredReplies,
  forgetReplies,
  type Idempotency,
  idempotencyOf,
  idOf,
  keepReply,
  PERISHABLE_MS,
} from './idempotency';
import { bearerTokenOf, languageOf } from './request-headers';
import { digestOfUpload } from './upload';

export class RequestCall implements PublicCall {
  readonly context: Context;
  #signal: AbortSignal | undefined;

  constructor(
    context: Context,
    protected readonly request: FastifyRequest,
    private readonly reply: FastifyReply,
    callerId = request.ip,
  ) {
    this.context = { ...context, caller: { kind: 'request', id: callerId } };
  }

  get language(): Language {
    return languageOf(this.request);
  }

  get idempotencyKey(): string | undefined {
    const isKeyed = this.request.method === 'POST' || this.deletedId !== undefined;
    const key = isKeyed && this.request.headers['idempotency-key'];
    return key ? String(key) : undefined;
  }

  protected get deletedId(): string | undefined {
    return this.request.method === 'DELETE' ? idOf(this.request.params) : undefined;
  }

  get userAgent(): string | undefined {
    return this.request.headers['user-agent'];
  }

  get callerAddress(): string {
    return this.request.ip;
  }

  get bearerToken(): string | undefined {
    return bearerTokenOf(this.request);
  }

  // Made on first use, since most requests call no provider and need no timer.
  get signal(): AbortSignal {
    this.#signal ??= AbortSignal.timeout(Math.max(0, Math.floor(this.#remainingMs)));
    return this.#signal;
  }

  get #remainingMs(): number {
    const { REQUEST_DEADLINE_MS, UPLOAD_DEADLINE_MS } = this.context.settings;
    const isUpload = digestOfUpload(this.request) !== undefined;
    return (isUpload ? UPLOAD_DEADLINE_MS : REQUEST_DEADLINE_MS) - this.reply.elapsedTime;
  }

  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    return this.context.db.transaction(async (tx) => {
      const result = await work(tx);
      // The app's 15 seconds can end first, as they include a token refresh and the network.
      const hasCallerLeft = this.reply.raw.destroyed || this.reply.sent;
      if (this.#remainingMs <= 0 || hasCallerLeft) throw new AppError('timeout');
      return result;
    });
  }
}

export class BearerCall extends RequestCall implements SignedInCall<unknown> {
  readonly member: Account;
  readonly sessionId: string;
  readonly #idempotency: Idempotency | undefined;
  #summaries: Summaries | undefined;

  constructor(
    context: Context,
    request: FastifyRequest,
    reply: FastifyReply,
    private readonly bearer: Bearer,
    private readonly spec: RouteSpec,
  ) {
    super(context, request, reply, bearer.account.id);
    this.member = bearer.account;
    this.sessionId = bearer.sessionId;
    this.#summaries = bearer.summaries;
    const key = this.idempotencyKey;
    this.#idempotency = key
      ? idempotencyOf(this.member, key, [request.url, digestOfUpload(request) ?? request.body])
      : undefined;
  }

  async summaries(): Promise<Summaries> {
    this.#summaries ??= await loadSummaries(this.context, this.context.db, this.member);
    return this.#summaries;
  }

  summarised<Given, Whole>(summary: ReplySummary<Given, Whole>): Promise<Serialised<Whole>> {
    return readReply(this.context, this.member, summary, this.bearer.reply);
  }

  /** The reply that this request's `Idempotency-Key` has already had, if any. */
  async replay(db: Db): Promise<unknown> {
    if (!this.#idempotency) return undefined;
    if (this.spec.perishable) await forgetExpiredReplies(db, this.member, this.context.clock.now());
    return earlierReply(db, this.#idempotency);
  }

  commit(work: (tx: Db, member: Account) => Promise<unknown>): Promise<unknown> {
    return this.transaction(async (tx) => {
      const member = await lockAccount(this.context, tx, this.member.id);
      if (!member) throw new AppError('unauthenticated');
      requireAccess(member, this.spec);
      const earlier = await this.replay(tx);
      if (earlier) return earlier;

      const reply = await work(tx, member);
      if (this.deletedId) await forgetReplies(tx, member, this.deletedId);
      if (this.#idempotency) {
        const asSent = this.spec.reply.parse(reply);
        const keptMs = this.spec.perishable ? PERISHABLE_MS : undefined;
        await keepReply(tx, this.#idempotency, asSent, this.context.clock.now(), keptMs);
      }
      return reply;
    });
  }
}
