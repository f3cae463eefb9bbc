import type { InstalmentPlan } from '@csf/contract/ledger/bills';
import { shiftMonth } from '@csf/contract/time/seoul';
import * as replies from './bill-replies';
import { cashAdvanceList, revolvingList } from './card-debt-replies';
import { hasFault } from '../faults';
import { pagesOf } from '../wire/paging';
import { toWireDay } from '../wire/scalars';
import type { DataCall, Session } from '../wire/session';
import { readStamped } from '../wire/stamped';
import type { IssuedBill, Listing, NextPayments, Stamped } from '../types';

/** With this month, the widest span that a scheduled call may ask for. */
const MONTHS_BACK = 2;

/** What an issuer says is owed next. A part that it does not offer is left out. */
export interface Dues {
  /** False when the consent leaves bills out. */
  isConsented: boolean;
  bills: IssuedBill[];
  /** From the lines of the latest month's bills. */
  instalments: InstalmentPlan[];
  payments?: Stamped<NextPayments> | undefined;
  revolving?: Stamped<Listing[]> | undefined;
  cashAdvances?: Stamped<Listing[]> | undefined;
  /** The last attempt failed, so all of it may have changed since. */
  isBehind?: boolean;
}

function get(path: string, fields?: DataCall['fields']): DataCall {
  return { method: 'GET', path, fields };
}

async function ifOffered<Value>(reading: Promise<Value>): Promise<Value | undefined> {
  try {
    return await reading;
  } catch (error) {
    if (hasFault(error, 'not_consented', 'api_missing', 'asset_closed')) return undefined;
    throw error;
  }
}

async function readIssued(session: Session, month: string): Promise<IssuedBill[]> {
  const fields = {
    from_month: toWireDay(shiftMonth(month, -MONTHS_BACK)),
    to_month: toWireDay(month),
  };
  const bills: IssuedBill[] = [];
  for await (const page of pagesOf(session, get('bills', fields), replies.billList)) {
    bills.push(...page.value);
  }
  return bills;
}

function latestOf(bills: readonly IssuedBill[]): IssuedBill[] {
  return bills.filter(({ month }) => bills.every((other) => other.month <= month));
}

async function readInstalments(session: Session, bills: IssuedBill[]): Promise<InstalmentPlan[]> {
  const plans: InstalmentPlan[] = [];
  for (const { month, tranche } of bills) {
    const call = get('bills/detail', { charge_month: toWireDay(month), seqno: tranche });
    for await (const page of pagesOf(session, call, replies.billLines)) {
      plans.push(...page.value.flatMap(replies.asInstalmentPlan));
    }
  }
  return plans;
}

async function readBills(
  session: Session,
  month: string,
  previous: Dues | undefined,
): Promise<Pick<Dues, 'isConsented' | 'bills' | 'instalments'>> {
  const { bills: known = [], instalments = [] } = previous ?? {};
  try {
    const bills = await readIssued(session, month);
    const latest = latestOf(bills);
    const isKnown = JSON.stringify(latest) === JSON.stringify(latestOf(known));
    const plans = isKnown ? instalments : await ifOffered(readInstalments(session, latest));
    return { isConsented: true, bills, instalments: plans ?? [] };
  } catch (error) {
    if (hasFault(error, 'already_read')) return { isConsented: true, bills: known, instalments };
    if (!hasFault(error, 'not_consented', 'api_missing', 'asset_closed')) throw error;
    return { isConsented: error.fault !== 'not_consented', bills: [], instalments: [] };
  }
}

export async function readDues(
  session: Session,
  today: string,
  previous: Dues | undefined,
): Promise<Dues> {
  const billed = await readBills(session, today.slice(0, 7), previous);
  const cashAdvances = await ifOffered(
    readStamped(session, get('loans/short-term'), cashAdvanceList, previous?.cashAdvances),
  );
  if (!billed.isConsented) return { ...billed, cashAdvances };
  const payments = await ifOffered(
    readStamped(session, get('payments'), replies.nextPayments, previous?.payments),
  );
  const revolving = payments?.value.isRevolving
    ? await ifOffered(
        readStamped(session, get('payments/revolving'), revolvingList, previous?.revolving),
      )
    : undefined;
  return { ...billed, cashAdvances, payments, revolving };
}
