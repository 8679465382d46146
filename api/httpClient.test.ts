// Authorization, error conversion and reachability around a request.
import { getIsOffline } from '../stores/connectivityStore';
import { useSessionStore } from '../stores/sessionStore';
import { SESSION_TOKEN, signInAs } from '../test/builders/user';
import { failWith, fakeApi, NO_RESPONSE } from '../test/fakes/api';
import { getCurrentUser } from './generated';
import { checkReachability } from './reachability';

beforeEach(() => signInAs());

test('sends the session token as a bearer header', async () => {
  fakeApi.on('GET /me', {});
  await getCurrentUser();

  expect(fakeApi.getRequests('GET /me')[0]?.token).toBe(SESSION_TOKEN);
});

test("rejects with the server's code, status and retry delay", async () => {
  fakeApi.on('GET /me', failWith(429, 'rate_limited', { retryAfterSec: 30 }));

  await expect(getCurrentUser()).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSec: 30,
  });
});

test('a 401 ends the session', async () => {
  fakeApi.on('GET /me', failWith(401, 'unauthenticated'));
  await expect(getCurrentUser()).rejects.toThrow();

  expect(useSessionStore.getState()).toEqual({ token: null, hasExpired: true });
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  fakeApi.on('GET /me', () => {
    useSessionStore.setState({ token: 'new-token' });
    return failWith(401, 'unauthenticated');
  });
  await expect(getCurrentUser()).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('new-token');
});

test('one timeout does not count as offline while the server answers', async () => {
  fakeApi.on('GET /me', NO_RESPONSE);
  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'no_response' });
  await checkReachability();

  expect(getIsOffline()).toBe(false);
});

test('an aborted request rejects as cancelled', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(getCurrentUser({ signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
});
