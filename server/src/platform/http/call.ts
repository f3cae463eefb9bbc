import type { Language } from '@csf/contract/language';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Account, Member } from '../members/member';
import type { ReplySummary, Serialised } from '../reply-summary';
import type { Summaries } from '../summaries';

export interface PublicCall {
  context: Context;
  language: Language;
  /** The caller's network address, as the trusted proxies report it. */
  callerAddress: string;
  userAgent: string | undefined;
  /** The `Idempotency-Key` of a POST, or of a DELETE by id. `commit` honours it by itself. */
  idempotencyKey: string | undefined;
  bearerToken: string | undefined;
  /** Aborts at the request's deadline. Pass it to every provider. */
  readonly signal: AbortSignal;
  /** A transaction that rolls back if, by its end, the deadline has passed or the caller has left. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

export interface SignedInCall<Reply = never, Who extends Account = Account> extends PublicCall {
  member: Who;
  sessionId: string;
  summaries(): Promise<Summaries>;
  summarised<Given, Whole>(summary: ReplySummary<Given, Whole>): Promise<Serialised<Whole>>;
  /**
   * The request's one write, whose result is the reply. It locks the member, checks their access
   * again, keeps the deadline and honours `Idempotency-Key`. Call no provider inside it.
   */
  commit(work: (tx: Db, member: Who) => Promise<Reply>): Promise<Reply>;
}

export type MemberCall<Reply = never> = SignedInCall<Reply, Member>;

/** A call as a service that only reads sees it. */
export type ReadCall = Omit<MemberCall, 'commit'>;
