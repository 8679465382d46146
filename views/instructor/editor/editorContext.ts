// What every part of the course editor needs: the course, its content and the way to edit it.
import { createContext, use } from 'react';

import type { AuthoredCourse } from '../../../api/generated';
import type { CourseContent, CourseEdit } from '../../../utils/courseContent';

interface Editor {
  /** The course as the server last sent it. */
  course: AuthoredCourse;
  /** Includes the edits that are still on the phone. */
  content: CourseContent;
  /** False while the course is in review. */
  isEditable: boolean;
  editCourse: (edit: CourseEdit) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext');
  return editor;
}
