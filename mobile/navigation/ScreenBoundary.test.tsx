import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { renderScreen } from '@/testing/render';
import { button, press } from '@/testing/steps';
import { aThread } from '@/testing/support';

test('a screen that throws says so, keeps Back, and reads afresh on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const client = new FakeClient().reply('GET /inquiries/:id', aThread({ createdAt: 'no time' }));
  await renderScreen('Inquiry', { client, params: { id: 'inquiry-1' } });
  expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen();
  expect(button('Back')).toBeOnTheScreen();

  client.reply('GET /inquiries/:id', aThread());
  await press('Try again');
  expect(await screen.findByText('Why did my score fall?')).toBeOnTheScreen();
});
