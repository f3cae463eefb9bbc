import { setImmediate } from 'node:timers/promises';
import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import type { Entry } from '@csf/contract/ledger/entries';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import { offLoop } from '../../platform/threads/pool';
import type { PagedStatement, StatementTask } from './statement.thread';
import type { Statement, StatementFile } from './types';

/** By the wall clock and with the thread's start, so it leaves room for a busy machine. */
const TIME_LIMIT_MS = 30_000;

const readOffLoop = offLoop<StatementTask, PagedStatement>(
  new URL('statement.thread.ts', import.meta.url),
  TIME_LIMIT_MS,
);

/** Reads a member's file off the event loop, or refuses it with the cause. */
export async function readStatement(
  context: Pick<Context, 'use' | 'clock'>,
  { memberId, ...file }: StatementFile & { memberId: string },
  signal: AbortSignal,
): Promise<Statement> {
  if (file.bytes.length > STATEMENT_LIMITS.fileBytes) throw new AppError('file_too_large');
  const task = { file, now: context.clock.now() };
  const { statement, pages } = await readOffLoop(context, task, { sender: memberId, signal });
  const decoder = new TextDecoder();
  for (const { holding, json } of pages) {
    const entries: Entry[] = JSON.parse(decoder.decode(json));
    statement.holdings[holding]?.entries.push(...entries);
    await setImmediate();
  }
  return statement;
}
