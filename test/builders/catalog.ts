// Builds what a learner sees of courses and shorts.
import type {
  CourseDetail,
  CourseSummary,
  Lesson,
  LibraryCourse,
  Playback,
  Short,
} from '../../api/generated';

const THUMBNAIL = { smallUrl: 'https://media.test/small.jpg', largeUrl: 'https://media.test/large.jpg' };
const LESSON_TITLES = ['What layers cost', 'Building the house', 'Setting up the brooder'];

export const COURSE_ID = 'course-1';
export const COURSE_TITLE = 'Your first 500 layers';

/** `lessonNumber` starts at 1. The lesson lasts 100 s, and the first one is the preview. */
export function buildLesson(lessonNumber: number, overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: `lesson-${lessonNumber}`,
    title: LESSON_TITLES[lessonNumber - 1] ?? `Lesson title ${lessonNumber}`,
    durationSec: 100,
    sizeBytes: 11_000_000,
    isPreview: lessonNumber === 1,
    ...overrides,
  };
}

export function buildCourse({
  lessons = [buildLesson(1), buildLesson(2), buildLesson(3)],
  isOwned = false,
  ...overrides
}: Partial<CourseDetail> & { lessons?: Lesson[] } = {}): CourseDetail {
  return {
    id: COURSE_ID,
    title: COURSE_TITLE,
    description: 'Build the house, brood the chicks and keep feed costs under control.',
    category: 'poultry',
    spokenLanguage: 'lg',
    thumbnail: THUMBNAIL,
    instructor: {
      id: 'instructor-1',
      name: 'Sarah Namuli',
      bio: 'I keep 3,000 layers near Kasangati.',
      enterprises: ['poultry'],
      yearsFarming: 11,
      district: 'Wakiso',
      isDeleted: false,
    },
    priceUgx: 20_000,
    lessonCount: lessons.length,
    durationSec: 300,
    sizeBytes: 33_000_000,
    modules: [{ id: 'module-1', title: 'Before the chicks arrive', lessons }],
    isListed: true,
    shareUrl: `https://ensigo.test/courses/${COURSE_ID}`,
    isOwned,
    canPlayAll: isOwned,
    ...overrides,
  };
}

export function buildCourseSummary(overrides: Partial<CourseSummary> = {}): CourseSummary {
  return {
    id: COURSE_ID,
    title: COURSE_TITLE,
    category: 'poultry',
    spokenLanguage: 'lg',
    thumbnail: THUMBNAIL,
    instructorName: 'Sarah Namuli',
    priceUgx: 20_000,
    lessonCount: 12,
    isOwned: false,
    ...overrides,
  };
}

export function buildLibraryCourse(overrides: Partial<LibraryCourse> = {}): LibraryCourse {
  return {
    id: COURSE_ID,
    title: COURSE_TITLE,
    thumbnail: THUMBNAIL,
    instructor: { id: 'instructor-1', name: 'Sarah Namuli' },
    lessonCount: 12,
    completedLessonCount: 2,
    nextLesson: { id: 'lesson-3', title: 'Setting up the brooder' },
    grantedAt: '2027-01-05T08:00:00Z',
    ...overrides,
  };
}

export function buildShort(shortNumber: number): Short {
  return {
    id: `short-${shortNumber}`,
    title: `Farm tip ${shortNumber}`,
    category: 'horticulture',
    author: { id: 'instructor-2', name: 'Joseph Mugisha' },
    poster: THUMBNAIL,
    durationSec: 40,
    sizeBytes: 2_400_000,
    viewCount: 1204,
  };
}

export function buildPlayback(url: string, overrides: Partial<Playback> = {}): Playback {
  return { url, format: 'hls', expiresAt: new Date(Date.now() + 3_600_000).toISOString(), ...overrides };
}
