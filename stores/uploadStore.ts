// The videos that wait on the phone to be uploaded. The queue survives a restart.
import type { Category, ErrorCode } from '../api/generated';
import type { StoredFile } from '../services/files';
import { updateTransferRate } from '../utils/transferRate';
import { createAccountStore } from './accountStore';

interface LessonUploadTarget {
  kind: 'lesson';
  courseId: string;
  /** The lesson's earlier video, which it gets back if the upload is cancelled. */
  replacedVideoId?: string;
}

export type UploadTarget = LessonUploadTarget | { kind: 'short'; title: string; category: Category };

export interface QueuedUpload {
  /** Client-generated; also the ID of the video. */
  id: string;
  file: StoredFile;
  target: UploadTarget;
  allowsMobileData: boolean;
  sentBytes: number;
  bytesPerSec?: number;
  /** Whether the server knows the ID. Until then a course draft cannot name it. */
  isRegistered?: boolean;
  isPaused?: boolean;
  isRetrying?: boolean;
  /** Why the upload stopped, until the user tries again. */
  failure?: ErrorCode | 'file_unreadable';
}

interface UploadState {
  uploads: QueuedUpload[];
  /** Cancelled uploads that the server has not been told about. */
  cancelledIds: string[];
  /** The latest upload that finished, which a response that was already on its way calls `uploading`. */
  lastFinishedId?: string;
}

export const useUploadStore = createAccountStore<UploadState>('uploads', { uploads: [], cancelledIds: [] });

export function findUpload(
  id: string | undefined,
  state = useUploadStore.getState(),
): QueuedUpload | undefined {
  return state.uploads.find((upload) => upload.id === id);
}

/** The upload that is sent while the phone is online: the oldest that may run on this connection. */
export function selectActiveUpload({ uploads }: UploadState, isOnWifi: boolean): QueuedUpload | undefined {
  return uploads.find(
    (upload) => !upload.isPaused && !upload.failure && (isOnWifi || upload.allowsMobileData),
  );
}

export function listCourseUploads({ uploads }: UploadState, courseId: string): QueuedUpload[] {
  return uploads.filter(({ target }) => target.kind === 'lesson' && target.courseId === courseId);
}

export function listUnregisteredIds({ uploads }: UploadState): string[] {
  return uploads.filter((upload) => !upload.isRegistered).map((upload) => upload.id);
}

export function addUpload(upload: Omit<QueuedUpload, 'sentBytes'>): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, { ...upload, sentBytes: 0 }] }));
}

export function updateUpload(id: string, changes: Partial<QueuedUpload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function recordSentChunk(id: string, sizeBytes: number, elapsedMs: number): void {
  const upload = findUpload(id);
  if (!upload) return;
  updateUpload(id, {
    sentBytes: upload.sentBytes + sizeBytes,
    bytesPerSec: updateTransferRate(upload.bytesPerSec, sizeBytes, elapsedMs),
    isRetrying: false,
  });
}

export function removeFinishedUpload(id: string): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
    lastFinishedId: id,
  }));
}

export function removeCancelledUpload(id: string): void {
  useUploadStore.setState(({ uploads, cancelledIds }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
    cancelledIds: [...cancelledIds, id],
  }));
}

export function confirmCancellation(id: string): void {
  useUploadStore.setState(({ cancelledIds }) => ({
    cancelledIds: cancelledIds.filter((cancelledId) => cancelledId !== id),
  }));
}
