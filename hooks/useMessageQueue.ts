// Sends the queued messages one at a time, in order, while the phone is online.
import { useEffect } from 'react';

import { createMessage, createThread, type Photo } from '../api/generated';
import { getRefusalCode, startQueueWorker } from '../api/queueWorker';
import { retryRequest } from '../api/retryRequest';
import { uploadPhoto } from '../api/uploadPhoto';
import { i18n } from '../locales/i18n';
import type { FileService } from '../services/files';
import {
  type QueuedMessage,
  removeQueuedMessage,
  selectNextMessage,
  updateQueuedMessage,
  useMessageStore,
} from '../stores/messageStore';
import { showToast } from '../stores/toastStore';
import { cacheCreatedThread, cacheSentMessage, refreshThread } from './useThreads';
import { useServices } from './useServices';

/** The result is saved, so that a retry of the message does not spend data on its photo again. */
async function uploadPhotoOnce(files: FileService, queued: QueuedMessage, signal: AbortSignal) {
  const { id, photo: file, photoId } = queued;
  if (!file || queued.uploadedPhoto) return queued.uploadedPhoto;
  const uploadedPhoto = await retryRequest(
    () => uploadPhoto(files, { id: photoId, purpose: 'message', file }),
    signal,
  );
  updateQueuedMessage(id, { uploadedPhoto });
  return uploadedPhoto;
}

async function postMessage(queued: QueuedMessage, photo: Photo | undefined, signal: AbortSignal) {
  const { id, threadId, text, question } = queued;
  const message = { id, text, photoId: photo?.id };
  if (!question) return cacheSentMessage(await createMessage(threadId, message, { signal }));

  const { courseId, lesson } = question;
  const request = { id: threadId, courseId, lessonId: lesson?.id, positionSec: lesson?.positionSec, message };
  const thread = await createThread(request, { signal });
  const { learner, askedAt } = thread;
  cacheCreatedThread(thread);
  cacheSentMessage({ id, threadId, sequence: 1, senderId: learner.id, text, photo, sentAt: askedAt });
}

async function sendMessage(files: FileService, message: QueuedMessage, signal: AbortSignal): Promise<void> {
  const photo = await uploadPhotoOnce(files, message, signal);
  await retryRequest(() => postMessage(message, photo, signal), signal);
  removeQueuedMessage(message.id);
  refreshThread(message.threadId);
}

function markRefused({ id, threadId }: QueuedMessage, error: unknown): void {
  // Only reading the photo's file can fail before a request.
  const refusal = getRefusalCode(error) ?? 'photo_unreadable';
  // The server deletes an unused photo after a while, so a later attempt uploads it again.
  updateQueuedMessage(id, { refusal, uploadedPhoto: undefined });
  refreshThread(threadId);
  showToast(i18n.t('questions:message.refused'), 'error');
}

/** Mount once, behind sign-in. Unmounting aborts the send, so that it cannot continue under another account. */
export function useMessageQueue(): void {
  const { files } = useServices();
  useEffect(
    () =>
      startQueueWorker({
        stores: [useMessageStore],
        selectJob: () => selectNextMessage(useMessageStore.getState()),
        runJob: (message, signal) => sendMessage(files, message, signal),
        handleFailure: markRefused,
      }),
    [files],
  );
}
