import { afterAll, beforeAll, expect, it } from 'vitest';
import { type KillableServer, startKillableServer } from '../../../../testing/killable';
import { newCustomer } from '../../../../testing/links';
import { booksOfBank, booksOfMember } from '../../../../testing/links-ledger';

let server: KillableServer;
beforeAll(async () => {
  server = await startKillableServer({
    settings: {
      HISTORY_BATCH_ROWS: '1',
      MEMBER_REQUESTS_PER_MINUTE: '100000',
      // A call that hangs goes on hanging until the kill.
      MYDATA_CALL_TIMEOUT_MS: '120000',
    },
  });
});
afterAll(() => server.close());

it('resumes a history from its cursor after the process is killed, twice', async () => {
  const customer = await newCustomer(server, { accounts: [{ bulk: 1_200 }] });
  const progress = async () => (await customer.detail()).accounts[0]?.history;
  const historyCalls = async () =>
    (await customer.calls()).filter(({ path }) => path.endsWith('transactions'));
  await customer.bank('PUT /page-size', { size: 100 });
  const hangAfterFourPages = { reply: 'hang', path: 'transactions', after: 4, times: 1 };
  await customer.misbehave(hangAfterFourPages, hangAfterFourPages);
  await customer.link();

  for (const callsSoFar of [5, 10]) {
    await expect.poll(historyCalls).toHaveLength(callsSoFar);
    expect((await progress())?.status).toBe('fetching');
    await server.crash();
  }

  await expect
    .poll(progress)
    .toEqual({ status: 'complete', percent: 100, transactionCount: 1_200 });
  expect(await booksOfMember(customer)).toEqual(booksOfBank(await customer.ledger(), '2000-01-01'));
  const queryEnds = (await historyCalls())
    .filter(({ nextPage }) => !nextPage)
    .map(({ to }) => Number(to));
  expect(queryEnds.slice(0, 3)).toEqual([...new Set(queryEnds.slice(0, 3))].sort().reverse());
}, 400_000);
