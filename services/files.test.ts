// The file service, on expo-file-system's in-memory implementation.
import { File, Paths } from 'expo-file-system';

import { createFileService } from './files';

async function keepText(text: string) {
  const files = createFileService();
  const cachedFile = new File(Paths.cache, 'picked.mp4');
  await cachedFile.write(text);
  return { files, cachedFile, storedFile: await files.keepFile(cachedFile.uri) };
}

test('a kept file moves from the cache to the documents directory', async () => {
  const { files, cachedFile, storedFile } = await keepText('0123456789');

  expect(cachedFile.exists).toBe(false);
  expect(await files.getFileUri(storedFile)).toContain(Paths.document.uri);
});

test.each([
  { offset: 4, expected: '4567' },
  { offset: 8, expected: '89' },
])('the chunk at $offset is a buffer of exactly its bytes', async ({ offset, expected }) => {
  const { files, storedFile } = await keepText('0123456789');

  const chunk = await files.readChunk(storedFile, offset, 4);

  expect(Buffer.from(chunk).toString()).toBe(expected);
});

test('a file can be deleted twice', async () => {
  const { files, storedFile } = await keepText('0123456789');

  await files.deleteFile(storedFile);
  await files.deleteFile(storedFile);

  expect(new File(await files.getFileUri(storedFile)).exists).toBe(false);
});
