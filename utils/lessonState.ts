// The state of a lesson whose video is not in the phone's upload queue.
import type { LessonDraft, Revision, Video } from '../api/generated';
import { listLessons } from './courseContent';

export type LessonState =
  /** `unfinished` is an upload that another phone, or an earlier installation, started. */
  | { name: 'missing' | 'unfinished' | 'processing' }
  /** A video is picked, and its upload has not been started. */
  | { name: 'picked'; sizeBytes: number }
  | { name: 'ready' | 'failed'; video: Video }
  | { name: 'blocked'; reason: string };

/** `finishedUploadId` is a video that has been sent in full, whatever `revision` still says. */
export function getLessonState(
  { id, videoId }: LessonDraft,
  revision: Revision,
  finishedUploadId?: string,
): LessonState {
  if (!videoId) return { name: 'missing' };
  const savedLesson = listLessons(revision).find((lesson) => lesson.id === id);
  const video = savedLesson?.video;
  // The upload ended before autosave could attach it to the lesson.
  if (video?.id !== videoId) return { name: 'processing' };
  if (savedLesson?.blockedReason) return { name: 'blocked', reason: savedLesson.blockedReason };

  switch (video.mediaState) {
    case 'uploading':
      return { name: videoId === finishedUploadId ? 'processing' : 'unfinished' };
    case 'processing':
      return { name: 'processing' };
    default:
      return { name: video.mediaState, video };
  }
}
