// A course's content with the edits that are still on the phone, and the way to edit it.
import { useMemo } from 'react';

import type { AuthoredCourse } from '../api/generated';
import { useIsOffline } from '../stores/connectivityStore';
import {
  findDraft,
  findUnsavedContent,
  setDraftContent,
  useCourseDraftStore,
} from '../stores/courseDraftStore';
import { listUnregisteredIds, useUploadStore } from '../stores/uploadStore';
import { type CourseEdit, extractContent } from '../utils/courseContent';
import { useServices } from './useServices';
import { discardUnusedVideos } from './useUploads';

export type SaveState = 'saved' | 'saving' | 'savedOnPhone' | 'refused';

export function useCourseDraft(course: AuthoredCourse) {
  const { files } = useServices();
  const localContent = useCourseDraftStore((state) => state.drafts[course.id]?.content);
  const savedContent = useMemo(() => extractContent(course.revision), [course.revision]);

  /** Applies `edit`, and cancels the uploads of the videos that it removes. */
  function editCourse(edit: CourseEdit): void {
    const nextContent = edit(findDraft(course.id)?.content ?? savedContent);
    setDraftContent(course, nextContent);
    discardUnusedVideos(files, course.id, nextContent);
  }

  return { content: localContent ?? savedContent, editCourse };
}

export function useSaveState(courseId: string): SaveState {
  const isOffline = useIsOffline();
  const draft = useCourseDraftStore((state) => state.drafts[courseId]);
  const hasUnsavedContent = useUploadStore(
    (state) => !!draft && !!findUnsavedContent(draft, listUnregisteredIds(state)),
  );
  if (draft?.refusal) return 'refused';
  if (!hasUnsavedContent) return 'saved';
  return isOffline ? 'savedOnPhone' : 'saving';
}
