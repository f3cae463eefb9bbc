import type { BureauName } from '@csf/contract/credit/schemas';
import type { RaiseItem } from '@csf/contract/raise/items';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { addDays, seoulInstant } from '@csf/contract/time/seoul';
import { approve } from '../approvals/approve';
import type { TestMember, TestSystem } from '../client';
import type { Harness } from '../harness';

export const PAYMENT_ITEMS: RaiseItem[] = ['health_insurance', 'pension', 'telecom'];

/** Records of 36 months each, worth 5, 6 and 4 points, and 2 for income. The score holds still. */
export const STEADY_WORKER = {
  birthDate: '1990-01-01',
  life: { job: 'employee', monthsInJob: 60, creditMonths: 80, score: 760, frozen: true },
  traits: { records: { telecom: { months: 60 } } },
};

const DECISION_MS = 3000;

export interface BureauSubmission {
  id: string;
  kind: RaiseItem;
  deliveries: number;
  decision: { result: string; points: number; decided_at: string };
}

export function approveItems(
  system: TestSystem,
  member: TestMember,
  items: RaiseItem[],
  purpose: 'raise' | 'renewal' = 'raise',
): Promise<string> {
  return approve(system, member, { purpose, items });
}

export async function startRaise(
  system: TestSystem,
  member: TestMember,
  items = PAYMENT_ITEMS,
): Promise<RaiseRequest> {
  const approvalId = await approveItems(system, member, items);
  return member.call('POST /raise', { body: { items, approvalId } });
}

export function follow(member: TestMember, { id }: { id: string }): Promise<RaiseRequest> {
  return member.call('GET /raise/:id', { params: { id } });
}

/** Hands every waiting record to the bureau, lets it decide, and runs what follows. */
export async function letBureauDecide(harness: Harness): Promise<void> {
  await harness.stepJobs();
  harness.advance(DECISION_MS);
  await harness.runJobs(4);
}

export async function raise(
  harness: Harness,
  member: TestMember,
  items = PAYMENT_ITEMS,
): Promise<RaiseRequest> {
  const request = await startRaise(harness, member, items);
  await letBureauDecide(harness);
  return follow(member, request);
}

/** Moves the clock to noon in Seoul, some days after a day, and runs the sweeps. */
export async function moveTo(harness: Harness, day: string, daysAfter = 0): Promise<void> {
  const noon = seoulInstant(addDays(day, daysAfter), '12:00:00');
  harness.advance(noon.getTime() - harness.context.clock.now().getTime());
  await harness.runSweeps();
}

export async function receivedByBureau(
  system: TestSystem,
  member: TestMember,
  bureau?: BureauName,
): Promise<BureauSubmission[]> {
  const { items } = await system.control<{ items: BureauSubmission[] }>(
    `GET /people/${member.person.phone}/submissions${bureau ? `?bureau=${bureau}` : ''}`,
  );
  return items;
}
