// Saves the local edits of every course in the background, also after the editor has closed.
import { useEffect } from 'react';

import { hasErrorCode } from '../api/apiError';
import { getAuthoredCourse, saveCourseDraft } from '../api/generated';
import { getRefusalCode, startQueueWorker } from '../api/queueWorker';
import { retryRequest } from '../api/retryRequest';
import type { FileService } from '../services/files';
import {
  findUnsavedContent,
  rebaseDraft,
  updateDraft,
  useCourseDraftStore,
} from '../stores/courseDraftStore';
import { listUnregisteredIds, useUploadStore } from '../stores/uploadStore';
import type { CourseContent } from '../utils/courseContent';
import {
  cacheAuthoredCourse,
  discardLocalChanges,
  discardSupersededVideos,
  invalidateAuthoredCourses,
} from './useAuthoredCourses';
import { useServices } from './useServices';

interface SaveJob {
  id: string;
  baseVersion: number;
  content: CourseContent;
}

function selectSaveJob(): SaveJob | undefined {
  const unregisteredIds = listUnregisteredIds(useUploadStore.getState());
  for (const draft of Object.values(useCourseDraftStore.getState().drafts)) {
    const content = findUnsavedContent(draft, unregisteredIds);
    if (content && !draft.refusal) return { id: draft.id, baseVersion: draft.baseVersion, content };
  }
  return undefined;
}

async function saveDraft(
  files: FileService,
  { id, baseVersion, content }: SaveJob,
  signal: AbortSignal,
): Promise<void> {
  updateDraft(id, { sentContent: content });
  try {
    const course = await retryRequest(
      () => saveCourseDraft(id, { baseVersion, ...content }, { signal }),
      signal,
    );
    await cacheAuthoredCourse(course);
    updateDraft(id, { baseContent: content, baseVersion: course.version, sentContent: undefined });
  } catch (error) {
    if (!hasErrorCode(error, 'stale_draft')) throw error;
    const course = await retryRequest(() => getAuthoredCourse(id, { signal }), signal);
    await cacheAuthoredCourse(course);
    rebaseDraft(course);
    discardSupersededVideos(files, course);
  }
}

function recordRefusal(files: FileService, courseId: string, error: unknown): void {
  if (hasErrorCode(error, 'not_found')) {
    // Another phone has deleted the course.
    discardLocalChanges(files, courseId);
  } else {
    updateDraft(courseId, { sentContent: undefined, refusal: getRefusalCode(error) ?? 'internal' });
  }
  void invalidateAuthoredCourses();
}

export function useCourseAutosave(): void {
  const { files } = useServices();
  useEffect(
    () =>
      startQueueWorker({
        stores: [useCourseDraftStore, useUploadStore],
        selectJob: selectSaveJob,
        runJob: (job, signal) => saveDraft(files, job, signal),
        handleFailure: ({ id }, error) => recordRefusal(files, id, error),
      }),
    [files],
  );
}
