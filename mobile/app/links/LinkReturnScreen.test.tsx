import { screen } from '@testing-library/react-native';
import { leaveUnfinished } from '@/services/links/unfinished';
import { aLink, withLinks } from '@/testing/links';
import { renderScreen } from '@/testing/render';

test('a late return that the server refuses says why, and offers another try', async () => {
  leaveUnfinished('s2', { institutionId: 'kakaobank', redirectUri: 'app://link/return' });
  const client = withLinks([aLink()]).refuse('POST /links', 'link_provider_busy');
  await renderScreen('LinkReturn', { client, params: { code: 'c', state: 's2' } });
  expect(await screen.findByText(/The institution is busy/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
});

test('a return that no sign-in of ours began links nothing', async () => {
  const { client } = await renderScreen('LinkReturn', { params: { code: 'c', state: 'other' } });
  expect(client.requests('POST /links')).toEqual([]);
});
