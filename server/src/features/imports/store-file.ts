import type { ImportOutcome } from '@csf/contract/imports/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Member } from '../../platform/members/member';
import type { Statement } from '../../providers/statements/types';
import { forgetScores, recordScore } from '../credit/service';
import { forgetLoans, reportLoans } from '../debts/service';
import { addSource, removeSources, type StagedFile } from '../ledger/service';
import { contentsOf, figuresOf } from './outcome';
import { reportOverdrafts } from './overdrafts';
import type { ReadFile } from './read-files';
import { insertImport } from './repository';

export interface ReadyFile extends ReadFile {
  staged: StagedFile;
}

async function storeCredit(
  context: Context,
  tx: Db,
  member: Member,
  sourceId: string,
  { kind, asOf, score, loans }: Statement,
): Promise<void> {
  if (score)
    await recordScore(context, tx, member, { ...score, sourceId, kind, date: seoulDay(asOf) });
  if (loans.length === 0) return;
  await reportLoans(context, tx, member, {
    sourceId,
    kind,
    loans: loans.map(({ key, institutionName, ...loan }) => ({
      ...loan,
      id: member.vault.stableId('imported-loan', key),
      institutionName: institutionName ?? '',
      asOf,
    })),
    // A file's silence closes no loan.
    wholeListAt: null,
    gaps: [],
  });
}

/** Tells each keeper its part, under one id by which all of it can be taken back. */
export async function storeFile(
  context: Context,
  tx: Db,
  member: Member,
  file: ReadyFile,
): Promise<ImportOutcome> {
  const { statement, staged } = file;
  const { id } = staged;
  const placements = await addSource(context, tx, member, staged);
  await storeCredit(context, tx, member, id, statement);
  await reportOverdrafts(context, tx, member);
  const figures = figuresOf(file, placements);
  await insertImport(tx, member, id, figures, context.clock.now());
  return { id, ...figures, ...contentsOf(statement, placements), latestRows: [] };
}

export async function forgetFile(
  context: Context,
  tx: Db,
  member: Member,
  id: string,
): Promise<void> {
  await removeSources(context, tx, member, [id]);
  await reportOverdrafts(context, tx, member);
  await forgetLoans(context, tx, member, id);
  await forgetScores(context, tx, member, id);
}
