// The upload queue as screens see it: what an upload is doing, and the actions on it.
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { FileService } from '../services/files';
import { useIsOffline, useIsOnWifi } from '../stores/connectivityStore';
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
import { useServices } from './useServices';

export type UploadActivity =
  'uploading' | 'retrying' | 'queued' | 'waitingForWifi' | 'offline' | 'paused' | 'failed';

interface NewUpload {
  uri: string;
  target: UploadTarget;
  allowsMobileData: boolean;
}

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

/** Keeps a picked video and queues it. The mutation resolves to the ID of the video. */
export function useEnqueueUpload(onSuccess?: (videoId: string) => void) {
  const { files } = useServices();
  return useMutation({
    mutationFn: async ({ uri, ...upload }: NewUpload) => {
      const id = randomUUID();
      addUpload({ id, file: await files.keepFile(uri), ...upload });
      return id;
    },
    onSuccess,
  });
}

/** Cancels an upload and deletes its file. Does nothing for a video that is not in the queue. */
export function discardUpload(files: FileService, id: string): void {
  const upload = findUpload(id);
  if (!upload) return;
  removeCancelledUpload(id);
  void files.deleteFile(upload.file);
}

export function discardCourseUploads(files: FileService, courseId: string): void {
  listCourseUploads(useUploadStore.getState(), courseId).forEach(({ id }) => discardUpload(files, id));
}
