// Conditional reads, against a server that tags each body with its version.
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { fakeApi } from '../test/fakes/api';
import { createFakeServices } from '../test/fakes/services';
import { listLibraryCourses } from './generated';
import { clearSavedResponses, MAX_RESPONSE_COUNT } from './revalidation';
import { endSession } from './session';

let version: number;
let statuses: number[];

async function respondConditionally(config: InternalAxiosRequestConfig) {
  const etag = `W/"${version}"`;
  const status = config.headers['If-None-Match'] === etag ? 304 : 200;
  statuses.push(status);
  const response = { config, status, statusText: '', headers: { etag }, data: '' };
  if (status === 304) throw new AxiosError('not modified', undefined, config, undefined, response);
  return { ...response, data: JSON.stringify({ version }) };
}

beforeEach(async () => {
  version = 1;
  statuses = [];
  clearSavedResponses();
  jest.spyOn(fakeApi, 'respond').mockImplementation(respondConditionally);
  await listLibraryCourses();
});

test('an unchanged read gets its body from the previous response', async () => {
  expect(await listLibraryCourses()).toEqual({ version: 1 });
  expect(statuses).toEqual([200, 304]);
});

test('a changed read replaces the saved body', async () => {
  version = 2;
  await listLibraryCourses();

  expect(await listLibraryCourses()).toEqual({ version: 2 });
  expect(statuses).toEqual([200, 200, 304]);
});

test('each query string has its own saved response', async () => {
  await listLibraryCourses({ cursor: 'next' });

  expect(statuses).toEqual([200, 200]);
});

test('the least recently used response is evicted', async () => {
  for (let index = 0; index < MAX_RESPONSE_COUNT; index++) await listLibraryCourses({ cursor: `${index}` });
  await listLibraryCourses();

  expect(statuses).not.toContain(304);
});

test('signing out removes the saved responses', async () => {
  await endSession(createFakeServices());
  await listLibraryCourses();

  expect(statuses).toEqual([200, 200]);
});
