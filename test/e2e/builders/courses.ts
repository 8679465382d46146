// Creates, publishes and buys courses through the API.
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  AuthoredCourse,
  CourseDetail,
  CourseDetails,
  CourseDraft,
  CourseSubmission,
  Purchase,
} from '../../../api/generated';
import type { Account, DevServer } from '../harness/devServer';
import { uploadVideo } from './media';

type CourseOptions = Partial<CourseDetails> & {
  lessonTitles?: string[];
  /** A ready video for every lesson to share. */
  videoId?: string;
};

const DEFAULT_DETAILS: CourseDetails = {
  title: 'Your first 500 layers',
  category: 'poultry',
  description: 'Build the house, brood the chicks and keep feed costs under control.',
  priceUgx: 20_000,
  spokenLanguage: 'en',
};

/** Creates a draft with one module, whose lessons are ready. */
export async function createDraftCourse(
  author: Account,
  {
    lessonTitles = ['What 500 layers really cost', 'Building the house'],
    videoId,
    ...overrides
  }: CourseOptions = {},
): Promise<AuthoredCourse> {
  const details = { ...DEFAULT_DETAILS, ...overrides };
  const { id, version } = await author.post<AuthoredCourse>('/instructor/courses', {
    id: randomUUID(),
    details,
  });
  const lessons = await Promise.all(
    lessonTitles.map(async (title) => ({
      id: randomUUID(),
      title,
      videoId: videoId ?? (await uploadVideo(author, 'lesson')),
    })),
  );
  const draft: CourseDraft = {
    baseVersion: version,
    details,
    modules: [{ id: randomUUID(), title: 'Before the chicks arrive', lessons }],
  };
  return author.put<AuthoredCourse>(`/instructor/courses/${id}/draft`, draft);
}

export async function submitCourse(author: Account, options?: CourseOptions): Promise<AuthoredCourse> {
  const { id } = await createDraftCourse(author, options);
  return author.post<AuthoredCourse>(`/instructor/courses/${id}/submission`);
}

export async function publishCourse(
  server: DevServer,
  author: Account,
  options?: CourseOptions,
): Promise<CourseDetail> {
  const { id } = await submitCourse(author, options);
  const reviewer = await server.getReviewer();
  const { submissionId } = await reviewer.get<CourseSubmission>(`/review/courses/${id}`);
  await reviewer.post(`/review/courses/${id}/decision`, { submissionId, decision: 'approve' });
  return author.get<CourseDetail>(`/courses/${id}`);
}

/** Pays with MTN, and waits for the gateway's callback. */
export async function buyCourse(buyer: Account, course: CourseDetail): Promise<Purchase> {
  const { id } = await buyer.post<Purchase>('/purchases', {
    idempotencyKey: randomUUID(),
    courseId: course.id,
    network: 'MTN',
    payerPhone: buyer.user.phone,
    amountUgx: course.priceUgx,
  });
  const getPurchase = () => buyer.get<Purchase>(`/purchases/${id}`);
  await expect.poll(getPurchase, { intervals: [200] }).toMatchObject({ status: 'succeeded' });
  return getPurchase();
}
