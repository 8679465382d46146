// Picks a lesson's video, shows its size, and queues its upload.
import { useState } from 'react';

import type { LessonDraft } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useEnqueueUpload } from '../../../hooks/useUploads';
import { updateLesson } from '../../../utils/courseContent';
import { PickedVideoCard } from '../uploads/PickedVideoCard';
import { UploadButtons } from '../uploads/UploadButtons';
import { type CheckedVideo, VideoSourceOptions } from '../uploads/VideoSourceOptions';
import { useEditor } from './editorContext';

export function LessonVideoSheet({ lesson, onClose }: { lesson: LessonDraft; onClose: () => void }) {
  const { course, editCourse } = useEditor();
  const [video, setVideo] = useState<CheckedVideo>();
  const queueing = useEnqueueUpload((videoId) => {
    editCourse((previous) => updateLesson(previous, lesson.id, { videoId }));
    onClose();
  });

  return (
    <BottomSheet isVisible title={lesson.title} onClose={onClose}>
      {video ? (
        <>
          <PickedVideoCard video={video} onChange={() => setVideo(undefined)} />
          <ErrorNotice error={queueing.error} />
          <UploadButtons
            sizeBytes={video.sizeBytes}
            isBusy={queueing.isPending}
            onUpload={(allowsMobileData) =>
              queueing.mutate({
                uri: video.uri,
                target: { kind: 'lesson', courseId: course.id },
                allowsMobileData,
              })
            }
          />
        </>
      ) : (
        <VideoSourceOptions kind="lesson" onPick={setVideo} />
      )}
    </BottomSheet>
  );
}
