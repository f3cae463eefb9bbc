import { fireEvent, screen } from '@testing-library/react-native';
import { advance } from './render';

export function button(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

/** Presses a control, and lets the calls that it starts finish. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance(100);
}

export function type(fields: Record<string, string>): void {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
}
