// The upload queue as screens see it: what an upload is doing, and the actions on it.
import { randomUUID } from 'expo-crypto';

import type { FileService } from '../services/files';
import { useIsOffline, useIsOnWifi } from '../stores/connectivityStore';
import { type KeptVideo, removeKeptVideo, usePickedVideoStore } from '../stores/pickedVideoStore';
import {
  addUpload,
  findUpload,
  listCourseUploads,
  type QueuedUpload,
  removeCancelledUpload,
  selectActiveUpload,
  updateUpload,
  type UploadTarget,
  useUploadStore,
} from '../stores/uploadStore';
import { type CourseContent, listLessons, listVideoIds } from '../utils/courseContent';
import { discardKeptVideo } from './usePickedVideos';

export type UploadActivity =
  'uploading' | 'retrying' | 'queued' | 'waitingForWifi' | 'offline' | 'paused' | 'failed';

export function useUpload(videoId: string | undefined): QueuedUpload | undefined {
  return useUploadStore((state) => findUpload(videoId, state));
}

/** The ID of the upload that is being sent now. */
export function useActiveUploadId(): string | undefined {
  const isOffline = useIsOffline();
  const isOnWifi = useIsOnWifi();
  return useUploadStore((state) => (isOffline ? undefined : selectActiveUpload(state, isOnWifi)?.id));
}

export function useUploadActivity(upload: QueuedUpload): UploadActivity {
  const isOffline = useIsOffline();
  const isOnWifi = useIsOnWifi();
  const isActive = useActiveUploadId() === upload.id;
  if (upload.failure) return 'failed';
  if (upload.isPaused) return 'paused';
  if (isOffline) return 'offline';
  if (!isOnWifi && !upload.allowsMobileData) return 'waitingForWifi';
  if (!isActive) return 'queued';
  return upload.isRetrying ? 'retrying' : 'uploading';
}

/** Clears the failure of `upload`, and returns its ID. An upload that the server has closed gets a new one. */
export function retryUpload(upload: QueuedUpload): string {
  const restart = { id: randomUUID(), isRegistered: false, sentBytes: 0 };
  const isClosed = upload.failure === 'upload_closed';
  updateUpload(upload.id, { failure: undefined, ...(isClosed && restart) });
  return isClosed ? restart.id : upload.id;
}

/** Moves `video` to the upload queue, and returns its ID. */
export function enqueueUpload(video: KeptVideo, target: UploadTarget, allowsMobileData: boolean): string {
  const id = randomUUID();
  addUpload({ id, file: video.file, target, allowsMobileData });
  removeKeptVideo(video);
  return id;
}

/** Cancels an upload and deletes its file. */
export function discardUpload(files: FileService, { id, file }: QueuedUpload): void {
  removeCancelledUpload(id);
  void files.deleteFile(file);
}

/** Discards the course's uploads and picked videos that no lesson of `content` is waiting for. */
export function discardUnusedVideos(
  files: FileService,
  courseId: string,
  content: Pick<CourseContent, 'modules'>,
): void {
  const videoIds = listVideoIds(content);
  for (const upload of listCourseUploads(useUploadStore.getState(), courseId)) {
    if (!videoIds.includes(upload.id)) discardUpload(files, upload);
  }

  const lessonIds = listLessons(content).map((lesson) => lesson.id);
  for (const video of usePickedVideoStore.getState().videos) {
    const { target } = video;
    const isOfCourse = target.kind === 'lesson' && target.courseId === courseId;
    if (isOfCourse && !lessonIds.includes(target.lessonId)) discardKeptVideo(files, video);
  }
}
