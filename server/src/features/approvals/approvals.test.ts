import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { readSignedConsent } from '@csf/sandbox/approvals/records-consent';
import { verifySignedConsent } from '@csf/sandbox/approvals/verify';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { approve, approveByFile } from '../../../testing/approvals/approve';
import { type Harness, startHarness } from '../../../testing/harness';
import { loadMember, withMember } from '../../platform/members/member';
import { readLinkApproval, spendLinkApproval, spendRecordsApproval } from './service';
import { signedConsents } from './tables';

const RAISE = { purpose: 'raise', items: ['pension', 'health_insurance'] };
const LINK = { purpose: 'link', institutionIds: ['kakaobank', 'shinhan-card'] };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { PENDING_APPROVALS_PER_MEMBER: '2' } });
});
afterAll(() => harness.close());

const ask = (member, body = RAISE) => member.call('POST /approvals', { body });
const show = (member, id) => member.call('GET /approvals/:id', { params: { id } });
const answer = (member, verb) => harness.control(`POST /${verb}`, { phone: member.person.phone });
const accountOf = (member) => loadMember(harness.context, harness.context.db, member.id);
const locked = (member, work) => withMember(harness.context, member.id, work);
const spendRecords = (member, approvalId, use = RAISE) =>
  locked(member, (tx, account) =>
    spendRecordsApproval(harness.context, tx, account, { approvalId, ...use }),
  );
const spendLink = (member, id, institutionId) =>
  locked(member, (tx, account) =>
    spendLinkApproval(harness.context, tx, account, id, institutionId),
  );
const readLink = async (member, id, institutionId) =>
  readLinkApproval(harness.context, await accountOf(member), id, institutionId);

describe('in the certificate app', () => {
  test('an approval is pending for five minutes, and approved once the member answers', async () => {
    const member = await harness.newMember();
    const { id, status, secondsLeft } = await ask(member);
    expect([status, Math.ceil(secondsLeft / 60)]).toEqual(['pending', 5]);
    await expect(spendRecords(member, id)).rejects.toThrow('approval_pending');
    await answer(member, 'approve');
    expect((await show(member, id)).status).toBe('approved');
  });

  test('declined and expired are states of their own, and neither can be spent', async () => {
    const member = await harness.newMember();
    const declined = await ask(member);
    await answer(member, 'decline');
    const ignored = await ask(member);
    harness.advance(5 * MINUTE_MS);
    expect((await show(member, declined.id)).status).toBe('declined');
    expect(await show(member, ignored.id)).toMatchObject({ status: 'expired', secondsLeft: 0 });
    await expect(spendRecords(member, declined.id)).rejects.toThrow('approval_declined');
    await expect(spendRecords(member, ignored.id)).rejects.toThrow('approval_expired');
  });

  test('an answer given in time counts when the member comes back late, up to half an hour', async () => {
    const member = await harness.newMember();
    const { id } = await ask(member);
    await answer(member, 'approve');
    harness.advance(8 * MINUTE_MS);
    expect((await show(member, id)).status).toBe('approved');
    harness.advance(22 * MINUTE_MS);
    await expect(spendRecords(member, id)).rejects.toThrow('approval_expired');
  });

  test('cancelling takes the request off the phone', async () => {
    const member = await harness.newMember();
    const { id } = await ask(member);
    expect((await member.call('DELETE /approvals/:id', { params: { id } })).status).toBe(
      'declined',
    );
    await expect(answer(member, 'approve')).rejects.toThrow('nothing_pending');
  });

  test('with the authority down, the member is told to retry and no place is used up', async () => {
    const member = await harness.newMember();
    await harness.control('PUT /faults/identity', { mode: 'down' });
    const refused = await member.send('POST /approvals', { body: RAISE });
    await harness.control('PUT /faults/identity', { mode: 'ok' });
    expect([refused.status, refused.body.code]).toEqual([502, 'provider_unavailable']);
    await ask(member);
    await ask(member);
    await expect(ask(member)).rejects.toMatchObject({ status: 429, code: 'approval_limit' });
  });

  test('linking needs the MyData consent and a known institution', async () => {
    const member = await harness.newMember({ consents: { mydata: false } });
    await expect(ask(member, LINK)).rejects.toMatchObject({ code: 'consent_required' });
    const nowhere = { purpose: 'link', institutionIds: ['nowhere'] };
    await expect(ask(await harness.newMember(), nowhere)).rejects.toMatchObject({
      code: 'institution_unknown',
    });
  });
});

describe.each([
  ['app', approve],
  ['file', approveByFile],
])('spending an approval by %s', (method, approveThat) => {
  test('the record holders can read what was signed, and the consent is kept', async () => {
    const member = await harness.newMember();
    const { evidence } = await spendRecords(member, await approveThat(harness, member, RAISE));
    const account = await accountOf(member);
    expect(readSignedConsent(harness.sandbox.world, evidence)).toMatchObject({
      ci: account.identity.ci,
      purpose: 'raise',
      items: ['health_insurance', 'pension'],
    });

    harness.advance(2 * DAY_MS);
    await harness.runSweeps();
    const [row] = await harness.context.db
      .select()
      .from(signedConsents)
      .where(eq(signedConsents.memberId, member.id));
    const kept = account.vault.open(row.sealed, signedConsents, row.id);
    expect([kept.method, JSON.parse(kept.document).disclosures[1].from]).toEqual([
      method,
      '국민연금공단',
    ]);
    expect(
      (await member.send('GET /approvals/:id', { params: { id: row.approvalId } })).status,
    ).toBe(404);
  });

  test('it works once, for its member, purpose and items only', async () => {
    const [member, other] = [await harness.newMember(), await harness.newMember()];
    const id = await approveThat(harness, member, RAISE);
    await expect(spendRecords(other, id)).rejects.toThrow('not_found');
    await expect(spendRecords(member, id, { purpose: 'renewal' })).rejects.toThrow(
      'approval_mismatch',
    );
    await expect(spendRecords(member, id, { ...RAISE, items: ['pension'] })).rejects.toThrow(
      'approval_mismatch',
    );
    await expect(spendLink(member, id, 'kakaobank')).rejects.toThrow('approval_mismatch');
    const tries = await Promise.allSettled(
      Array.from({ length: 5 }, () => spendRecords(member, id)),
    );
    expect(tries.map((each) => each.reason?.code ?? 'spent now').sort()).toEqual([
      ...Array(4).fill('approval_spent'),
      'spent now',
    ]);
  });

  test("a link's is spent once for each institution, its card business included", async () => {
    const member = await harness.newMember();
    const id = await approveThat(harness, member, LINK);
    const { consents, consentNonce } = await readLink(member, id, 'kakaobank');
    expect(consents.map(({ business }) => business)).toEqual(['bank', 'card']);
    for (const { signature, document } of consents) {
      const content = consentNonce
        ? JSON.stringify({ consent: JSON.parse(document), consentNonce })
        : document;
      const signed = verifySignedConsent(harness.sandbox.world, signature, content);
      expect(signed?.person.phone).toBe(member.person.phone);
    }
    await spendLink(member, id, 'kakaobank');
    await expect(readLink(member, id, 'kakaobank')).rejects.toThrow('approval_spent');
    await expect(readLink(member, id, 'k-bank')).rejects.toThrow('approval_mismatch');
    expect((await readLink(member, id, 'shinhan-card')).consents).toHaveLength(1);
  });
});

test('a transaction that fails leaves the approval unspent', async () => {
  const member = await harness.newMember();
  const approvalId = await approve(harness, member, RAISE);
  const failing = locked(member, async (tx, account) => {
    await spendRecordsApproval(harness.context, tx, account, { approvalId, ...RAISE });
    throw new Error('later step');
  });
  await expect(failing).rejects.toThrow('later step');
  expect((await spendRecords(member, approvalId)).disclosures.map(({ item }) => item)).toEqual([
    'health_insurance',
    'pension',
  ]);
});

test('a standing approval lasts a year', async () => {
  const member = await harness.newMember();
  const id = await approve(harness, member, { purpose: 'renewal', items: ['telecom'] });
  const { at, validUntil, disclosures } = await spendRecords(member, id, { purpose: 'renewal' });
  expect(Date.parse(validUntil) - Date.parse(at)).toBe(365 * DAY_MS);
  expect(disclosures).toMatchObject([{ item: 'telecom' }]);
});

test('withdrawing a consent ends the approvals given under it', async () => {
  const member = await harness.newMember();
  const id = await approve(harness, member, LINK);
  await member.call('PUT /consents', { body: { mydata: false } });
  await expect(readLink(member, id, 'kakaobank')).rejects.toThrow('approval_declined');
});
