import type { CardEvent } from '@csf/contract/ledger/card-events';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import type { z } from 'zod';
import { MyDataError } from '../faults';
import { approvalPage, depositPage, loanPage, overseasPage } from './history-replies';
import { accountCall } from '../holdings/holdings';
import { pagesOf } from '../wire/paging';
import { toWireDay } from '../wire/scalars';
import type { DataCall, Session } from '../wire/session';
import type { CardListing, DepositListing, Listing, LoanListing, StreamName } from '../types';

const MAX_ROWS_A_DAY = 20_000;

export function streamsOf(listing: Listing): StreamName[] {
  if (listing.type === 'card') return ['domestic', 'overseas'];
  return listing.type === 'card_loan' ? [] : [listing.type];
}

/** Rows, newest first, of days that are now known in full. */
export interface WholeDays<Row> {
  rows: Row[];
  /** Everything from this day to the end of the period has now been given. */
  wholeFrom: string;
}

/**
 * Regroups pages into whole days. Rows come newest first, so a day is whole once an older row is
 * seen. That makes a plain date a safe place to resume from, long after `next_page` has lapsed.
 */
async function* wholeDays<Row extends { day: string }>(
  session: Session,
  call: DataCall,
  schema: z.ZodType<Row[]>,
  period: Period,
): AsyncGenerator<WholeDays<Row>> {
  const fields = {
    ...call.fields,
    from_date: toWireDay(period.from),
    to_date: toWireDay(period.to),
  };
  let openDay: Row[] = [];

  for await (const page of pagesOf(session, { ...call, fields }, schema)) {
    const rows: Row[] = [];
    for (const row of page.value) {
      const day = openDay[0]?.day ?? row.day;
      if (row.day > day) throw new MyDataError('bad_reply', 'rows_out_of_order');
      if (row.day < day) {
        rows.push(...openDay);
        openDay = [];
      }
      if (row.day < period.from) {
        yield { rows, wholeFrom: period.from };
        return;
      }
      if (openDay.push(row) > MAX_ROWS_A_DAY) throw new MyDataError('bad_reply', 'endless_day');
    }
    const oldest = rows.at(-1);
    if (oldest) yield { rows, wholeFrom: oldest.day };
  }
  yield { rows: openDay, wholeFrom: period.from };
}

export function readLedger(
  session: Session,
  listing: DepositListing | LoanListing,
  period: Period,
): AsyncGenerator<WholeDays<Entry>> {
  const call = accountCall(session, listing, listing.type, 'transactions');
  return wholeDays(session, call, listing.type === 'deposit' ? depositPage : loanPage, period);
}

export function readCardEvents(
  session: Session,
  listing: CardListing,
  stream: StreamName,
  period: Period,
): AsyncGenerator<WholeDays<CardEvent>> {
  const call: DataCall = { method: 'GET', path: `cards/${listing.key}/approval-${stream}` };
  return wholeDays(session, call, stream === 'overseas' ? overseasPage : approvalPage, period);
}
