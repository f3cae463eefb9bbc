import { sumOf } from '@csf/contract/sums';
import { z } from 'zod';
import { decide } from '../bureau-raising/decide';
import type { BureauName } from '../bureau/factors';
import { assess, MAX_SCORE } from '../bureau/score';
import { randomFrom } from '../core/random';
import { today, type World } from '../core/world';
import { type DatedDeed, deed, findFiled, lifeAfter } from '../life/deeds';
import type { Person } from '../people/person';
import { type RecordContents, recordKind } from '../records/document';
import { findRecord } from '../records/find';

const RECORD_MONTHS = 36;

export const change = z.union([
  deed,
  z.object({ kind: z.literal('send_records'), records: z.array(recordKind).max(4) }),
]);
type Change = z.output<typeof change>;

export function deedsIn(changes: Change[], day: string): DatedDeed[] {
  return changes.flatMap((each) => (each.kind === 'send_records' ? [] : { ...each, day }));
}

export function recordsIn(changes: Change[], person: Person, day: string): RecordContents[] {
  return changes
    .flatMap((each) => (each.kind === 'send_records' ? each.records : []))
    .map((kind) => findRecord(person, kind, day, RECORD_MONTHS))
    .flatMap((finding) => ('record' in finding ? finding.record : []));
}

/** A range around the simulated gain, off centre so that the gain cannot be read from it. */
function blurred(gain: number, score: number, seed: string): { low: number; high: number } {
  if (gain === 0) return { low: 0, high: 0 };
  const size = Math.abs(gain);
  const reach = Math.round(Math.max(3, Math.min(9, size / 2), size / 5));
  const middle = gain + Math.round((reach * randomFrom(seed, 'what-if', gain).int(-30, 30)) / 100);
  const [least, most] = gain > 0 ? [0, MAX_SCORE - score] : [1 - score, 0];
  return { low: Math.max(least, middle - reach), high: Math.min(most, middle + reach) };
}

/** Null for someone with no score, or a loan that their file lacks. */
export function estimate(
  world: World,
  person: Person,
  bureau: BureauName,
  changes: Change[],
): { low: number; high: number } | null {
  const day = today(world);
  const before = assess(world, person, bureau).score;
  const isOnFile = changes.every(
    (each) => !('loan' in each) || findFiled(person.life, each.loan, day),
  );
  if (before === null || !isOnFile) return null;
  const changed = { ...person, life: lifeAfter(person.life, deedsIn(changes, day)) };
  const bonus = sumOf(
    recordsIn(changes, changed, day),
    (record) => decide(world, changed, record, bureau).points,
  );
  const after = Math.min(MAX_SCORE, (assess(world, changed, bureau).score ?? before) + bonus);
  return blurred(after - before, before, person.seed);
}
