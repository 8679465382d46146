// Reads lesson progress, and sends what was saved on the phone to the server.
import { useShallow } from 'zustand/react/shallow';

import { hasErrorCode } from '../api/apiError';
import { type Lesson, type LessonProgress, saveLessonProgress } from '../api/generated';
import { getIsOffline } from '../stores/connectivityStore';
import {
  getLessonProgress,
  getProgressEntries,
  markProgressSynced,
  useProgressStore,
} from '../stores/progressStore';
import { getSignedInUserId } from '../stores/sessionStore';
import { invalidateLibrary } from './useLibrary';

export function useLessonProgress(lesson: Lesson): LessonProgress | undefined {
  return useProgressStore(useShallow(({ entries }) => getLessonProgress(lesson, entries)));
}

/** Renders again when a lesson is completed, not when a position is saved. */
export function useCompletedCount(lessons: Lesson[]): number {
  return useProgressStore(
    ({ entries }) => lessons.filter((lesson) => getLessonProgress(lesson, entries)?.completed).length,
  );
}

/** Sends the unsynced entries, and returns how many it sent. After a failure the rest wait for the next call. */
export async function syncProgress(): Promise<number> {
  const userId = getSignedInUserId();
  let sentCount = 0;
  for (const [lessonId, entry] of Object.entries(getProgressEntries())) {
    if (!entry || entry.isSynced) continue;
    if (getIsOffline() || !userId || userId !== getSignedInUserId()) break;
    try {
      await saveLessonProgress(lessonId, entry.progress);
    } catch (error) {
      // These refusals are final, as for a lesson that a new revision has removed.
      if (!hasErrorCode(error, 'not_found', 'not_entitled', 'lesson_blocked', 'invalid_input')) break;
    }
    markProgressSynced(lessonId, entry);
    sentCount += 1;
  }
  return sentCount;
}

/** Syncs, then updates the progress bars of the library. */
export async function flushProgress(): Promise<number> {
  const sentCount = await syncProgress();
  if (sentCount > 0) void invalidateLibrary();
  return sentCount;
}
