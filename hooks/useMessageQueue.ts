// Sends the queued messages one at a time, in order, while the phone is online.
import { useEffect } from 'react';

import { ApiError, hasErrorCode, isTransientError } from '../api/apiError';
import { createMessage, createThread, type ErrorCode } from '../api/generated';
import { uploadPhoto } from '../api/uploadPhoto';
import type { FileService } from '../services/files';
import { useIsOffline } from '../stores/connectivityStore';
import {
  type QueuedMessage,
  removeQueuedMessage,
  selectNextMessage,
  updateQueuedMessage,
  useMessageStore,
} from '../stores/messageStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { cacheCreatedThread, cacheSentMessage, refreshThread } from './threads';
import { useServices } from './useServices';

async function sendMessage(files: FileService, queued: QueuedMessage, signal: AbortSignal): Promise<void> {
  const { id, threadId, text, photo: file, photoId, question } = queued;
  const photo = file && (await uploadPhoto(files, { id: photoId, purpose: 'message', file }));
  const message = { id, text, photoId: photo?.id };
  if (!question) return cacheSentMessage(await createMessage(threadId, message, { signal }));

  const { courseId, lesson } = question;
  const request = { id: threadId, courseId, lessonId: lesson?.id, positionSec: lesson?.positionSec, message };
  const thread = await createThread(request, { signal });
  cacheCreatedThread(thread);
  cacheSentMessage({
    id,
    threadId,
    sequence: 1,
    senderId: thread.learner.id,
    text,
    photo,
    sentAt: thread.askedAt,
  });
}

/** Returns the reason of a failure that a retry would repeat. */
function getRefusal(error: unknown): ErrorCode | undefined {
  if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) return undefined;
  // Only reading the photo's file can fail before a request.
  return error instanceof ApiError ? (error.code as ErrorCode) : 'photo_unreadable';
}

/** Retries until the server accepts or refuses `message`, or the returned function is called. */
function startSending(files: FileService, message: QueuedMessage): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptSend(attemptCount: number) {
    try {
      await sendMessage(files, message, controller.signal);
      removeQueuedMessage(message.id);
      refreshThread(message.threadId);
    } catch (error) {
      if (controller.signal.aborted) return;
      const refusal = getRefusal(error);
      if (refusal) {
        updateQueuedMessage(message.id, { refusal });
        return refreshThread(message.threadId);
      }
      const retryAfterMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
      const delayMs = Math.max(retryAfterMs, getBackoffDelayMs(attemptCount, Math.random()));
      retryTimer = setTimeout(() => void attemptSend(attemptCount + 1), delayMs);
    }
  }

  void attemptSend(1);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}

/** Mount once, behind sign-in. Unmounting aborts the send, so that it cannot continue under another account. */
export function useMessageQueue(): void {
  const { files } = useServices();
  const isOffline = useIsOffline();
  const message = useMessageStore(selectNextMessage);

  useEffect(() => {
    if (message && !isOffline) return startSending(files, message);
  }, [files, isOffline, message]);
}
