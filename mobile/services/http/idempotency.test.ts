import { FakeClient } from '@/testing/fake-client';
import { withIdempotencyKeys } from './idempotency';

test('a deletion whose reply was lost is retried under its key, and the next has a new one', async () => {
  const fake = new FakeClient().reply('DELETE /loans/:id', { ok: true });
  const client = withIdempotencyKeys(fake);
  for (const isReachable of [false, true, true]) {
    fake.isReachable = isReachable;
    await client.call('DELETE /loans/:id', { params: { id: 'loan-1' } }).catch(() => undefined);
  }
  const [lost, retry, next] = fake.idempotencyKeys('DELETE /loans/:id');
  expect(retry).toBe(lost);
  expect(next).not.toBe(lost);
});
