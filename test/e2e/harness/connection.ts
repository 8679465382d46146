// Controls the connection of a phone that `openApp` opened. The changes outlast a reload.
import type { Page } from '@playwright/test';

import type { ConnectionType } from '../../../services/network';

// Media is left alone, because the browser has no equivalent of the phone's image cache.
const API_REQUESTS = /^http:\/\/[^/]+\/(v1\/|healthz)/;

/** Makes every API request fail while the phone still reports a connection, as with an empty data bundle. */
export async function blockApiRequests(page: Page): Promise<void> {
  await page.route(API_REQUESTS, (route) => route.abort('timedout'));
}

export async function unblockApiRequests(page: Page): Promise<void> {
  await page.unroute(API_REQUESTS);
}

/** `none` is airplane mode. */
export async function setConnectionType(page: Page, connectionType: ConnectionType): Promise<void> {
  await (connectionType === 'none' ? blockApiRequests(page) : unblockApiRequests(page));
  await page.evaluate((type) => window.setConnectionType(type), connectionType);
}
