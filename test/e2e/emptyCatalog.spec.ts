// Courses before anything has been published.
import { expect, test } from './harness/fixtures';

test('every category says that it has no courses', async ({ server, openApp }) => {
  const page = await openApp(await server.createLearner());

  for (const category of ['Poultry', 'Piggery', 'Horticulture', 'Dairy', 'Other']) {
    const response = page.waitForResponse(new RegExp(`category=${category.toLowerCase()}`));
    await page.getByRole('radio', { name: category }).click();
    await response;

    await expect(page.getByRole('radio', { name: category })).toBeChecked();
    await expect(page.getByText('No courses in this category yet')).toBeVisible();
  }
});
