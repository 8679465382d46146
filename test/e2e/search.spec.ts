// Searching the catalog, against the real server.
import { publishCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { expect, test } from './harness/fixtures';
import { getButton } from './steps/learner';

test('a misspelt word finds its course, which a language filter then excludes', async ({
  server,
  openApp,
}) => {
  const author = await createInstructor(server);
  const lessonTitles = ['Introduction'];
  await Promise.all([
    publishCourse(server, author, { lessonTitles }),
    publishCourse(server, author, {
      lessonTitles,
      title: 'Start a piggery',
      category: 'piggery',
      spokenLanguage: 'lg',
    }),
  ]);
  const page = await openApp(await server.createLearner());
  await getButton(page, 'Search').click();

  await page.getByLabel('Search courses').fill('Pigery ');

  await expect(getButton(page, /UGX/)).toHaveText([/Start a piggery/]);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByText('No course matches')).toBeVisible();
});
