// Applying to teach.
import { screen, userEvent } from '@testing-library/react-native';

import type { ApplicationRequest } from '../../api/generated';
import { useCurrentUserSync } from '../../hooks/useCurrentUser';
import { useFormDraftStore } from '../../stores/formDraftStore';
import { buildApplication } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { buildUser } from '../../test/builders/user';
import { failWith, fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { restartWithStore } from '../../test/restartWithStore';
import { InstructorApplicationScreen } from './InstructorApplicationScreen';

const SUBMIT_ROUTE = 'PUT /instructor/application';
const BIO_LABEL = 'About you and your farm';
const user = buildUser({ phone: '+256772123456', district: 'Gulu', enterprises: ['piggery'] });

beforeEach(() => {
  fakeApi.on(SUBMIT_ROUTE, buildApplication());
  fakeApi.on('GET /instructor/application', buildApplication());
  fakeApi.on('PUT /photos/:id', {});
});

function UserSync() {
  useCurrentUserSync();
  return null;
}

async function fillForm() {
  const result = await renderScreen(InstructorApplicationScreen, { user, background: <UserSync /> });
  await userEvent.paste(screen.getByLabelText(BIO_LABEL), 'I keep 40 sows.');
  await userEvent.paste(screen.getByLabelText('Years of farming'), '8');
  return result;
}

async function attachPhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

async function sendApplication() {
  await pressButton('Send application');
  await pressButton('Yes, send application');
}

test('a sent application is Pending', async () => {
  await fillForm();

  await sendApplication();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  const expected: ApplicationRequest = {
    bio: 'I keep 40 sows.',
    enterprises: ['piggery'],
    yearsFarming: 8,
    district: 'Gulu',
    momoNumber: '+256772123456',
    momoNetwork: 'MTN',
    photoIds: [],
  };
  expect(fakeApi.getRequests(SUBMIT_ROUTE)[0]?.body).toEqual(expected);
});

test('the payout number and its network are confirmed before sending', async () => {
  await fillForm();
  await userEvent.paste(screen.getByLabelText('Mobile Money number'), '0701-234567');

  await pressButton('Send application');

  expect(await screen.findByText('0701 234 567')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Airtel' })).toBeChecked();
  expect(fakeApi.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('invalid years show an error beside the field', async () => {
  await fillForm();
  await userEvent.paste(screen.getByLabelText('Years of farming'), '81');

  await pressButton('Send application');

  expect(await screen.findByText('Enter a whole number from 0 to 80.')).toBeOnTheScreen();
});

test('the draft and its photo survive a restart', async () => {
  const { services } = await fillForm();
  await attachPhoto();
  await screen.findByLabelText('Remove photo 1');

  await restartWithStore(useFormDraftStore);
  await renderScreen(InstructorApplicationScreen, { user, services });

  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue('I keep 40 sows.');
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('a fourth photo cannot be added', async () => {
  await fillForm();

  await attachPhoto();
  await attachPhoto();
  await attachPhoto();

  await screen.findByLabelText('Remove photo 3');
  expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
});

test('a denied camera leaves the form usable', async () => {
  const { services } = await fillForm();
  services.mediaPicker.photoResult = { status: 'denied' };

  await attachPhoto();
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  await pressButton('Dismiss');
  await sendApplication();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a second attempt does not upload a photo again', async () => {
  await fillForm();
  await attachPhoto();
  fakeApi.on(SUBMIT_ROUTE, failWith(500, 'internal'));
  await sendApplication();
  await screen.findByText(/went wrong on our side/);
  fakeApi.on(SUBMIT_ROUTE, buildApplication());

  await pressButton('Yes, send application');

  await screen.findByText('Pending');
  expect(fakeApi.getRequests('PUT /photos/:id')).toHaveLength(1);
});

test('an application whose response was lost is shown as Pending', async () => {
  await fillForm();
  fakeApi.on(SUBMIT_ROUTE, NO_RESPONSE);
  fakeApi.on('GET /me', { ...user, applicationStatus: 'pending' });

  await sendApplication();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a rejected application shows the reason and is sent again with its photos', async () => {
  const photos = [
    {
      id: 'photo-1',
      smallUrl: 'https://ensigo.test/s.jpg',
      largeUrl: 'https://ensigo.test/l.jpg',
      width: 4,
      height: 3,
    },
  ];
  fakeApi.on(
    'GET /instructor/application',
    buildApplication({ status: 'rejected', reason: 'Say more.', photos }),
  );
  await renderScreen(InstructorApplicationScreen, { user: { ...user, applicationStatus: 'rejected' } });
  expect(await screen.findByText('Say more.')).toBeOnTheScreen();

  await pressButton('Send again');
  await pressButton('Yes, send application');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SUBMIT_ROUTE)[0]?.body).toMatchObject({
    bio: 'I keep 40 sows.',
    photoIds: ['photo-1'],
  });
});

test('an approved application says so', async () => {
  fakeApi.on('GET /instructor/application', buildApplication({ status: 'approved' }));
  await renderScreen(InstructorApplicationScreen, { user: INSTRUCTOR });

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});
