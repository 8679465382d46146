// The edits to courses that the server has not confirmed. A course without such edits has no entry.
import type { AuthoredCourse, ErrorCode } from '../api/generated';
import { type CourseContent, extractContent, omitVideos } from '../utils/courseContent';
import { isDeepEqual } from '../utils/isDeepEqual';
import { mergeCourseContent } from '../utils/mergeCourseContent';
import { createAccountStore } from './accountStore';

export interface LocalDraft {
  /** The ID of the course. */
  id: string;
  /** What the server held at `baseVersion`. */
  baseContent: CourseContent;
  baseVersion: number;
  content: CourseContent;
  /**
   * The content of a save whose outcome is unknown. It is sent again unchanged until the server answers,
   * so that a lost response is not mistaken for an edit from another phone.
   */
  sentContent?: CourseContent;
  /** Why the server refused the save, until the user edits or tries again. */
  refusal?: ErrorCode;
}

export const useCourseDraftStore = createAccountStore<{ drafts: Record<string, LocalDraft> }>(
  'courseDrafts',
  { drafts: {} },
);

export function findDraft(courseId: string): LocalDraft | undefined {
  return useCourseDraftStore.getState().drafts[courseId];
}

export function removeDraft(courseId: string): void {
  const { [courseId]: _removedDraft, ...drafts } = useCourseDraftStore.getState().drafts;
  useCourseDraftStore.setState({ drafts });
}

function storeDraft(draft: LocalDraft): void {
  if (!draft.sentContent && isDeepEqual(draft.content, draft.baseContent)) return removeDraft(draft.id);
  useCourseDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
}

export function updateDraft(courseId: string, changes: Partial<LocalDraft>): void {
  const draft = findDraft(courseId);
  if (draft) storeDraft({ ...draft, ...changes });
}

export function setDraftContent(course: AuthoredCourse, content: CourseContent): void {
  const draft = findDraft(course.id) ?? {
    id: course.id,
    baseContent: extractContent(course.revision),
    baseVersion: course.version,
  };
  storeDraft({ ...draft, content, refusal: undefined });
}

/** Returns the content to send next, without the videos that the server does not know yet. */
export function findUnsavedContent(
  draft: LocalDraft,
  unregisteredVideoIds: string[],
): CourseContent | undefined {
  if (draft.sentContent) return draft.sentContent;
  const content = omitVideos(draft.content, unregisteredVideoIds);
  return isDeepEqual(content, draft.baseContent) ? undefined : content;
}

/** Merges the local edits into `course`, which another phone has changed. */
export function rebaseDraft(course: AuthoredCourse): void {
  const draft = findDraft(course.id);
  if (!draft) return;
  const remote = extractContent(course.revision);
  const content = mergeCourseContent({ base: draft.baseContent, local: draft.content, remote });
  storeDraft({ id: course.id, baseContent: remote, baseVersion: course.version, content });
}
