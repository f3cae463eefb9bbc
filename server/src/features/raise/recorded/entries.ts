import {
  estimatedBonusDates,
  MAX_RECORDED_RAISES,
  standingsOfRecorded,
} from '@csf/contract/raise/recorded';
import type { RecordedRaise, RecordedRaiseInput } from '@csf/contract/raise/recorded-schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError, found } from '../../../platform/errors';
import type { MemberCall, ReadCall } from '../../../platform/http/call';
import type { Account } from '../../../platform/members/member';
import { forgetScores, recordScore } from '../../credit/service';
import { removeNotices } from '../../notices/service';
import { loadFile } from '../bonuses/repository';
import type { KeptRaise, RaiseFile } from '../model';
import { keepFile } from '../summary';
import { remind } from './reminders';

function standingsIn({ clock }: Context, { recorded }: RaiseFile): RecordedRaise[] {
  return standingsOfRecorded(recorded, seoulDay(clock.now()));
}

function toKept({ clock }: Context, input: RecordedRaiseInput, before?: KeptRaise): KeptRaise {
  const today = seoulDay(clock.now());
  if (input.date > today) throw new AppError('day_future', { field: 'date' });
  if (before?.date === input.date) return { ...before, ...input };
  // That a bonus of long ago has lapsed is no news to someone who is writing it down.
  const told = estimatedBonusDates(input.date).countedUntil < today ? 'lapsed' : null;
  return { ...input, id: before?.id ?? newId(), told };
}

/** Puts `raise` in the place of the one with this id, along with its score. A notice goes with its date. */
async function replace(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
  id: string,
  raise: KeptRaise | null,
): Promise<void> {
  const isSameDay = file.recorded.some((it) => it.id === id && it.date === raise?.date);
  file.recorded = [...file.recorded.filter((it) => it.id !== id), ...(raise ? [raise] : [])];
  await forgetScores(context, tx, member, id);
  if (raise?.score) {
    const { bureau, score, date } = raise;
    await recordScore(context, tx, member, { sourceId: id, kind: 'typed', bureau, score, date });
  }
  if (!isSameDay) await removeNotices(context, tx, member, ({ targetId }) => targetId === id);
  await remind(context, tx, member, file.recorded);
  await keepFile(context, tx, member, file);
}

export async function listRecorded({
  context,
  member,
}: ReadCall): Promise<{ items: RecordedRaise[] }> {
  return { items: standingsIn(context, await loadFile(context.db, member)) };
}

/** Adds one, or with `knownId` corrects that one. */
export function saveRecorded(
  call: MemberCall<RecordedRaise>,
  input: RecordedRaiseInput,
  knownId?: string,
): Promise<RecordedRaise> {
  const { context } = call;
  return call.commit(async (tx, member) => {
    const file = await loadFile(tx, member);
    if (!knownId && file.recorded.length >= MAX_RECORDED_RAISES)
      throw new AppError('raise_records_full');
    const before = knownId ? found(file.recorded.find((it) => it.id === knownId)) : undefined;
    const raise = toKept(context, input, before);
    await replace(context, tx, member, file, raise.id, raise);
    return found(standingsIn(context, file).find((it) => it.id === raise.id));
  });
}

export function deleteRecorded(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    const file = await loadFile(tx, member);
    found(file.recorded.find((it) => it.id === id));
    await replace(call.context, tx, member, file, id, null);
    return { ok: true };
  });
}
