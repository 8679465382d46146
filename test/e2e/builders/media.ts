// Uploads media through the API, and waits for the real pipeline.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Photo, PhotoPurpose, Upload, VideoKind } from '../../../api/generated';
import type { Account } from '../harness/devServer';
import { PHOTO_PATH, VIDEO_PATH } from '../harness/paths';

const TRANSCODE_TIMEOUT_MS = 120_000;

/** Returns the ID of a video that is ready to play. */
export async function uploadVideo(owner: Account, kind: VideoKind, videoPath = VIDEO_PATH): Promise<string> {
  const id = randomUUID();
  const content = await readFile(videoPath);
  const { chunkCount, chunkSizeBytes } = await owner.post<Upload>('/uploads', {
    id,
    kind,
    sizeBytes: content.length,
  });
  for (let index = 0; index < chunkCount; index++) {
    await owner.put(
      `/uploads/${id}/chunks/${index}`,
      content.subarray(index * chunkSizeBytes, (index + 1) * chunkSizeBytes),
    );
  }
  await owner.post(`/uploads/${id}/completion`);

  const getMediaState = async () => (await owner.get<Upload>(`/uploads/${id}`)).video.mediaState;
  await expect.poll(getMediaState, { timeout: TRANSCODE_TIMEOUT_MS, intervals: [200] }).toBe('ready');
  return id;
}

export async function uploadPhoto(
  owner: Account,
  purpose: PhotoPurpose,
  photoPath = PHOTO_PATH,
): Promise<Photo> {
  return owner.put<Photo>(`/photos/${randomUUID()}?purpose=${purpose}`, await readFile(photoPath));
}
