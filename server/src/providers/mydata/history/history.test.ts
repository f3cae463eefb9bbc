import { expect, it } from 'vitest';
import type { z } from 'zod';
import { readLedger } from './history';
import type { DataCall, Session } from '../wire/session';
import type { DepositListing } from '../types';

const account: DepositListing = {
  type: 'deposit',
  key: 'key',
  name: '통장',
  number: '1',
  consented: true,
  form: 'demand',
  foreign: false,
  overdraft: false,
};

/** Reads March from a bank whose nth page holds rows on these days. Undefined ends the pages. */
async function readMarch(daysOnPage: (page: number) => string[] | undefined) {
  const session: Session = {
    industry: 'bank',
    reason: 'user-refresh',
    async call<Value>({ fields }: DataCall, schema: z.ZodType<Value>) {
      const page = Number(fields?.next_page ?? 0);
      const rows = daysOnPage(page)?.map((day) => ({
        trans_dtime: `2027${day}`,
        trans_type: '03',
        trans_amt: '1',
        balance_amt: '1',
      }));
      return {
        value: schema.parse({ trans_list: rows }),
        nextPage: daysOnPage(page + 1) && String(page + 1),
        stamp: undefined,
      };
    },
  };
  const batches: string[] = [];
  for await (const { rows, wholeFrom } of readLedger(session, account, {
    from: '2027-03-01',
    to: '2027-03-31',
  })) {
    batches.push(`${rows.length} from ${wholeFrom}`);
  }
  return batches;
}

it('holds a day back until an older row shows that it is whole', async () => {
  const pages = [['0309', '0308'], ['0308'], ['0308', '0305']];
  expect(await readMarch((page) => pages[page])).toEqual([
    '1 from 2027-03-09',
    '3 from 2027-03-08',
    '1 from 2027-03-01',
  ]);
});

it('stops at the start of the period when the bank would go on for ever', async () => {
  expect(await readMarch((page) => (page === 0 ? ['0302'] : ['0228']))).toEqual([
    '1 from 2027-03-01',
  ]);
});

it('refuses rows that are not newest first, since a stored day would be cut short', async () => {
  const pages = [['0309', '0308'], ['0309']];
  await expect(readMarch((page) => pages[page])).rejects.toMatchObject({
    fault: 'bad_reply',
    code: 'rows_out_of_order',
  });
});

it('refuses a day that never ends', async () => {
  await expect(readMarch(() => Array(500).fill('0309'))).rejects.toMatchObject({
    fault: 'bad_reply',
    code: 'endless_day',
  });
});
