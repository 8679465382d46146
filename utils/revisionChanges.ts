// What a submitted revision of a course changes from its live revision.
import type { CourseDetails, Revision, RevisionLesson, RevisionModule } from '../api/generated';

const DETAIL_FIELDS = [
  'title',
  'priceUgx',
  'category',
  'spokenLanguage',
  'description',
] as const satisfies (keyof CourseDetails)[];

export type DetailField = (typeof DETAIL_FIELDS)[number];

export interface ItemChange {
  isNew: boolean;
  hasNewVideo: boolean;
  /** Present when the module or lesson was renamed. */
  previousTitle?: string;
}

export interface RevisionChanges {
  changedFields: DetailField[];
  hasNewThumbnail: boolean;
  /** By the ID of each submitted module and lesson that differs from the live one. */
  itemChanges: Map<string, ItemChange>;
  newLessonCount: number;
  newVideoCount: number;
  renamedCount: number;
  removedLessons: RevisionLesson[];
  /** Whether the lessons that both revisions have are in another order or module. */
  isReordered: boolean;
  /** The lesson that becomes the free preview, if that changes. */
  newPreview?: RevisionLesson;
}

type OutlineItem = Pick<RevisionLesson, 'id' | 'title' | 'video'>;

export function listRevisionLessons({ modules }: { modules: RevisionModule[] }): RevisionLesson[] {
  return modules.flatMap((module) => module.lessons);
}

function indexItems(revision: Revision): Map<string, OutlineItem> {
  return new Map([...revision.modules, ...listRevisionLessons(revision)].map((item) => [item.id, item]));
}

function compareItem(submitted: OutlineItem, live: OutlineItem | undefined): ItemChange | undefined {
  if (!live) return { isNew: true, hasNewVideo: false };
  const hasNewVideo = submitted.video?.id !== live.video?.id;
  const previousTitle = submitted.title === live.title ? undefined : live.title;
  return hasNewVideo || previousTitle ? { isNew: false, hasNewVideo, previousTitle } : undefined;
}

/** Describes the module and order of the lessons that `otherItems` also has. */
function serializeSharedOrder(revision: Revision, otherItems: Map<string, OutlineItem>): string {
  return revision.modules
    .flatMap((module) =>
      module.lessons
        .filter((lesson) => otherItems.has(lesson.id))
        .map((lesson) => `${module.id}/${lesson.id}`),
    )
    .join();
}

export function compareRevisions(submitted: Revision, live: Revision): RevisionChanges {
  const submittedItems = indexItems(submitted);
  const liveItems = indexItems(live);
  const itemChanges = new Map<string, ItemChange>();
  for (const [id, item] of submittedItems) {
    const change = compareItem(item, liveItems.get(id));
    if (change) itemChanges.set(id, change);
  }

  const changes = [...itemChanges.values()];
  const submittedLessons = listRevisionLessons(submitted);
  const liveLessons = listRevisionLessons(live);
  return {
    changedFields: DETAIL_FIELDS.filter((field) => submitted.details[field] !== live.details[field]),
    hasNewThumbnail: submitted.thumbnail?.largeUrl !== live.thumbnail?.largeUrl,
    itemChanges,
    newLessonCount: submittedLessons.filter((lesson) => !liveItems.has(lesson.id)).length,
    newVideoCount: changes.filter((change) => change.hasNewVideo).length,
    renamedCount: changes.filter((change) => change.previousTitle !== undefined).length,
    removedLessons: liveLessons.filter((lesson) => !submittedItems.has(lesson.id)),
    isReordered: serializeSharedOrder(submitted, liveItems) !== serializeSharedOrder(live, submittedItems),
    newPreview: submittedLessons[0]?.id === liveLessons[0]?.id ? undefined : submittedLessons[0],
  };
}
