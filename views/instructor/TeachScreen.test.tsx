// The Teach tab, for an instructor and for an applicant.
import { act, screen } from '@testing-library/react-native';

import { buildApplication, buildAuthoredCourseSummary, buildEarnings } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { buildUser } from '../../test/builders/user';
import { failWith, fakeApi } from '../../test/fakes/api';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { TeachScreen } from './TeachScreen';

const COURSES_ROUTE = 'GET /instructor/courses';

beforeEach(() => {
  fakeApi.on('GET /instructor/earnings', buildEarnings());
  fakeApi.on('GET /instructor/application', buildApplication());
  fakeApi.on('GET /instructor/shorts', { items: [] });
  fakeApi.on('GET /instructor/threads', { items: [] });
  fakeApi.on('GET /thread-counts', { unreadCount: 0, inboxCount: 0 });
  fakeApi.on(COURSES_ROUTE, { items: [] });
});

describe('an instructor', () => {
  const renderDashboard = () => renderScreen(TeachScreen, { user: INSTRUCTOR });

  test('sees the pending, gross, share and paid amounts', async () => {
    await renderDashboard();

    expect(await screen.findByRole('button', { name: /Pending/ })).toHaveTextContent(
      /UGX 135,000.*Gross2,520,000Your 75%1,890,000Paid1,755,000/,
    );
  });

  test('sees a rejected course first, with its reason', async () => {
    const rejectedCourse = buildAuthoredCourseSummary('Ten hives', {
      status: 'rejected',
      reviewReason: 'Too quiet.',
    });
    fakeApi.on(COURSES_ROUTE, { items: [buildAuthoredCourseSummary('Layers'), rejectedCourse] });
    await renderDashboard();

    const [firstRow] = await screen.findAllByRole('button', { name: /Ten hives|Layers/ });

    expect(firstRow).toHaveTextContent(/Ten hives.*RejectedToo quiet\./);
  });

  test('sees that the changes to a published course are in review', async () => {
    fakeApi.on(COURSES_ROUTE, {
      items: [buildAuthoredCourseSummary('Layers', { revisionStatus: 'in_review' })],
    });
    await renderDashboard();

    expect(await screen.findByText('126 learners · Changes in review')).toBeOnTheScreen();
  });

  test('sees a rejected course first when it is on the second page', async () => {
    fakeApi.on(COURSES_ROUTE, ({ query }) =>
      query.cursor
        ? { items: [buildAuthoredCourseSummary('Ten hives', { status: 'rejected' })] }
        : { items: [buildAuthoredCourseSummary('Layers')], nextCursor: 'next' },
    );
    await renderDashboard();

    await screen.findByText('Ten hives');

    expect(screen.getAllByRole('button', { name: /Ten hives|Layers/ })[0]).toHaveTextContent(/Ten hives/);
  });

  test('keeps the other sections when earnings fail to load', async () => {
    fakeApi.on('GET /instructor/earnings', failWith(500, 'internal'));
    await renderDashboard();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Create your first course' })).toBeOnTheScreen();
  });

  test('keeps the loaded dashboard under the offline banner', async () => {
    const { services } = await renderDashboard();
    await screen.findByText('UGX 135,000');

    await act(() => services.network.setConnectionType('none'));

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('UGX 135,000')).toBeOnTheScreen();
  });
});

describe('an applicant', () => {
  const pendingApplicant = buildUser({ applicationStatus: 'pending' });

  test('can start a first course', async () => {
    const { navigations } = await renderScreen(TeachScreen, { user: pendingApplicant });

    await pressButton('Create your first course');

    expect(navigations).toMatchObject([{ name: 'CourseDetailsForm' }]);
  });

  test('is offered no second course and no short', async () => {
    fakeApi.on(COURSES_ROUTE, { items: [buildAuthoredCourseSummary('Layers', { status: 'draft' })] });
    await renderScreen(TeachScreen, { user: pendingApplicant });

    await screen.findByText('Layers');

    expect(screen.queryByRole('button', { name: /New course|New short|first course/ })).not.toBeOnTheScreen();
  });

  test('sees the reason for a rejection', async () => {
    fakeApi.on(
      'GET /instructor/application',
      buildApplication({ status: 'rejected', reason: 'Add a photo.' }),
    );
    await renderScreen(TeachScreen, { user: buildUser({ applicationStatus: 'rejected' }) });

    expect(await screen.findByText('Add a photo.')).toBeOnTheScreen();
  });
});
