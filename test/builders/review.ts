// Builds the items of the review queues, and serves the queues from the fake API.
import type {
  CourseSubmission,
  PendingApplication,
  PendingCourse,
  PendingShort,
  ReviewCounts,
  Revision,
  RevisionLesson,
  Video,
} from '../../api/generated';
import { fakeApi } from '../fakes/api';
import { buildUser } from './user';

export const REVIEWER = buildUser({ id: 'reviewer-1', role: 'reviewer' });

const AUTHOR = { id: 'author-1', name: 'Sarah Namuli' };
const SUBMITTED_AT = '2027-01-04T08:00:00Z';
const PICTURE = { smallUrl: 'https://ensigo.test/small.jpg', largeUrl: 'https://ensigo.test/large.jpg' };

function buildReadyVideo(id: string): Video {
  return { id, mediaState: 'ready', durationSec: 300, sizeBytes: 18_000_000, poster: PICTURE };
}

export function buildPendingApplication(
  name: string,
  overrides: Partial<PendingApplication> = {},
): PendingApplication {
  return {
    id: name,
    submissionId: `submission of ${name}`,
    applicant: { id: `user ${name}`, name },
    phone: '+256772000111',
    bio: `Bio of ${name}`,
    enterprises: ['piggery'],
    yearsFarming: 8,
    district: 'Gulu',
    photos: [{ id: 'photo-1', ...PICTURE, width: 800, height: 600 }],
    submittedAt: SUBMITTED_AT,
    ...overrides,
  };
}

export function buildPendingShort(title: string): PendingShort {
  const video = buildReadyVideo(`video of ${title}`);
  return {
    id: title,
    submissionId: video.id,
    title,
    category: 'dairy',
    author: AUTHOR,
    video,
    submittedAt: SUBMITTED_AT,
  };
}

export function buildPendingCourse(title: string): PendingCourse {
  return {
    id: title,
    title,
    category: 'poultry',
    thumbnail: PICTURE,
    author: AUTHOR,
    priceUgx: 20_000,
    lessonCount: 2,
    isUpdate: false,
    isAuthorApproved: true,
    submittedAt: SUBMITTED_AT,
  };
}

export function buildSubmittedLesson(
  id: string,
  { title = id, videoId = `video of ${id}` } = {},
): RevisionLesson {
  return { id, title, video: buildReadyVideo(videoId) };
}

export function buildSubmittedRevision(
  details: Partial<Revision['details']> = {},
  lessons = [buildSubmittedLesson('Housing'), buildSubmittedLesson('Feeding')],
): Revision {
  return {
    details: {
      title: 'Layers',
      category: 'poultry',
      description: 'From chicks to eggs.',
      priceUgx: 20_000,
      spokenLanguage: 'en',
      ...details,
    },
    thumbnail: PICTURE,
    modules: [{ id: 'module-1', title: 'Getting started', lessons }],
  };
}

export function buildCourseSubmission(
  title: string,
  overrides: Partial<CourseSubmission> = {},
): CourseSubmission {
  return {
    id: title,
    submissionId: `submission of ${title}`,
    author: AUTHOR,
    isAuthorApproved: true,
    submitted: buildSubmittedRevision({ title }),
    submittedAt: SUBMITTED_AT,
    ...overrides,
  };
}

export interface ReviewQueues {
  applications: PendingApplication[];
  courses: PendingCourse[];
  shorts: PendingShort[];
}

/** Serves pages, counts and decisions from the returned queues, which a test may change. */
export function serveReviewQueues(
  initialQueues: Partial<ReviewQueues>,
  { pageSize = 20, overdueThreadCount = 0 } = {},
): ReviewQueues {
  const queues: ReviewQueues = { applications: [], courses: [], shorts: [], ...initialQueues };
  for (const name of ['applications', 'courses', 'shorts'] as const) {
    const items: { id: string }[] = queues[name];
    fakeApi.on(`GET /review/${name}`, ({ query }) => {
      // A cursor is the ID of the first item of its page.
      const start = Math.max(
        0,
        items.findIndex((item) => item.id === query.cursor),
      );
      return { items: items.slice(start, start + pageSize), nextCursor: items[start + pageSize]?.id };
    });
    fakeApi.on(`POST /review/${name}/:id/decision`, ({ params }) => {
      items.splice(
        items.findIndex((item) => item.id === params.id),
        1,
      );
    });
  }
  fakeApi.on('GET /review/courses/:id', ({ params }) => buildCourseSubmission(params.id ?? ''));
  fakeApi.on('GET /review/counts', (): ReviewCounts => ({
    applicationCount: queues.applications.length,
    courseCount: queues.courses.length,
    shortCount: queues.shorts.length,
    overdueThreadCount,
  }));
  return queues;
}
