// Creating a course, and changing its details.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CourseRequest } from '../../api/generated';
import { useFormDraftStore } from '../../stores/formDraftStore';
import { buildAuthoredCourse } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { FakeAuthoringServer } from '../../test/fakes/authoringServer';
import { pressButton } from '../../test/pressButton';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '../../test/renderScreen';
import { restartWithStore } from '../../test/restartWithStore';
import { CourseDetailsFormScreen } from './CourseDetailsFormScreen';
import { UploadRunner } from './UploadRunner';

const CREATE_ROUTE = 'POST /instructor/courses';

async function fillNewCourse(price: string) {
  const result = await renderScreen(CourseDetailsFormScreen, { user: INSTRUCTOR });
  await userEvent.paste(screen.getByLabelText('Course title'), 'Low-cost pig feed');
  await userEvent.press(screen.getByRole('radio', { name: 'Piggery' }));
  await userEvent.paste(screen.getByLabelText('Description'), 'Mix your own feed.');
  await userEvent.press(screen.getByRole('radio', { name: 'English' }));
  await userEvent.paste(screen.getByLabelText('Price'), price);
  return result;
}

async function renderExistingCourse() {
  const server = new FakeAuthoringServer(buildAuthoredCourse());
  await renderScreen(CourseDetailsFormScreen, {
    params: { courseId: server.course.id },
    user: INSTRUCTOR,
    background: <UploadRunner />,
  });
  await screen.findByLabelText('Price');
  return server;
}

test('a new course opens in the editor', async () => {
  const course = buildAuthoredCourse({ modules: [] });
  fakeApi.on(CREATE_ROUTE, course);
  const { navigations } = await fillNewCourse('UGX 15,000');

  await pressButton('Create course');

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'CourseEditor', params: { courseId: course.id } }]),
  );
  expect(fakeApi.getRequests<CourseRequest>(CREATE_ROUTE)[0]?.body.details).toEqual(course.revision.details);
});

test('the share per sale follows the price, rounded down', async () => {
  await fillNewCourse('5 001');

  expect(screen.getByText('You earn UGX 3,750 a sale')).toBeOnTheScreen();
});

test.each(['4,999', '500,001', 'free'])('the price %s is refused with the allowed range', async (price) => {
  await fillNewCourse(price);

  await pressButton('Create course');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a price from UGX 5,000 to UGX 500,000.');
});

test('a second attempt uses the same course ID', async () => {
  fakeApi.on(CREATE_ROUTE, NO_RESPONSE);
  await fillNewCourse('15000');

  await pressButton('Create course');
  await screen.findByText(/could not reach Ensigo/);
  await pressButton('Create course');

  await waitFor(() => expect(fakeApi.getRequests(CREATE_ROUTE)).toHaveLength(2));
  const [first, second] = fakeApi.getRequests<CourseRequest>(CREATE_ROUTE);
  expect(second?.body.id).toBe(first?.body.id);
});

test('the form of a new course survives a restart', async () => {
  await fillNewCourse('15000');

  await restartWithStore(useFormDraftStore);
  await renderScreen(CourseDetailsFormScreen, { user: INSTRUCTOR });

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mix your own feed.');
});

test('changed details are saved and the form closes', async () => {
  const server = await renderExistingCourse();
  await userEvent.paste(screen.getByLabelText('Price'), '20,000');

  await pressButton('Save');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  await waitFor(() => expect(server.course.revision.details.priceUgx).toBe(20_000));
});

test('a new thumbnail is uploaded and named in the draft', async () => {
  fakeApi.on('PUT /photos/:id', {});
  const server = await renderExistingCourse();
  await pressButton('Add photo');
  await pressButton('Choose from gallery');

  await pressButton('Save');

  await waitFor(() => expect(server.course.revision.details.thumbnailPhotoId).toBeDefined());
  expect(fakeApi.getRequests('PUT /photos/:id')).toMatchObject([
    { params: { id: server.course.revision.details.thumbnailPhotoId }, query: { purpose: 'thumbnail' } },
  ]);
});

test('leaving with unsaved details asks first', async () => {
  await renderExistingCourse();
  await userEvent.paste(screen.getByLabelText('Price'), '20,000');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('unsaved details are still there after the app was killed', async () => {
  await renderExistingCourse();
  await userEvent.paste(screen.getByLabelText('Description'), 'Mix feed from maize bran.');
  // A killed app runs no unmount effects.
  const stateWhenKilled = useFormDraftStore.getState();
  await screen.unmount();
  useFormDraftStore.setState(stateWhenKilled);

  await renderExistingCourse();

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mix feed from maize bran.');
});

test('discarded details are gone when the form opens again', async () => {
  await renderExistingCourse();
  await userEvent.paste(screen.getByLabelText('Description'), 'Mix feed from maize bran.');
  await pressButton('Back');
  await pressButton('Leave');
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  await screen.unmount();

  await renderExistingCourse();

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mix your own feed.');
});
