// The words and photos that the server does not have yet: drafts, and the queue of messages to send.
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import type { ErrorCode, Photo, ThreadLesson } from '../api/generated';
import type { StoredFile } from '../services/files';
import { createAccountStore } from './accountStore';

export interface Draft {
  text: string;
  photo?: StoredFile;
}

/** What a message needs to start a thread. */
export interface QuestionContext {
  courseId: string;
  courseTitle: string;
  lesson?: ThreadLesson;
}

/** Its IDs are fixed when it is queued, so the server stores it once however often it is sent. */
export interface QueuedMessage extends Draft {
  id: string;
  threadId: string;
  photoId: string;
  /** Set once the server has `photo`. */
  uploadedPhoto?: Photo;
  question?: QuestionContext;
  /** Why the server refused it. It then waits for the user to send it again or delete it. */
  refusal?: ErrorCode;
}

export type QueuedQuestion = QueuedMessage & { question: QuestionContext };

interface MessageState {
  /** By thread ID for a reply, and by course ID for a new question. */
  drafts: Record<string, Draft>;
  /** Oldest first. */
  queue: QueuedMessage[];
}

const EMPTY_DRAFT: Draft = { text: '' };

export const useMessageStore = createAccountStore<MessageState>('messages', { drafts: {}, queue: [] });

export function hasContent({ text, photo }: Draft): boolean {
  return text.trim() !== '' || photo !== undefined;
}

export function isQuestion(message: QueuedMessage): message is QueuedQuestion {
  return message.question !== undefined;
}

export function useDraft(draftKey: string): Draft {
  return useMessageStore(({ drafts }) => drafts[draftKey] ?? EMPTY_DRAFT);
}

export function useQueuedMessages(threadId: string): QueuedMessage[] {
  return useMessageStore(useShallow(({ queue }) => queue.filter((message) => message.threadId === threadId)));
}

export function updateDraft(draftKey: string, change: Partial<Draft>): void {
  useMessageStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [draftKey]: { ...EMPTY_DRAFT, ...drafts[draftKey], ...change } },
  }));
}

export function discardDraft(draftKey: string): void {
  useMessageStore.setState(({ drafts: { [draftKey]: _discarded, ...drafts } }) => ({ drafts }));
}

/** Moves a draft to the queue in one write. Returns false if there was no draft, as after a double tap. */
function queueDraft(draftKey: string, threadId: string, question?: QuestionContext): boolean {
  const { drafts, queue } = useMessageStore.getState();
  const { [draftKey]: draft, ...otherDrafts } = drafts;
  if (!draft || !hasContent(draft)) return false;
  const message = {
    ...draft,
    text: draft.text.trim(),
    id: randomUUID(),
    photoId: randomUUID(),
    threadId,
    question,
  };
  useMessageStore.setState({ drafts: otherDrafts, queue: [...queue, message] });
  return true;
}

export function queueReply(threadId: string): boolean {
  return queueDraft(threadId, threadId);
}

/** Returns the ID that the thread will have, or undefined if the course has no draft. */
export function queueQuestion(question: QuestionContext): string | undefined {
  const threadId = randomUUID();
  return queueDraft(question.courseId, threadId, question) ? threadId : undefined;
}

export function updateQueuedMessage(id: string, change: Partial<QueuedMessage>): void {
  useMessageStore.setState(({ queue }) => ({
    queue: queue.map((message) => (message.id === id ? { ...message, ...change } : message)),
  }));
}

/** The server keeps the first photo that it gets for an ID, so another photo needs another ID. */
export function replaceQueuedPhoto(id: string, photo: StoredFile | undefined): void {
  updateQueuedMessage(id, { photo, photoId: randomUUID(), uploadedPhoto: undefined });
}

export function removeQueuedMessage(id: string): void {
  useMessageStore.setState(({ queue }) => ({ queue: queue.filter((message) => message.id !== id) }));
}

/** Deletes a refused message. A question takes along the follow-ups that were waiting for its thread. */
export function discardQueuedMessage({ id, threadId, question }: QueuedMessage): void {
  if (!question) return removeQueuedMessage(id);
  useMessageStore.setState(({ queue }) => ({
    queue: queue.filter((message) => message.threadId !== threadId),
  }));
  discardDraft(threadId);
}

export function isQuestionRefused(queue: QueuedMessage[], threadId: string): boolean {
  return queue.some((message) => message.threadId === threadId && message.question && message.refusal);
}

/** Returns the oldest message that can be sent: it is not refused, and neither is its thread's question. */
export function selectNextMessage({ queue }: MessageState): QueuedMessage | undefined {
  return queue.find(({ refusal, threadId }) => !refusal && !isQuestionRefused(queue, threadId));
}

export function listMessagePhotos({ drafts, queue }: MessageState): StoredFile[] {
  return [...Object.values(drafts), ...queue].flatMap(({ photo }) => photo ?? []);
}
