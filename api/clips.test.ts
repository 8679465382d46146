// Reuse and renewal of signed URLs.
import { buildLesson, buildPlayback } from '../test/builders/catalog';
import { fakeApi } from '../test/fakes/api';
import { createClip } from './clips';

const PLAYBACK_ROUTE = 'GET /lessons/lesson-1/playback';
const fetchUrl = async (isRenewal = false) =>
  (await createClip('lesson', buildLesson(1)).fetchPlayback(isRenewal)).url;

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on(PLAYBACK_ROUTE, () => buildPlayback(`url-${fakeApi.getRequests(PLAYBACK_ROUTE).length}`));
});

afterEach(() => jest.useRealTimers());

test.each([
  { ageMinutes: 58, expected: 'url-1' },
  { ageMinutes: 60, expected: 'url-2' },
])('after $ageMinutes min the URL is $expected', async ({ ageMinutes, expected }) => {
  await fetchUrl();

  jest.advanceTimersByTime(ageMinutes * 60_000);

  expect(await fetchUrl()).toBe(expected);
});

test("a URL is reused when the phone's clock is ahead of its expiry", async () => {
  fakeApi.on(PLAYBACK_ROUTE, buildPlayback('url', { expiresAt: '2020-01-01T00:00:00Z' }));
  await fetchUrl();

  await fetchUrl();

  expect(fakeApi.getRequests(PLAYBACK_ROUTE)).toHaveLength(1);
});

test('a renewal replaces a URL that is still valid', async () => {
  await fetchUrl();

  expect(await fetchUrl(true)).toBe('url-2');
});
