import type { ApprovalOutcome } from '@csf/contract/approvals/schemas';
import type { RaiseOverview, Renewal } from '@csf/contract/raise/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import type { RaiseParams } from '@/navigation/features/raise';
import { anApproval, APPROVAL_ID, approvesInApp } from '@/testing/approvals';
import { FakeClient } from '@/testing/fake-client';
import {
  aCountedItem,
  anEndedRaise,
  anItem,
  anOpenRaise,
  anOverview,
  aStanding,
  withRaising,
} from '@/testing/fake-raise';
import { advance, renderScreen } from '@/testing/render';

const counted = {
  state: 'counted',
  canHelp: false,
  bonusPoints: 5,
  countedUntil: '2027-07-05',
  retryOn: '2027-06-22',
} as const;
const mixed = anOverview({
  pointsInForce: 5,
  items: [
    aStanding('health_insurance', counted),
    aStanding('pension', {
      state: 'waiting',
      canHelp: false,
      lastOutcome: 'too_short',
      retryOn: '2027-03-01',
    }),
    aStanding('telecom', { state: 'blocked', canHelp: false, lastOutcome: 'budget_carrier' }),
    aStanding('income'),
  ],
});

function fake(overview?: RaiseOverview) {
  return approvesInApp(withRaising(new FakeClient(), overview));
}

async function open(client: FakeClient, params?: RaiseParams['Raise']) {
  const rendered = await renderScreen('Raise', { client, params });
  await advance(100);
  return rendered;
}

const ticks = () =>
  screen
    .getAllByRole('checkbox')
    .map((box) => screen.queryAllByRole('checkbox', { checked: true }).includes(box));

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(100);
}

async function approve() {
  await press('Approve in certificate app');
  await advance(2000);
}

describe('choosing', () => {
  it('says where each item stands, and selects only what can help', async () => {
    await open(fake(mixed));

    expect(ticks()).toEqual([false, false, false, true]);
    expect(screen.getByText('+5 points · Counted until Jul 5, 2027')).toBeTruthy();
    expect(screen.getByText('Can be sent again from Mar 1, 2027')).toBeTruthy();
    expect(screen.getByText(/Get a payment certificate/)).toBeTruthy();
    expect(screen.getByText('Never sent')).toBeTruthy();
  });

  it('cannot send nothing, or anything while offline', async () => {
    const { goOffline } = await open(fake(mixed));
    await press(/Proof of income/, 'checkbox');
    expect(screen.getByRole('button', { name: 'Choose what to send' })).toBeDisabled();

    await press(/Telecom bills/, 'checkbox');
    goOffline();
    expect(screen.getByRole('button', { name: 'Send 1 record' })).toBeDisabled();
  });

  it.each([
    ['overdue', 'A bonus is unlikely while you are overdue'],
    ['unchecked', 'Check my score'],
    ['unscored', 'You can earn a first score'],
  ] as const)('tells a member who is %s first', async (situation, words) => {
    await open(fake(anOverview({ situation })));
    expect(screen.getByText(words)).toBeTruthy();
  });

  it('selects nothing for a member in arrears, who can still choose', async () => {
    await open(fake(anOverview({ situation: 'overdue' })));
    expect(ticks()).toEqual([false, false, false, false]);
    await press(/Telecom bills/, 'checkbox');
    expect(screen.getByRole('button', { name: 'Send 1 record' })).toBeEnabled();
  });

  it("takes a link's items, and ignores unknown ones", async () => {
    await open(fake(), { items: 'telecom,rent,pension' });
    expect(ticks()).toEqual([false, true, true, false]);
  });

  it('is prefilled from the request whose bonus is lapsing', async () => {
    await open(fake().reply('GET /raise/:id', anEndedRaise([aCountedItem('pension')])), {
      renew: 'raise-1',
    });
    expect(ticks()).toEqual([false, true, false, false]);
  });

  it('says that the bonus has lapsed, when its notice leads here', async () => {
    const lapsed = anEndedRaise([aCountedItem('pension', { bonus: 'lapsed' })]);
    await open(fake().reply('GET /raise/:id', lapsed), { renew: 'raise-1' });
    expect(screen.getByText(/National pension: the bonus expired after Jul 5, 2027/)).toBeTruthy();
  });

  it('stops saying that a request is in progress once it has ended', async () => {
    const client = fake(anOverview({ openRequestId: 'raise-1' }));
    await open(client.reply('GET /raise/:id', anOpenRaise([anItem('pension')])));
    client
      .reply('GET /raise/overview', mixed)
      .reply('GET /raise/:id', anEndedRaise([aCountedItem('pension')]));
    await advance(1000);
    expect(screen.getByRole('button', { name: 'Send 1 record' })).toBeEnabled();
  });

  it('leads to the open request instead of a second one', async () => {
    const { currentRoute } = await open(fake(anOverview({ openRequestId: 'raise-9' })));
    await press('See the request in progress');
    expect(currentRoute()).toMatchObject({ name: 'RaiseRequest', params: { id: 'raise-9' } });
  });
});

describe('sending', () => {
  it('shows what goes from whom to whom, and sends exactly that once approved', async () => {
    const { client, currentRoute } = await open(fake());
    await press(/Proof of income/, 'checkbox');
    await press('Send 3 records');
    expect(screen.getByText('National Health Insurance Service to KCB')).toBeTruthy();
    expect(screen.queryByText('National Tax Service to KCB')).toBeNull();
    await approve();

    expect(client.requests('POST /raise')).toEqual([
      { body: { items: ['health_insurance', 'pension', 'telecom'], approvalId: APPROVAL_ID } },
    ]);
    expect(currentRoute()?.name).toBe('RaiseRequest');
  });

  it('after a time-out, looks again at the same approval', async () => {
    const working = { target: 'records', status: 'working', id: null, error: null } as const;
    const standing = (outcome: ApprovalOutcome) =>
      anApproval({ status: 'approved', outcomes: [outcome] });
    const client = fake()
      .reply('POST /approvals', anApproval())
      .reply('GET /approvals/:id', standing(working));
    const { currentRoute } = await open(client);
    await press('Send 4 records');
    await approve();
    await advance(15_000);
    expect(screen.getByText('That took too long. Please try again.')).toBeTruthy();

    client.reply('GET /approvals/:id', standing({ ...working, status: 'done', id: 'raise-7' }));
    await press('Send 4 records');
    expect(client.requests('POST /approvals')).toHaveLength(1);
    expect(currentRoute()).toMatchObject({ name: 'RaiseRequest', params: { id: 'raise-7' } });
  });

  it('leaves a member who has gone elsewhere meanwhile where they are', async () => {
    const sent = anApproval({
      status: 'approved',
      outcomes: [{ target: 'records', status: 'done', id: 'raise-7', error: null }],
    });
    const client = fake()
      .reply('POST /approvals', anApproval())
      .reply('GET /approvals/:id', { ...sent, outcomes: [] });
    const { currentRoute } = await open(client);
    await press('Send 4 records');
    await approve();
    await press('Back');

    client.reply('GET /approvals/:id', sent);
    await advance(1000);
    expect(currentRoute()?.name).toBe('Home');
  });

  it('after a refusal, asks for a new approval', async () => {
    await open(fake().refuse('POST /raise', 'approval_expired'));
    await press('Send 4 records');
    await approve();
    expect(screen.getByText('This approval has expired. Approve again.')).toBeTruthy();

    await press('Send 4 records');
    expect(screen.getByRole('button', { name: 'Approve in certificate app' })).toBeTruthy();
  });

  it("says what another device's request kept back, and sends it afterwards with no new approval", async () => {
    const { client, currentRoute } = await open(fake());
    await press(/Proof of income/, 'checkbox');
    await press('Send 3 records');
    await client.call('POST /raise', { body: { items: ['income'], approvalId: APPROVAL_ID } });
    await press('Approve in certificate app');
    await advance(300);
    expect(
      screen.getByText('Not sent: Health insurance, National pension, Telecom bills'),
    ).toBeTruthy();
    expect(screen.getByText(/Another request was already in progress/)).toBeTruthy();

    await advance(3000);
    await press('Send 3 records');
    expect(client.requests('POST /approvals')).toHaveLength(1);
    expect(currentRoute()).toMatchObject({ name: 'RaiseRequest', params: { id: 'raise-2' } });
  });
});

describe('automatic renewal', () => {
  const renewal = {
    items: ['health_insurance' as const],
    bureaus: ['KCB' as const],
    approvedUntil: '2028-01-06T03:00:00.000Z',
  };

  it('starts off, and takes an approval of its own for the counted items', async () => {
    const { client } = await open(fake(mixed).reply('PUT /raise/renewal', renewal));
    expect(screen.getByRole('switch', { name: 'Automatic renewal' })).not.toBeChecked();
    await press('Automatic renewal', 'switch');
    await approve();

    expect(client.requests('POST /approvals')).toEqual([
      { body: { purpose: 'renewal', items: ['health_insurance'], proceed: true } },
    ]);
    expect(client.requests('PUT /raise/renewal')).toEqual([{ body: { approvalId: APPROVAL_ID } }]);
  });

  it('turns off in one tap', async () => {
    const { client } = await open(
      fake({ ...mixed, renewal }).reply('DELETE /raise/renewal', { ok: true }),
    );
    await press('Automatic renewal', 'switch');
    expect(client.requests('DELETE /raise/renewal')).toHaveLength(1);
  });
});

it('with two bureaus, says where they differ, and offers to renew at the one not yet approved', async () => {
  const items = mixed.items.map((each) =>
    each.item === 'health_insurance' ? each : aStanding(each.item),
  );
  const nice = { bureau: 'NICE', items, openRequestId: null, pointsInForce: 5 } as const;
  const renewal: Renewal = {
    items: ['health_insurance'],
    bureaus: ['KCB'],
    approvedUntil: '2028-01-06T03:00:00.000Z',
  };
  await open(fake({ ...mixed, renewal, bureaus: [...mixed.bureaus, nice] }));

  expect(ticks()).toEqual([false, true, true, true]);
  expect(screen.getByText('+5 points · Counted until Jul 5, 2027')).toBeTruthy();
  expect(screen.getByText('KCB: Can be sent again from Mar 1, 2027')).toBeTruthy();
  expect(screen.getAllByText('NICE: Never sent')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Also renew: NICE' })).toBeTruthy();
  await press('Send 3 records');
  expect(screen.getByText('National Tax Service to KCB and NICE')).toBeTruthy();
});
