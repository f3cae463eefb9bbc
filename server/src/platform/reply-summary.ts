import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addDays, seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import type { z } from 'zod';
import type { Context, Resource } from './context';
import type { Account } from './members/member';
import { providerSettings } from './provider-settings';
import { loadSummaries, REPLY_PART, saveSummary, type Summaries } from './summaries';
import { summaries } from './tables';

const NEWLINE = 0x0a;
const INSTANT = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/**
 * Home's whole reply, kept among the member's summaries. No writer has to remember it: it is
 * sealed with a digest of all that it was made from, and is sent only while that digest matches.
 */
export interface ReplySummary<Given, Reply> {
  schema: z.ZodType<Reply>;
  /** What it needs besides summaries and settings. This runs on every request. */
  given(context: Context, member: Account): Promise<Given>;
  /**
   * It cannot await, so it reads no table. It may compare the time with the Seoul day, or with an
   * instant that a summary names: the reply holds until the next of those.
   */
  build(context: Context, given: Given, summaries: Summaries): Reply;
}

/** What arrives with the session: the sealed reply, and the stamp of the summaries as they are now. */
export interface PreloadedReply {
  stamp: string;
  sealed: Uint8Array;
}

interface Terms {
  basis: string;
  from: number;
  until: number;
}

/** Sealed as two lines, so that the reply's bytes go out without being decoded. */
interface Kept {
  terms: Terms;
  json: Buffer;
}

/** A reply that has passed its schema and is already JSON. */
export class Serialised<Reply> {
  declare readonly reply?: Reply;

  constructor(readonly json: Buffer) {}
}

/** This process's code and settings. */
const setup: Resource<string> = {
  open(context) {
    const groups = [providerSettings, ...context.features.flatMap(({ settings = [] }) => settings)];
    const code = hash('sha256', readFileSync(import.meta.filename));
    const settings = [context.settings, ...groups.map((group) => context.read(group))];
    return hash('sha256', JSON.stringify([code, settings]));
  },
};

function basisOf(context: Context, given: unknown, stamp: string): string {
  return hash('sha256', `${context.use(setup)}${stamp}${JSON.stringify(given)}`, 'base64');
}

function nextTurn(now: Date, contents: unknown): number {
  const midnight = seoulInstant(addDays(seoulDay(now), 1)).getTime();
  const named = JSON.stringify(contents).match(INSTANT)?.map(Date.parse) ?? [];
  return Math.min(midnight, ...named.filter((instant) => instant >= now.getTime()));
}

function openKept({ log }: Context, member: Account, sealed: Uint8Array): Kept | undefined {
  try {
    const plain = member.vault.openBytes(sealed, summaries, REPLY_PART);
    const end = plain.indexOf(NEWLINE);
    return { terms: JSON.parse(plain.toString('latin1', 0, end)), json: plain.subarray(end + 1) };
  } catch (error) {
    log.warn({ memberId: member.id, part: REPLY_PART, error }, 'rebuilding an unreadable summary');
    return undefined;
  }
}

/** It takes no lock: a write that races it changes the stamp, so what it keeps is then never sent. */
async function rebuild<Given, Reply>(
  context: Context,
  member: Account,
  summary: ReplySummary<Given, Reply>,
  given: Given,
): Promise<Buffer> {
  const now = context.clock.now();
  const parts = await loadSummaries(context, context.db, member);
  const json = JSON.stringify(summary.schema.parse(summary.build(context, given, parts)));
  const terms: Terms = {
    basis: basisOf(context, given, parts.stamp()),
    from: now.getTime(),
    until: nextTurn(now, [given, parts.contents()]),
  };
  const plain = Buffer.from(`${JSON.stringify(terms)}\n${json}`);
  const sealed = member.vault.sealBytes(plain, summaries, REPLY_PART);
  const row = { part: REPLY_PART, version: 1, settings: '', sealed };
  await saveSummary(context.db, member, row).catch((error: unknown) =>
    context.log.warn({ memberId: member.id, error }, 'reply not kept'),
  );
  return Buffer.from(json);
}

function areMet({ from, until, basis }: Terms, now: Date, basisNow: string): boolean {
  return from <= now.getTime() && now.getTime() < until && basis === basisNow;
}

export async function readReply<Given, Reply>(
  context: Context,
  member: Account,
  summary: ReplySummary<Given, Reply>,
  preloaded: PreloadedReply | undefined,
): Promise<Serialised<Reply>> {
  const given = await summary.given(context, member);
  const kept = preloaded && openKept(context, member, preloaded.sealed);
  if (kept && areMet(kept.terms, context.clock.now(), basisOf(context, given, preloaded.stamp)))
    return new Serialised(kept.json);
  return new Serialised(await rebuild(context, member, summary, given));
}
