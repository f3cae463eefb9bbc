import type { LinkDetail } from '@csf/contract/links/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { NOW } from '@/testing/fixtures';
import { aLink, anAccount, withLinks } from '@/testing/links';
import { advance, renderScreen } from '@/testing/render';

const open = (link = aLink()) =>
  renderScreen('Link', { client: withLinks([link]), params: { id: link.id } });

async function confirmUnlink() {
  fireEvent.press(await screen.findByRole('button', { name: 'Unlink' }));
  await screen.findByText('Unlink KakaoBank?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unlink' }).at(-1));
}

test('unlinking asks first, and leaves nothing of the link on the device', async () => {
  const { client, store, currentRoute } = await open();
  client.handle('DELETE /links/:id', () => {
    withLinks([], {}, client);
    return { ok: true };
  });
  await confirmUnlink();
  await screen.findByText('All your money in one place');
  expect(currentRoute()?.name).toBe('Assets');
  expect(JSON.stringify(store.getState().api.queries)).not.toContain('입출금통장');
});

test('a failed unlink says so and keeps the link', async () => {
  const { client } = await open();
  client.refuse('DELETE /links/:id', 'link_provider_busy');
  await confirmUnlink();
  await advance(0);
  expect(screen.getAllByText(/The institution is busy/)).not.toHaveLength(0);
  expect(await screen.findByText('입출금통장')).toBeTruthy();
});

test.each<[string, Partial<LinkDetail>]>([
  ['Still updating. These are the earlier figures.', { syncing: true }],
  ['The institution is not answering', { status: 'failed', failure: 'unavailable' }],
  [
    '입출금통장 could not be updated',
    { lastSyncAt: NOW, accounts: [anAccount({ state: 'failed' })] },
  ],
  ['Balances are up to date', { lastSyncAt: NOW, syncing: true }],
])('a refresh can end in "%s"', async (message, changes) => {
  const old = aLink({ lastSyncAt: '2027-01-01T00:00:00.000Z' });
  const { client } = await open(old);
  client.reply('POST /links/:id/sync', { ...old, ...changes });
  fireEvent.press(await screen.findByRole('button', { name: 'Refresh' }));
  expect(await screen.findByText(message)).toBeTruthy();
});

test.each([
  ['2027-02-05', true],
  ['2027-02-06', false],
])('a consent that ends on %s offers renewal: %s', async (endsOn, isOffered) => {
  await open(aLink({ consent: { ...aLink().consent, endsOn } }));
  await screen.findByText('Your consent');
  expect(screen.queryByText('Your consent ends in 30 days') !== null).toBe(isOffered);
});
