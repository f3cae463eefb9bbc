import type { ImportOutcome, ImportReply, ImportRequest } from '@csf/contract/imports/schemas';
import { TransactionRollbackError } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import type { Member } from '../../platform/members/member';
import { withStaging } from '../ledger/service';
import { latestRowsOf } from './outcome';
import { readFiles } from './read-files';
import { countImports, removeImport } from './repository';
import { importSettings } from './settings';
import { forgetFile, type ReadyFile, storeFile } from './store-file';

async function requireRoom(context: Context, db: Db, member: Member, files: number): Promise<void> {
  const limit = context.read(importSettings).IMPORTS_LIMIT;
  if ((await countImports(db, member)) + files > limit) {
    throw new AppError('import_limit', { limit });
  }
}

function replyOf([first, ...others]: ImportOutcome[]): ImportReply {
  return { ...found(first), others };
}

/** Stores the files and takes them back, so that a preview cannot differ from the import. */
async function preview(call: MemberCall<ImportReply>, files: ReadyFile[]): Promise<ImportReply> {
  const outcomes: ImportOutcome[] = [];
  try {
    await call.commit(async (tx, member) => {
      for (const file of files) {
        const outcome = await storeFile(call.context, tx, member, file);
        outcomes.push({ ...outcome, id: null, latestRows: latestRowsOf(file.statement) });
      }
      throw new TransactionRollbackError();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return replyOf(outcomes);
}

function store(call: MemberCall<ImportReply>, files: ReadyFile[]): Promise<ImportReply> {
  return call.commit(async (tx, member) => {
    await requireRoom(call.context, tx, member, files.length);
    const outcomes: ImportOutcome[] = [];
    for (const file of files) outcomes.push(await storeFile(call.context, tx, member, file));
    return replyOf(outcomes);
  });
}

export async function importFiles(
  call: MemberCall<ImportReply>,
  request: ImportRequest,
): Promise<ImportReply> {
  const { context } = call;
  await requireRoom(context, context.db, call.member, 1 + (request.others?.length ?? 0));
  const files = await readFiles(call, request);
  return withStaging(context, call.member, async (stage) => {
    const ready: ReadyFile[] = [];
    for (const file of files) ready.push({ ...file, staged: await stage(file.statement) });
    return request.preview ? preview(call, ready) : store(call, ready);
  });
}

export function undoImport(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    found(await removeImport(tx, member, id));
    await forgetFile(call.context, tx, member, id);
    return { ok: true };
  });
}
