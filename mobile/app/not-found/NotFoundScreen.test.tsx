import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render';

test('an unknown address offers the way back to the start', async () => {
  const { currentRoute } = await renderScreen('NotFound');
  fireEvent.press(screen.getByRole('button', { name: 'Go to the start' }));
  await screen.findByRole('tab', { name: 'Home' });
  expect(currentRoute()?.name).toBe('Home');
});
