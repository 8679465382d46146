// Creates buyers, questions and replies through the API.
import { randomUUID } from 'node:crypto';

import type { Thread, ThreadRequest } from '../../../api/generated';
import type { Account, DevServer } from '../harness/devServer';
import { buyCourse, publishCourse } from './courses';
import { createInstructor } from './instructors';

/** Returns a published course of one lesson, with its instructor and a learner who has bought it. */
export async function createCourseWithBuyer(server: DevServer) {
  const instructor = await createInstructor(server);
  const course = await publishCourse(server, instructor, { lessonTitles: ['Setting up the brooder'] });
  const learner = await server.createLearner();
  await buyCourse(learner, course);
  return { instructor, course, learner };
}

export function askQuestion(
  learner: Account,
  courseId: string,
  text: string,
  {
    photoId,
    ...lessonReference
  }: Pick<ThreadRequest, 'lessonId' | 'positionSec'> & { photoId?: string } = {},
): Promise<Thread> {
  const message = { id: randomUUID(), text, photoId };
  return learner.post<Thread>('/threads', { id: randomUUID(), courseId, message, ...lessonReference });
}

export async function sendReply(sender: Account, thread: Thread, text: string): Promise<void> {
  await sender.post(`/threads/${thread.id}/messages`, { id: randomUUID(), text });
}
