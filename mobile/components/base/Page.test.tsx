import type { Notice } from '@csf/contract/notices/schemas';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { FakeClient } from '@/testing/fake-client';
import { NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

function pageOf(id: string, nextCursor: string): { items: Notice[]; nextCursor: string } {
  const notice: Notice = { id, kind: 'inquiry_answered', targetId: id, date: null, createdAt: NOW };
  return { items: [notice], nextCursor };
}

test('an end reached while the list is being read again brings one more page after it', async () => {
  const client = new FakeClient().handle('GET /notices', ({ query }) =>
    query?.cursor ? pageOf('2', 'third') : pageOf('1', 'second'),
  );
  await renderScreen('Notices', { client });
  await advance(100);
  client.delay('GET /notices', 1000);
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advance(100);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  for (let second = 0; second < 4; second += 1) await advance(1000);

  const cursors = client.requests('GET /notices').map(({ query }) => query?.cursor);
  expect(cursors).toEqual([undefined, undefined, 'second']);
});
