// Lesson progress made on this phone. An entry stays until the server has it and the course was fetched again.
import type { Lesson, LessonProgress } from '../api/generated';
import { mergeProgress } from '../utils/lessonProgress';
import { createAccountStore } from './accountStore';

export interface ProgressEntry {
  progress: LessonProgress;
  isSynced: boolean;
}

/** Entries by lesson ID. */
export type ProgressEntries = Partial<Record<string, ProgressEntry>>;

export const useProgressStore = createAccountStore<{ entries: ProgressEntries }>('progress', { entries: {} });

export function getProgressEntries(): ProgressEntries {
  return useProgressStore.getState().entries;
}

/** Combines the progress that the server sent with the progress made on this phone. */
export function getLessonProgress(
  lesson: Lesson,
  entries = getProgressEntries(),
): LessonProgress | undefined {
  return mergeProgress(lesson.progress, entries[lesson.id]?.progress);
}

export function saveLocalProgress(lessonId: string, progress: LessonProgress): void {
  useProgressStore.setState(({ entries }) => {
    const completed = progress.completed || entries[lessonId]?.progress.completed === true;
    return { entries: { ...entries, [lessonId]: { progress: { ...progress, completed }, isSynced: false } } };
  });
}

/** Does nothing when a later save has replaced `sentEntry`. */
export function markProgressSynced(lessonId: string, sentEntry: ProgressEntry): void {
  const entries = getProgressEntries();
  if (entries[lessonId] !== sentEntry) return;
  useProgressStore.setState({ entries: { ...entries, [lessonId]: { ...sentEntry, isSynced: true } } });
}

/** Removes the entries of `lessons` that were synced in `snapshot` and have not changed since. */
export function removeSyncedProgress(lessons: Lesson[], snapshot: ProgressEntries): void {
  const entries = { ...getProgressEntries() };
  for (const { id } of lessons) {
    if (snapshot[id]?.isSynced && snapshot[id] === entries[id]) delete entries[id];
  }
  useProgressStore.setState({ entries });
}
