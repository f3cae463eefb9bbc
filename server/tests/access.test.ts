import { routes } from '@csf/contract/routes';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setStaffFlag } from '../src/features/members/service';
import { startHarness } from '../testing/harness';
import { dumpTables } from '../testing/whole/dump';
import { fullMember } from '../testing/whole/full-member';
import { samplesFor } from '../testing/whole/samples';

const allRoutes = Object.keys(routes);
const withAccess = (...levels) =>
  allRoutes.filter((route) => levels.includes(routes[route].access));
const PUBLIC_ROUTES = [
  'GET /config',
  'GET /documents/:name',
  'POST /auth/cert',
  'POST /auth/refresh',
  'POST /auth/reset/confirm',
  'POST /auth/reset/start',
  'POST /auth/sign-in',
  'POST /auth/sign-in/confirm',
  'POST /auth/sign-out',
  'POST /auth/sign-up',
];

let harness;
let agent;
let owner;
let samples;
beforeAll(async () => {
  harness = await startHarness();
  agent = await harness.newAgent();
  owner = await harness.withWorker(() => fullMember(harness, agent));
  samples = samplesFor(owner);
});
afterAll(() => harness.close());

const namesOwnersRecord = (route) =>
  Object.values(owner.ids).some((id) => JSON.stringify(samples[route]).includes(id));

/** Each route's status and code where they are not the expected ones. */
async function exceptions(client, routesToWalk, expected) {
  const odd = [];
  for (const route of routesToWalk) {
    const { status, body } = await client.send(route, samples[route]);
    if (`${status} ${body.code}` !== expected) odd.push(`${route}: ${status} ${body.code}`);
  }
  return odd;
}

async function ownersRows() {
  const dump = await dumpTables(harness.context.db);
  return Object.values(dump)
    .flat()
    .filter((row) => row.includes(owner.member.id));
}

test('every route has a sample and a handler, and only these are public', () => {
  const handled = harness.context.features.flatMap((feature) => Object.keys(feature.routes ?? {}));
  expect(Object.keys(samples).sort()).toEqual(allRoutes.toSorted());
  expect(handled.sort()).toEqual(allRoutes.toSorted());
  expect(withAccess('public').sort()).toEqual(PUBLIC_ROUTES);
  expect(withAccess('agent')).toEqual(allRoutes.filter((route) => route.includes(' /agent/')));
});

test('a stranger is refused everywhere else', async () => {
  const guarded = withAccess('signed_in', 'verified', 'member', 'agent');
  expect(await exceptions(harness.stranger, guarded, '401 unauthenticated')).toEqual([]);
});

test('an unverified account reaches nothing of a member', async () => {
  const walked = withAccess('verified', 'member');
  expect(await exceptions(await harness.newAccount(), walked, '403 verification_required')).toEqual(
    [],
  );
});

test.each(['required_terms', 'credit_query'])(
  'without %s, neither does a verified one',
  async (type) => {
    const member = await harness.newMember({ consents: { [type]: false } });
    expect(await exceptions(member, withAccess('member'), '403 consent_required')).toEqual([]);
  },
);

test('a member is refused on every agent route, and so is an agent from the moment of revoking', async () => {
  const former = await harness.newAgent();
  await former.call('GET /agent/inquiries');
  await setStaffFlag(harness.context, former.person.phone, false);
  for (const client of [owner.member, former]) {
    expect(await exceptions(client, withAccess('agent'), '403 agents_only')).toEqual([]);
  }
});

describe.each(['another member', 'an agent'])('%s', (who) => {
  test("learns nothing of the owner's on any member route, and changes nothing", async () => {
    const intruder = who === 'an agent' ? await harness.newAgent() : await harness.newMember();
    const before = await ownersRows();
    const ownersFacts = [owner.member.id, owner.member.person.phone, ...Object.values(owner.ids)];
    const odd = [];
    for (const route of Object.keys(samples).filter(
      (each) => !['public', 'agent'].includes(routes[each].access),
    )) {
      const { status, body } = await intruder.send(route, samples[route]);
      const isHidden = !namesOwnersRecord(route) || status === 404 || body.items?.length === 0;
      const leaks = ownersFacts.some((fact) => JSON.stringify(body).includes(fact));
      if (!isHidden || leaks || status >= 500) odd.push(`${route}: ${status} ${body.code}`);
    }
    expect(odd).toEqual([]);
    expect(await ownersRows()).toEqual(before);
  });
});

test("an agent's own routes show no member's identity, accounts or cards", async () => {
  const { member, ids } = owner;
  const hidden = [
    member.person.name,
    member.person.phone,
    member.session.user.email,
    ids.account,
    ids.card,
    ids.link,
  ];
  for (const route of Object.keys(samples).filter((each) => routes[each].access === 'agent')) {
    const reply = JSON.stringify(await agent.call(route, samples[route]));
    expect(
      hidden.filter((fact) => reply.includes(fact)),
      route,
    ).toEqual([]);
  }
});

test('the owner is answered on the routes where others got 404', async () => {
  const walked = Object.keys(samples).filter(
    (route) => routes[route].access !== 'agent' && namesOwnersRecord(route),
  );
  const odd = [];
  for (const route of walked) {
    // Opening what a notice is about dismisses it, so the one to dismiss is whichever is left.
    const [notice] = (await owner.member.call('GET /home')).notices;
    const request =
      route === 'DELETE /notices/:id' ? { params: { id: notice.id } } : samples[route];
    const { status, body } = await owner.member.send(route, request);
    if (status !== 200) odd.push(`${route}: ${status} ${body.code}`);
  }
  expect(odd).toEqual([]);
});
