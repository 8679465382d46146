import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { NotificationTarget } from '../../api/generated';
import { buildMessage, buildThread } from '../../test/builders/thread';
import { buildUser } from '../../test/builders/user';
import { fakeApi } from '../../test/fakes/api';
import { FAKE_PUSH_TOKEN } from '../../test/fakes/notifications';
import { createFakeServices } from '../../test/fakes/services';
import { serveThreads } from '../../test/fakes/threads';
import { renderApp } from '../../test/renderApp';
import { renderScreen } from '../../test/renderScreen';
import { NotificationRouter } from './NotificationRouter';

const SET_TOKEN = 'PUT /auth/sessions/current/push-token';
const DELETE_TOKEN = 'DELETE /auth/sessions/current/push-token';
const INSTRUCTOR = buildUser({ role: 'instructor', applicationStatus: 'approved' });

const waitForRegistration = () =>
  waitFor(() => expect(fakeApi.getRequests(SET_TOKEN)[0]?.body).toEqual({ token: FAKE_PUSH_TOKEN }));

beforeEach(() => {
  fakeApi.on(SET_TOKEN, undefined);
  fakeApi.on(DELETE_TOKEN, undefined);
});

test.each<[NotificationTarget, string, object | undefined]>([
  ['thread', 'Thread', { threadId: 'id-1' }],
  ['application', 'InstructorApplication', undefined],
  ['authored_course', 'CourseEditor', { courseId: 'id-1' }],
  ['authored_shorts', 'AuthoredShorts', undefined],
  ['course', 'CourseDetail', { courseId: 'id-1' }],
  ['purchase', 'Receipt', { purchaseId: 'id-1' }],
  ['earnings', 'Earnings', undefined],
])('a tap on a notification for %s opens %s', async (target, name, params) => {
  const { services, navigations } = await renderScreen(NotificationRouter);

  await act(() => services.notifications.tapNotification({ target, id: 'id-1' }));

  expect(navigations).toEqual([{ name, params }]);
});

test('a tap for the screen that is already open does not open it again', async () => {
  serveThreads([buildThread()], [buildMessage()]);
  const { services } = await renderApp({ user: buildUser() });
  await screen.findByText('My Library');
  const tapNotification = () =>
    act(() => services.notifications.tapNotification({ target: 'thread', id: 'thread-1' }));
  await tapNotification();
  await screen.findByText('Is the brooder too cold?');

  await tapNotification();

  expect(screen.getAllByLabelText('Write a message', { includeHiddenElements: true })).toHaveLength(1);
});

test('starting the app registers a permitted phone without a prompt', async () => {
  const services = createFakeServices();
  services.notifications.isGranted = true;

  await renderScreen(NotificationRouter, { services });

  await waitForRegistration();
  expect(services.notifications.promptCount).toBe(0);
});

test('an approval prompts for permission, and accepting registers the token', async () => {
  const services = createFakeServices();
  services.notifications.isPromptAccepted = true;

  await renderScreen(NotificationRouter, { services, user: INSTRUCTOR });

  await waitForRegistration();
});

test('a denial is not asked again', async () => {
  const { services } = await renderScreen(NotificationRouter, { user: INSTRUCTOR });
  await waitFor(() => expect(services.notifications.promptCount).toBe(1));

  await screen.unmount();
  await renderScreen(NotificationRouter, { services, user: INSTRUCTOR });

  expect(services.notifications.promptCount).toBe(1);
  expect(fakeApi.getRequests(SET_TOKEN)).toEqual([]);
});

test('withdrawing the permission in the settings removes the token', async () => {
  const services = createFakeServices();
  services.notifications.isGranted = true;
  await renderScreen(NotificationRouter, { services });
  await waitForRegistration();

  await act(() => focusManager.setFocused(false));
  services.notifications.isGranted = false;
  await act(() => focusManager.setFocused(true));

  await waitFor(() => expect(fakeApi.getRequests(DELETE_TOKEN)).toHaveLength(1));
});
