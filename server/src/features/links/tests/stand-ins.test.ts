import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { newCustomer } from '../../../../testing/links';
import { orgsOf } from '../../../providers/mydata/portal/directory';
import { MyDataError } from '../../../providers/mydata/faults';
import { issueTokens } from '../../../providers/mydata/consent/tokens';

// Two faults that the sandbox cannot be told to commit.
vi.mock('../../../providers/mydata/portal/directory', { spy: true });
vi.mock('../../../providers/mydata/consent/tokens', { spy: true });

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterEach(() => vi.resetAllMocks());
afterAll(() => harness.close());

async function linked() {
  const customer = await newCustomer(harness, { accounts: [{ opening: 100 }] });
  await customer.linkByPage();
  await harness.runJobs();
  return customer;
}

it("syncs at the bank's known address when the portal refuses a new process", async () => {
  const customer = await linked();
  await customer.bank('POST /entries', { entries: [{ amount: 11 }] });
  vi.mocked(orgsOf).mockRejectedValue(new MyDataError('unavailable', 'timeout'));
  expect(await customer.sync()).toMatchObject({ status: 'active', accounts: [{ balance: 111 }] });
});

it("refuses a token that is already another member's, and leaves it working", async () => {
  const owner = await linked();
  const tokens = await vi.mocked(issueTokens).mock.results[0]?.value;
  const other = await newCustomer(harness, { accounts: [{}] });
  vi.mocked(issueTokens).mockResolvedValueOnce(tokens);
  await expect(other.linkByPage()).rejects.toMatchObject({ code: 'provider_unavailable' });
  await harness.runJobs();
  expect((await other.member.call('GET /links')).items).toEqual([]);
  expect((await owner.sync()).status).toBe('active');
});
