import type { Holding } from '@csf/contract/ledger/holdings';
import { sumOf } from '@csf/contract/sums';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, loadMember } from '../../../platform/members/member';
import { loadLedger } from '../books';
import { ALL_TIME } from '../days/merged';
import { storedMonths } from '../days/repository';
import { readMonth } from './digests';

/** With fewer, the first reader builds the digests before anyone notices. */
const MANY_ROWS = 10_000;
/** Lets the screens that follow a sync or an import go first. */
const WAIT_SECONDS = 1;
const RECHECK_SECONDS = 15;

function isArriving(holdings: readonly Holding[]): boolean {
  return holdings.some(({ history }) => ['waiting', 'fetching'].includes(history.status));
}

export const prepareMonthsJob = defineJob<{ memberId: string }>({
  name: 'ledger.prepare-months',
  lane: 'bulk',
  async run(context, { memberId }) {
    const { db } = context;
    const member = await loadMember(context, db, memberId);
    if (!member) return;
    const ledger = await loadLedger(db, member);
    // Rows that are still to come would undo the work.
    if (isArriving(ledger.holdings)) return { againInSeconds: RECHECK_SECONDS };
    // A search starts from the newest month, so that between them the two build each only once.
    for (const month of (await storedMonths(db, memberId, ALL_TIME)).reverse())
      await readMonth(db, member, ledger, 'figures', month);
    return undefined;
  },
});

/** Has a long history's digests built once it is whole, so that no search waits for them. */
export async function prepareMonthsSoon(
  { jobs }: Context,
  tx: Db,
  member: Account,
  holdings: readonly Holding[],
): Promise<void> {
  const rows = sumOf(holdings, ({ history }) => history.transactionCount);
  if (rows < MANY_ROWS || isArriving(holdings)) return;
  await jobs.enqueue(tx, prepareMonthsJob, { memberId: member.id }, { delaySeconds: WAIT_SECONDS });
}
