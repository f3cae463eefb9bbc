import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { eq, getTableColumns } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { members, summaries } from '../src/platform/tables';
import { signInFully, TestClient } from '../testing/client';
import { Customer } from '../testing/links';
import { letBureauDecide, moveTo } from '../testing/raise/helpers';
import { differences } from '../testing/released/differences';
import { RELEASED, restoreReleased } from '../testing/released/restore';
import { declaredTables } from '../testing/whole/tables';

/** What a reply may say differently today, and why. */
const CHANGED = [
  // The clock runs on.
  /\.secondsLeft:/,
  // Three days late on Wednesday 10 March: the date shown now agrees with the count.
  /^expired .*\.nextDueDate: "2027-03-08" -> "2027-03-07"$/,
  // Totals count the loans that only the bureau knows: 5,000,000 and 4,000,000 won.
  /^full .*\.(loan: 9200000 -> 14200000|netWorth: 2092000 -> -2908000)$/,
  /^expired .*\.(loan: 2500000 -> 6500000|netWorth: -2162000 -> -6162000)$/,
  // Its link expired within the only month of spending, and part of a month is not averaged.
  /^expired GET \/cards\/recommend \.(status: .* -> "no_spending"|\w+\.length: \d -> 0)$/,
  // The plan no longer suggests sending records during an arrear, when the bureau refuses them.
  /^expired GET \/raise\/overview \.plan\.length: 3 -> 2$/,
  // A purchase abroad has no won amount yet.
  /^full GET \/cards(\/recommend)? \.coverage: "complete" -> "partial"$/,
  // Every institution has an English name.
  /\.institutionNameEn: null -> "[A-Za-z]/,
  // Initials are written in Latin letters, in a catalogue that was stored earlier too.
  /GET \/products .*\.institutionName: "엔에이치저축은행" -> "NH저축은행"$/,
  // A total is as old as its oldest link, and was dated by its newest.
  /^full .*(assets|totals)\.lastSyncAt: .* -> "2027-03-10T02:40:00.325Z"$/,
];

/** What a sealed value is bound to, where that is not its row's id. */
const BINDINGS = {
  'card_targets.sealed': (row) => row.cardId,
  'comparisons.sealedOffers': (row) => `${row.id}/offers`,
  'history_days.sealed': (row) => `${row.holdingId}:${row.day}`,
  'idempotent_replies.sealed': (row) => Buffer.from(row.keyHash).toString('hex'),
  'raise_files.sealed': (row) => row.memberId,
  'summaries.sealed': (row) => row.part,
};
const SEALED_BY_THE_SERVICE = ['challenges', 'link_revocations'];

let restored;
let harness;
function withFreshCopy() {
  beforeAll(async () => {
    restored = await restoreReleased();
    harness = restored.harness;
  });
  afterAll(() => restored.close());
}

const released = (member, route) =>
  RELEASED.reads.filter((read) => read.member === member && read.route === route);

async function changesIn(reads) {
  const changes = [];
  for (const { member, route, request, reply } of reads) {
    // Without a password, so that it cannot sign in again.
    const client = new TestClient(harness.url, RELEASED.members[member].session);
    const { body } = await client.send(route, request);
    changes.push(...differences(reply, body).map((change) => `${member} ${route} ${change}`));
  }
  return changes.filter((change) => !CHANGED.some((pattern) => pattern.test(change)));
}

describe('when members come back first', () => {
  withFreshCopy();

  test('every sealed value opens', async () => {
    const { db, keys } = harness.context;
    const owners = await db.select().from(members);
    const vaults = new Map(owners.map(({ id, wrappedKey }) => [id, keys.vaultOf(id, wrappedKey)]));
    const opened = new Set();
    for (const [name, table] of await declaredTables()) {
      const columns = Object.keys(getTableColumns(table)).filter((key) => key.startsWith('sealed'));
      for (const row of await db.select().from(table)) {
        const isService = SEALED_BY_THE_SERVICE.includes(name);
        const vault = isService ? keys.service : vaults.get(row.memberId ?? row.id);
        for (const column of columns.filter((key) => row[key])) {
          const place = column === 'sealed' ? table : table[column];
          vault.open(row[column], place, BINDINGS[`${name}.${column}`]?.(row) ?? row.id);
          opened.add(`${name}.${column}`);
        }
      }
    }
    expect(opened.size).toBe(23);
  });

  test('requests that arrive together upgrade a member once', async () => {
    const reads = ['GET /home', 'GET /credit', 'GET /accounts', 'GET /loans'].map((route) =>
      released('full', route),
    );
    expect((await Promise.all(reads.map(changesIn))).flat()).toEqual([]);
  });

  test('every read route answers an old session as it did, field by field', async () => {
    expect(await changesIn(RELEASED.reads)).toEqual([]);
    expect(await harness.context.db.$count(members, eq(members.format, 1))).toBe(0);
  });

  test('and the same once every summary has been lost', async () => {
    await harness.context.db.delete(summaries);
    expect(await changesIn(RELEASED.reads)).toEqual([]);
  });

  test('a request repeated across the upgrade gets the reply that it had', async () => {
    // A sync is safe to repeat, so its reply was never kept.
    const kept = RELEASED.kept.filter(({ route }) => !route.endsWith('/sync'));
    for (const { member, key, route, request, reply } of kept) {
      const { body } = await restored
        .member(member)
        .send(route, request, { 'idempotency-key': key });
      expect(differences(reply, body, route)).toEqual([]);
    }
  });

  test('a refresh token, a password and a texted code all still work', async () => {
    const { session, credentials, readCode } = restored.member('unscored');
    const refreshed = await harness.stranger.call('POST /auth/refresh', { body: session });
    const { items } = await new TestClient(harness.url, refreshed).call('GET /devices');
    expect(items[0]).toMatchObject({ isCurrent: true, isSignedIn: true });
    const signedIn = await signInFully(harness.url, credentials, readCode);
    expect([refreshed.user.id, signedIn.user.id]).toEqual([session.user.id, session.user.id]);

    const waiting = restored.member('unverified');
    const code = await harness.lastCode(waiting.person.phone);
    await waiting.call('POST /auth/verify/confirm', { body: { code } });
    expect((await waiting.call('GET /me')).name).toBe(waiting.person.name);
  });

  test('an expired link reconnects to the same accounts and rows', async () => {
    const customer = new Customer(harness, restored.member('expired'), 'toss-bank');
    await customer.link();
    await harness.runJobs(6);
    expect(await customer.detail()).toMatchObject({ status: 'active' });
    expect(await changesIn(released('expired', 'GET /accounts/:id/transactions'))).toEqual([]);
  });

  test('a link syncs with its old tokens, and adds what is new or was missed', async () => {
    const customer = new Customer(harness, restored.member('full'));
    const { accounts } = await customer.detail();
    const { id } = accounts.find(({ name }) => name === '입출금통장');
    const before = await customer.history(id);
    harness.advance(DAY_MS);
    await customer.bank('POST /entries', { entries: [{ amount: -7_700, memo: '새 거래' }] });
    await customer.sync();
    await harness.runJobs(6);

    const [added, ...rest] = await customer.history(id);
    // The first release read only a week again, and this salary was posted later than that.
    const [missed] = rest.splice(
      rest.findIndex(({ id }) => id === '2027-02-25_0'),
      1,
    );
    expect([added.amount, missed.amount, rest]).toEqual([-7_700, 3_200_000, before]);
    expect((await customer.detail()).accounts.map((account) => account.id)).toEqual(
      accounts.map((account) => account.id),
    );
    for (const { request, reply } of released('full', 'GET /cards/transactions')) {
      expect(
        differences(reply, await customer.member.call('GET /cards/transactions', request)),
      ).toEqual([]);
    }
  });
});

describe('when the worker starts first', () => {
  withFreshCopy();

  test('the queued sync, raise and revocations all finish', async () => {
    const leaver = new Customer(harness, restored.member('unlinked'), 'k-bank');
    expect(await leaver.liveTokens()).toBe(2);
    await letBureauDecide(harness);

    const syncing = new Customer(harness, restored.member('syncing'), 'k-bank');
    const link = await syncing.detail();
    expect(link).toMatchObject({ status: 'active', syncing: false });
    const history = await syncing.history(link.accounts[0].id);
    expect(history.map(({ amount }) => amount)).toEqual([-12_000, 50_000]);
    expect((await restored.member('raising').call('GET /raise')).items).toMatchObject([
      { status: 'applied', pointsGained: 15 },
    ]);

    harness.advance(11 * MINUTE_MS);
    await harness.runSweeps();
    await harness.runJobs();
    expect(await leaver.liveTokens()).toBe(0);
  });

  test('a standing approval renews its bonus at the one bureau that it names, for a member who has not been back', async () => {
    harness.context.settings.BOTH_BUREAUS = true;
    const [{ reply: overview }] = released('full', 'GET /raise/overview');
    const lapses = overview.items
      .map(({ countedUntil }) => countedUntil)
      .filter(Boolean)
      .sort();
    await moveTo(harness, lapses[0], -1);
    await letBureauDecide(harness);

    const full = restored.member('full');
    expect((await full.call('GET /raise')).items[0]).toMatchObject({
      automatic: true,
      status: 'applied',
      consent: { bureaus: ['KCB'] },
      bureaus: [{ bureau: 'KCB' }],
    });
    expect(harness.logs.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
  });
});
