import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { PACES } from '@/store/polling';
import { FakeClient } from '@/testing/fake-client';
import {
  aCountedItem,
  anEndedItem,
  anEndedRaise,
  anItem,
  anOpenRaise,
  anOverview,
  aStanding,
  withRaising,
  atBothBureaus,
} from '@/testing/fake-raise';
import { NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

const params = { id: 'raise-1' };

async function show(request: RaiseRequest, overview = anOverview(), language: 'ko' | 'en' = 'en') {
  const client = new FakeClient()
    .reply('GET /raise/:id', request)
    .reply('GET /raise/overview', overview);
  const rendered = await renderScreen('RaiseRequest', { client, params, language });
  await advance(100);
  return rendered;
}

describe('following a request', () => {
  it('moves on one status a poll, and stops asking at the result', async () => {
    const client = withRaising(new FakeClient());
    await client.call('POST /raise', {
      body: { items: ['pension', 'telecom'], approvalId: 'approval-1' },
    });
    await renderScreen('RaiseRequest', { client, params });
    await advance(100);
    expect(screen.getByText('Collecting your records')).toBeTruthy();
    expect(screen.getByText(/usually takes a minute, but can take days/)).toBeTruthy();

    await advance(PACES.raise.pauseMs);
    expect(screen.getAllByText('Under review · 36 months found')).toHaveLength(2);

    await advance(PACES.raise.pauseMs);
    expect(screen.getByText('You gained 10 points')).toBeTruthy();
    await advance(10 * PACES.raise.pauseMs);
    expect(client.requests('GET /raise/:id')).toHaveLength(3);
  });

  it('says when a failing item is tried again, beside one that has counted', async () => {
    const failing = anItem('pension', { nextAttemptAt: '2027-01-06T03:05:00.000Z' });
    await show(anOpenRaise([aCountedItem('health_insurance'), failing], { status: 'processing' }));

    expect(screen.getByText('No answer yet. We try again at 12:05')).toBeTruthy();
    expect(screen.getByText('+5 points')).toBeTruthy();
  });

  it('keeps its last state offline, and stops asking', async () => {
    const { client, goOffline } = await show(anOpenRaise([anItem('pension')]));
    goOffline();
    await advance(10 * PACES.raise.pauseMs);

    expect(screen.getByText('Collecting your records')).toBeTruthy();
    expect(client.requests('GET /raise/:id')).toHaveLength(1);
  });
});

describe('the result', () => {
  it('shows before and after, a new grade, and an unrelated change apart', async () => {
    const scoreMove = {
      before: { score: 765, grade: 5 },
      after: { score: 770, grade: 4 },
      otherChange: -20,
    };
    await show(anEndedRaise([aCountedItem('pension')], { scoreMove }));

    for (const words of [
      'You gained 5 points',
      '765 → 770',
      'Grade 5 → 4',
      'Counted until Jul 5, 2027',
    ]) {
      expect(screen.getByText(words)).toBeTruthy();
    }
    expect(screen.getByText(/fell 20 points for other reasons/)).toBeTruthy();
  });

  it('gives a date where waiting helps, and what to do where it does not', async () => {
    const tooShort = anEndedItem('pension', 'too_short', { monthsFound: 4, retryOn: '2027-03-01' });
    await show(anEndedRaise([tooShort, anEndedItem('telecom', 'budget_carrier')]));

    expect(screen.getByText('Not counted this time')).toBeTruthy();
    expect(screen.getByText('Record too short · 4 months found')).toBeTruthy();
    expect(screen.getByText(/^Trying again can help/)).toHaveTextContent(
      'Trying again can help from Mar 1, 2027',
    );
    expect(screen.getByText(/Get a payment certificate from your carrier/)).toBeTruthy();
  });

  it('treats no gain as normal, and explains a shared reason once', async () => {
    await show(
      anEndedRaise([anEndedItem('pension', 'at_top'), anEndedItem('telecom', 'at_top')]),
      anOverview(),
      'ko',
    );

    expect(screen.getByText('이번에는 점수가 그대로예요')).toBeTruthy();
    expect(screen.getAllByText('점수가 이미 최고 수준이라 더 받을 가점이 없어요.')).toHaveLength(1);
  });

  it('calls a renewal points kept', async () => {
    await show(anEndedRaise([aCountedItem('pension', { outcome: 'renewed', points: 0 })]));
    expect(screen.getByText('You kept 5 points')).toBeTruthy();
  });

  it('counts the points kept beside the new ones', async () => {
    const renewed = aCountedItem('pension', { outcome: 'renewed', points: 0, bonusPoints: 15 });
    await show(anEndedRaise([renewed, aCountedItem('income', { points: 2, bonusPoints: 2 })]));
    expect(screen.getByText('You kept 15 points and gained 2 more')).toBeTruthy();
  });

  it("shows one bureau's result while the other is still at work, and either on a tap", async () => {
    await show(
      atBothBureaus(anEndedRaise([aCountedItem('pension')]), anOpenRaise([anItem('pension')])),
    );
    expect(screen.getByText('You gained 5 points')).toBeTruthy();
    fireEvent.press(screen.getByRole('radio', { name: 'NICE · In progress' }));
    expect(screen.getByText('Collecting the record')).toBeTruthy();
    expect(screen.getByRole('radio', { name: 'KCB · +5 points' })).not.toBeChecked();
  });

  it('leads with the bureau that gave points', async () => {
    const nothing = anEndedRaise([anEndedItem('pension', 'already_counted')]);
    await show(atBothBureaus(nothing, anEndedRaise([aCountedItem('pension')])));
    expect(screen.getByRole('radio', { name: 'NICE · +5 points' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'KCB · No change' })).toBeTruthy();
  });

  it('calls a first score a first score', async () => {
    const scoreMove = { before: null, after: { score: 712, grade: 5 }, otherChange: 0 };
    await show(anEndedRaise([aCountedItem('pension')], { scoreMove }));
    expect(screen.getByText('You have your first score')).toBeTruthy();
  });

  it('offers to send again only what an outage stopped', async () => {
    const { currentRoute } = await show(
      anEndedRaise([aCountedItem('pension'), anEndedItem('telecom', 'source_unavailable')]),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Send the unfinished ones again' }));
    await advance(100);

    expect(currentRoute()).toMatchObject({ name: 'Raise', params: { items: 'telecom' } });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('points to the rate cut only with a loan (%s)', async (hasLoan, count) => {
    await show(anEndedRaise([aCountedItem('pension')]), anOverview({ hasLoan }));
    expect(screen.queryAllByText('Could your loan rate be cut?')).toHaveLength(count);
  });

  it('does not say that it is collecting once it is sending', async () => {
    await show(anOpenRaise([anItem('pension', { status: 'submitting' })]));
    expect(screen.getByText('Sending your records to KCB')).toBeTruthy();
  });

  it('does not point to the rate cut after a rejection', async () => {
    await show(anEndedRaise([anEndedItem('pension', 'overdue')]), anOverview({ hasLoan: true }));
    expect(screen.queryByText('Could your loan rate be cut?')).toBeNull();
  });

  it('does not offer to send again what a later request has sent', async () => {
    const items = [aStanding('telecom', { state: 'counted', canHelp: false })];
    await show(anEndedRaise([anEndedItem('telecom', 'source_unavailable')]), anOverview({ items }));
    expect(screen.getByRole('button', { name: 'See my score' })).toBeTruthy();
  });

  it.each(['bureau_unavailable', 'cancelled'] as const)(
    'never calls a record rejected that the bureau may hold (%s)',
    async (outcome) => {
      const unconfirmed = anEndedItem('pension', outcome, { collectedAt: NOW });
      await show(anEndedRaise([unconfirmed, anEndedItem('telecom', 'budget_carrier')]));

      expect(screen.getByText('We could not confirm the result')).toBeTruthy();
      expect(screen.queryByText('Rejected')).toBeNull();
    },
  );

  it.each([
    ['an ended', anEndedRaise([aCountedItem('pension')])],
    ['an open', anOpenRaise([anItem('pension')])],
  ])('shows the consent of %s request in the words of its day', async (_, request) => {
    const words = { from: 'The old pension office', what: 'Twelve months' };
    const disclosures = [{ item: 'pension' as const, ko: words, en: words }];
    await show({ ...request, consent: { ...request.consent, disclosures } });
    fireEvent.press(screen.getByRole('button', { name: 'What you approved' }));
    await advance(500);

    expect(screen.getByText('The old pension office to KCB')).toBeTruthy();
    expect(screen.getByText('Certificate app')).toBeTruthy();
  });
});
