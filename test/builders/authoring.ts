// What an instructor has made. It imports no app code, so Playwright can load it too.
import type {
  Application,
  AuthoredCourse,
  AuthoredCourseSummary,
  AuthoredShort,
  Earnings,
  Payout,
  RevisionLesson,
  RevisionModule,
} from '../../api/generated';

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: 'application-1',
    status: 'pending',
    bio: 'I keep 40 sows.',
    enterprises: ['piggery'],
    yearsFarming: 8,
    district: 'Gulu',
    momoNumber: '+256772123456',
    momoNetwork: 'MTN',
    photos: [],
    submittedAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

/** A lesson with a ready video. Its IDs derive from `title`. */
export function buildRevisionLesson(title: string, overrides: Partial<RevisionLesson> = {}): RevisionLesson {
  return {
    id: title,
    title,
    video: { id: `video-${title}`, mediaState: 'ready', durationSec: 300, sizeBytes: 15_000_000 },
    ...overrides,
  };
}

export function buildRevisionModule(title: string, lessons: RevisionLesson[]): RevisionModule {
  return { id: title, title, lessons };
}

/** A draft that can be submitted. */
export function buildAuthoredCourse({
  modules,
  ...overrides
}: Partial<AuthoredCourse> & { modules?: RevisionModule[] } = {}): AuthoredCourse {
  return {
    id: 'course-1',
    status: 'draft',
    revisionStatus: 'draft',
    version: 1,
    submitBlockers: [],
    revision: {
      details: {
        title: 'Low-cost pig feed',
        category: 'piggery',
        description: 'Mix your own feed.',
        priceUgx: 15_000,
        spokenLanguage: 'en',
      },
      modules: modules ?? [
        buildRevisionModule('Ingredients', [buildRevisionLesson('Bran'), buildRevisionLesson('Mixing')]),
      ],
    },
    ...overrides,
  };
}

export function buildAuthoredCourseSummary(
  title: string,
  overrides: Partial<AuthoredCourseSummary> = {},
): AuthoredCourseSummary {
  return {
    id: title,
    title,
    status: 'published',
    learnerCount: 126,
    updatedAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildAuthoredShort(overrides: Partial<AuthoredShort> = {}): AuthoredShort {
  return {
    id: 'short-1',
    title: 'Spot a sick hen',
    category: 'poultry',
    status: 'approved',
    video: { id: 'video-1', mediaState: 'ready', durationSec: 45, sizeBytes: 2_400_000 },
    viewCount: 1204,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildEarnings(overrides: Partial<Earnings> = {}): Earnings {
  return {
    grossUgx: 2_520_000,
    shareUgx: 1_890_000,
    paidUgx: 1_755_000,
    queuedUgx: 0,
    pendingUgx: 135_000,
    minimumPayoutUgx: 5000,
    nextPayoutDate: '2027-01-15',
    weeks: [
      { startDate: '2027-01-04', shareUgx: 90_000 },
      { startDate: '2027-01-11', shareUgx: 45_000 },
    ],
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-1',
    amountUgx: 60_000,
    momoNumber: '+256772123456',
    momoNetwork: 'MTN',
    reference: 'reference-1',
    status: 'sent',
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}
