// Builds threads and messages for tests. By default the user of `buildUser` is the learner.
import type { Message, Thread } from '../../api/generated';

const HOUR_MS = 60 * 60 * 1000;

/** Returns the instant that is `hours` from now, which may be negative. */
export function getInstantInHours(hours: number): string {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    courseId: 'course-1',
    courseTitle: 'Your first 500 layers',
    learner: { id: 'user-1', name: 'David Kato' },
    instructor: { id: 'instructor-1', name: 'Sarah Namuli' },
    status: 'waiting',
    excerpt: 'Is the brooder too cold?',
    isUnread: false,
    askedAt: getInstantInHours(-5),
    dueAt: getInstantInHours(43),
    lastMessageAt: getInstantInHours(-5),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    sequence: 1,
    senderId: 'user-1',
    text: 'Is the brooder too cold?',
    sentAt: getInstantInHours(-5),
    ...overrides,
  };
}
