// Saving, failing to save and abandoning a profile edit.
import { screen, userEvent } from '@testing-library/react-native';

import type { UserUpdate } from '../../api/generated';
import { useUserStore } from '../../stores/sessionStore';
import { buildUser } from '../../test/builders/user';
import { failWith, fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '../../test/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

async function editName(name: string, buttonName = 'Save') {
  await renderScreen(EditProfileScreen);
  await userEvent.paste(screen.getByLabelText('Your name'), name);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('saving stores the user and goes back', async () => {
  fakeApi.on<UserUpdate>('PATCH /me', ({ body }) => buildUser(body));
  await editName("Ŋŋambi N'akato 🐓");

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(useUserStore.getState().user?.name).toBe("Ŋŋambi N'akato 🐓");
});

test('a name of 81 characters is refused with the limit', async () => {
  await editName('a'.repeat(81));

  expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('a field error from the server appears on the form', async () => {
  fakeApi.on(
    'PATCH /me',
    failWith(422, 'invalid_input', { fieldErrors: [{ field: 'name', code: 'invalid' }] }),
  );
  await editName('Ruth');

  expect(await screen.findByText('This does not look right. Check it.')).toBeOnTheScreen();
});

test('a timeout shows its reason and keeps the input', async () => {
  fakeApi.on('PATCH /me', NO_RESPONSE);
  await editName('Ruth');

  expect(await screen.findByText(/We could not reach Ensigo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ruth');
});

test('going back with unsaved input asks first', async () => {
  await editName('Ruth', 'Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('going back during a save asks first', async () => {
  fakeApi.on('PATCH /me', () => new Promise(() => {}));
  await editName('Ruth');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
