// Picks a lesson's video, shows its size, and queues its upload.
import type { LessonDraft } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { useKeptVideo } from '../../../hooks/usePickedVideos';
import { enqueueUpload } from '../../../hooks/useUploads';
import type { KeptVideo, PickTarget } from '../../../stores/pickedVideoStore';
import { updateLesson } from '../../../utils/courseContent';
import { PickedVideoCard } from '../uploads/PickedVideoCard';
import { UploadButtons } from '../uploads/UploadButtons';
import { VideoSourceOptions } from '../uploads/VideoSourceOptions';
import { useEditor } from './editorContext';

export function LessonVideoSheet({ lesson, onClose }: { lesson: LessonDraft; onClose: () => void }) {
  const { course, editCourse } = useEditor();
  const target: PickTarget = { kind: 'lesson', courseId: course.id, lessonId: lesson.id };
  const video = useKeptVideo(target);

  function queueVideo(keptVideo: KeptVideo, allowsMobileData: boolean) {
    const uploadTarget = { kind: 'lesson', courseId: course.id, replacedVideoId: lesson.videoId } as const;
    const videoId = enqueueUpload(keptVideo, uploadTarget, allowsMobileData);
    editCourse((previous) => updateLesson(previous, lesson.id, { videoId }));
    onClose();
  }

  return (
    <BottomSheet isVisible title={lesson.title} onClose={onClose}>
      {video ? (
        <>
          <PickedVideoCard video={video} />
          <UploadButtons
            sizeBytes={video.file.sizeBytes}
            onUpload={(allowsMobileData) => queueVideo(video, allowsMobileData)}
          />
        </>
      ) : (
        <VideoSourceOptions target={target} />
      )}
    </BottomSheet>
  );
}
