// The steps that a reviewer takes on screen.
import type { Page } from '@playwright/test';

export async function openQueue(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: /^Review/ }).click();
  await page.getByRole('tab', { name }).click();
}

export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}
