// Presses a button once it is on screen.
import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last button with `name`, which is the one in a sheet if a sheet is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [lastButton] = (await screen.findAllByRole('button', { name })).reverse();
  if (lastButton) await userEvent.press(lastButton);
}
