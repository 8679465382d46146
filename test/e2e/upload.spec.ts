// Uploads from the phone, through the real chunk store and transcoder.
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { PendingShortPage } from '../../api/generated';
import { createDraftCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { expect, test } from './harness/fixtures';
import { VIDEO_PATH } from './harness/paths';
import {
  addLesson,
  chooseFromGallery,
  getLessonRow,
  openCourseEditor,
  openTeachTab,
  pressButton,
  TRANSCODE_TIMEOUT,
} from './steps/instructor';

const CHUNK_SIZE_BYTES = 512 * 1024;
const CHUNK_URL = /\/chunks\/(\d+)$/;

/** Writes 3 seconds of noise, which fill about 6 chunks. */
function generateLargeVideo(outputPath: string): void {
  const input = ['-f', 'lavfi', '-i', 'testsrc2=size=640x360:duration=3,noise=alls=40:allf=t'];
  execFileSync('ffmpeg', ['-v', 'error', ...input, '-preset', 'ultrafast', '-b:v', '8M', outputPath]);
}

test('an upload interrupted halfway resumes after a restart without resending a chunk', async ({
  server,
  openApp,
}, testInfo) => {
  const videoPath = testInfo.outputPath('large.mp4');
  generateLargeVideo(videoPath);
  const content = await readFile(videoPath);
  const chunkCount = Math.ceil(content.length / CHUNK_SIZE_BYTES);
  const instructor = await createInstructor(server);
  await createDraftCourse(instructor, { title: 'Low-cost pig feed', lessonTitles: [] });
  const page = await openApp(instructor);

  const sentChunks: Buffer[] = [];
  let chunkLimit = Math.floor(chunkCount / 2);
  await page.route(CHUNK_URL, (route) => {
    if (sentChunks.length >= chunkLimit) return route.abort('connectionreset');
    sentChunks.push(route.request().postDataBuffer() ?? Buffer.alloc(0));
    return route.continue();
  });
  await openCourseEditor(page, 'Low-cost pig feed');
  await addLesson(page, 'Mixing by hand', videoPath);
  await expect(getLessonRow(page, 'Mixing by hand')).toContainText('Trying again');
  expect(sentChunks.length).toBeGreaterThan(1);

  await page.goto('about:blank');
  chunkLimit = Infinity;
  await page.goto('/');
  await openCourseEditor(page, 'Low-cost pig feed');

  await expect(getLessonRow(page, 'Mixing by hand')).toContainText('Ready', TRANSCODE_TIMEOUT);
  expect(sentChunks).toHaveLength(chunkCount);
  expect(Buffer.concat(sentChunks).equals(content)).toBe(true);
});

test('a new short is uploaded and reaches the review queue', async ({ server, openApp }) => {
  const page = await openApp(await createInstructor(server), { connectionType: 'cellular' });
  await openTeachTab(page);
  await pressButton(page, 'New short');
  await chooseFromGallery(page, VIDEO_PATH);
  await page.getByLabel('Title', { exact: true }).fill('Clean water every day');
  await page.getByRole('radio', { name: 'Poultry' }).last().click();

  await pressButton(page, /^Upload \d/);

  await expect(page.getByRole('button', { name: 'Clean water every day' })).toContainText(
    'In review',
    TRANSCODE_TIMEOUT,
  );
  const queue = await (await server.getReviewer()).get<PendingShortPage>('/review/shorts');
  expect(queue.items).toMatchObject([{ title: 'Clean water every day', category: 'poultry' }]);
});
