// Changes the server's responses, to bring a screen into a state that the demo data lacks.
import { once } from 'node:events';

import type { Page } from '@playwright/test';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../constants/limits';

/** A path under /v1, as in `/threads` or `/threads/*`, where `*` is one segment. */
export type PathPattern = `/${string}`;

const MAX_FIELD_LENGTHS: Record<string, number | undefined> = {
  name: MAX_NAME_LENGTH,
  instructorName: MAX_NAME_LENGTH,
  title: MAX_TITLE_LENGTH,
  courseTitle: MAX_TITLE_LENGTH,
  text: MAX_MESSAGE_LENGTH,
  reason: MAX_MESSAGE_LENGTH,
  reviewReason: MAX_MESSAGE_LENGTH,
  blockedReason: MAX_MESSAGE_LENGTH,
  bio: MAX_DESCRIPTION_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
};

function createMatcher(patterns: PathPattern[]): (url: URL) => boolean {
  const expression = new RegExp(`^/v1(${patterns.join('|').replaceAll('*', '[^/]+')})$`);
  return (url) => expression.test(url.pathname);
}

/** Leaves GET requests unanswered until `signal` aborts, and from then on fails them with status 500. */
export async function holdRequests(page: Page, patterns: PathPattern[], signal: AbortSignal): Promise<void> {
  const aborted = once(signal, 'abort');
  await page.route(createMatcher(patterns), async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    await aborted;
    await route.fulfill({ status: 500, json: { code: 'internal', message: 'simulated fault' } });
  });
}

/** Passes the JSON of each successful GET request through `rewriteBody`. */
export async function rewriteResponses<Body>(
  page: Page,
  patterns: PathPattern[],
  rewriteBody: (body: Body) => unknown,
): Promise<void> {
  await page.route(createMatcher(patterns), async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    const isJson = response.ok() && response.headers()['content-type']?.startsWith('application/json');
    await route.fulfill({ response, json: isJson ? rewriteBody(await response.json()) : undefined });
  });
}

/** Repeats each text that users write up to its limit, so that it still starts as it did. */
function lengthenTexts(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body), (key, value: unknown) => {
    const maxLength = MAX_FIELD_LENGTHS[key];
    return maxLength && value && typeof value === 'string' ? value.padEnd(maxLength, ` ${value}`) : value;
  });
}

export function lengthenAllTexts(page: Page): Promise<void> {
  return rewriteResponses(page, ['/*', '/*/*', '/*/*/*'], lengthenTexts);
}
