// Posting a short, and the author's list.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ShortRequest } from '../../api/generated';
import { buildAuthoredCourse, buildAuthoredShort } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { fakeApi } from '../../test/fakes/api';
import { FakeAuthoringServer } from '../../test/fakes/authoringServer';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { AuthoredShortsScreen } from './AuthoredShortsScreen';
import { NewShortScreen } from './NewShortScreen';
import { UploadRunner } from './UploadRunner';

const LIST_ROUTE = 'GET /instructor/shorts';

describe('a new short', () => {
  const renderForm = () => renderScreen(NewShortScreen, { user: INSTRUCTOR, background: <UploadRunner /> });

  test('is created with its uploaded video', async () => {
    const server = new FakeAuthoringServer(buildAuthoredCourse());
    fakeApi.on('POST /instructor/shorts', buildAuthoredShort());
    await renderForm();

    await pressButton('Record a video');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Spot a sick hen');
    await userEvent.press(screen.getByRole('radio', { name: 'Poultry' }));
    await pressButton(/^Upload 0/);

    await waitFor(() => expect(fakeApi.getRequests('POST /instructor/shorts')).toHaveLength(1));
    const [videoId] = server.uploads.keys();
    const actual = fakeApi.getRequests<ShortRequest>('POST /instructor/shorts')[0]?.body;
    expect(actual).toMatchObject({ title: 'Spot a sick hen', category: 'poultry', videoId });
  });

  test('is refused over 90 seconds', async () => {
    const { services } = await renderForm();
    services.mediaPicker.videoResult = {
      status: 'picked',
      media: { uri: 'file:///long.mp4', durationSec: 91 },
    };

    await pressButton('Choose from gallery');

    expect(await screen.findByText(/too long \(1:31\)/)).toBeOnTheScreen();
  });

  test('needs a title before anything is uploaded', async () => {
    await renderForm();

    await pressButton('Record a video');
    await pressButton(/^Upload 0/);

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /uploads')).toEqual([]);
  });
});

describe("the author's list", () => {
  const renderList = () => renderScreen(AuthoredShortsScreen, { user: INSTRUCTOR });

  test('has an empty state', async () => {
    fakeApi.on(LIST_ROUTE, { items: [] });
    await renderList();

    expect(await screen.findByText('No shorts yet')).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'approved' }, 'Poultry · 1,204 viewsApproved'],
    [{ status: 'rejected', reviewReason: 'Too dark.' }, 'RejectedToo dark.'],
    [
      { video: { id: 'video-1', mediaState: 'failed', failure: 'duration_exceeded' } },
      'FailedLonger than 90 seconds',
    ],
  ] as const)('shows the state of %j', async (overrides, expected) => {
    fakeApi.on(LIST_ROUTE, { items: [buildAuthoredShort(overrides)] });
    await renderList();

    expect(await screen.findByRole('button', { name: /Spot a sick hen/ })).toHaveTextContent(expected, {
      exact: false,
    });
  });

  test('drops a deleted short', async () => {
    fakeApi.on(LIST_ROUTE, { items: [buildAuthoredShort()] });
    fakeApi.on('DELETE /instructor/shorts/:id', () => fakeApi.on(LIST_ROUTE, { items: [] }));
    await renderList();

    await pressButton(/Spot a sick hen/);
    await pressButton('Delete short');
    await pressButton('Delete short');

    expect(await screen.findByText('No shorts yet')).toBeOnTheScreen();
  });
});
