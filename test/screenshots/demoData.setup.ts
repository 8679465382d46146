// Runs before the captures.
import { test } from '@playwright/test';

import { hasRecentDemoData, loadDemoData } from './harness/demoData';

test('load the demo data', async () => {
  test.setTimeout(20 * 60_000);
  if (!hasRecentDemoData()) await loadDemoData();
});
