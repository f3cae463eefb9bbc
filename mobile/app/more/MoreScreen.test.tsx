import { screen } from '@testing-library/react-native';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';

test.each([
  [true, 1],
  [false, 0],
])('with the staff flag %s there are %i console entries', async (isAgent, count) => {
  await renderScreen('More', { user: aUser({ isAgent }) });
  expect(screen.queryAllByRole('button', { name: /Agent console/ })).toHaveLength(count);
});

test('it says whose account this is', async () => {
  await renderScreen('More', { user: aUser({ name: '김가상', email: 'me@members.example' }) });
  expect(screen.getByText('김가상')).toBeOnTheScreen();
  expect(screen.getByText('me@members.example')).toBeOnTheScreen();
});
