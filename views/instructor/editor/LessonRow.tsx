// A lesson with the state of its video. A press opens its menu. Upload progress renders only this row.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { LessonDraft } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useKeptVideo } from '../../../hooks/usePickedVideos';
import { useUpload } from '../../../hooks/useUploads';
import { useUploadStore } from '../../../stores/uploadStore';
import { listLessons, updateLesson } from '../../../utils/courseContent';
import { getLessonState, type LessonState } from '../../../utils/lessonState';
import { formatBytes } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import { describeVideoFailure } from '../uploads/describeVideoFailure';
import { UploadControl } from '../uploads/UploadControl';
import { UploadProgress } from '../uploads/UploadProgress';
import { useEditor } from './editorContext';
import { LessonMenu, type LessonSheet } from './LessonMenu';

const STATE_BADGES = {
  missing: { label: 'addVideo', tone: 'warning' },
  picked: { label: 'upload', tone: 'warning' },
  unfinished: { label: 'replace', tone: 'error' },
  processing: { label: 'processing', tone: 'info' },
  ready: { label: 'ready', tone: 'success' },
  failed: { label: 'replace', tone: 'error' },
  blocked: { label: 'replace', tone: 'error' },
} as const;

export function LessonRow({ lesson }: { lesson: LessonDraft }) {
  const { t } = useTranslation('instructor');
  const { formatDuration } = useFormatters();
  const { course, content, isEditable, editCourse } = useEditor();
  const upload = useUpload(lesson.videoId);
  const keptVideo = useKeptVideo({ kind: 'lesson', courseId: course.id, lessonId: lesson.id });
  const lastFinishedId = useUploadStore((uploads) => uploads.lastFinishedId);
  const state: LessonState =
    keptVideo && isEditable
      ? { name: 'picked', sizeBytes: keptVideo.file.sizeBytes }
      : getLessonState(lesson, course.revision, lastFinishedId);
  const [sheet, setSheet] = useState<LessonSheet>();
  const badge = STATE_BADGES[state.name];
  const previewLabel = listLessons(content)[0]?.id === lesson.id && t('lesson.freePreview');

  function describeState(): string {
    switch (state.name) {
      case 'missing':
        return joinMetadata(t('lesson.noVideo'), previewLabel);
      case 'picked':
        return joinMetadata(t('lesson.notUploaded'), formatBytes(state.sizeBytes));
      case 'unfinished':
        return t('video.unfinished');
      case 'processing':
        return t('video.processingDetail');
      case 'ready':
        return joinMetadata(
          formatDuration(state.video.durationSec ?? 0),
          previewLabel || formatBytes(state.video.sizeBytes ?? 0),
        );
      case 'failed':
        return describeVideoFailure(state.video, 'lesson', t);
      case 'blocked':
        return t('lesson.blocked', { reason: state.reason });
    }
  }

  return (
    <View className="flex-1 flex-row items-center">
      <Pressable
        role="button"
        disabled={!isEditable && state.name !== 'ready'}
        onPress={() => setSheet(state.name === 'picked' ? 'video' : 'menu')}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-2.5 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={3}>{lesson.title}</Text>
          {upload ? (
            <UploadProgress upload={upload} />
          ) : (
            <Text variant="metadata" color={badge.tone === 'error' ? 'error' : undefined}>
              {describeState()}
            </Text>
          )}
        </View>
        {!upload && (
          <Badge
            label={t(`lesson.badges.${badge.label}`)}
            tone={badge.tone}
            icon={state.name === 'ready' ? 'checkmark' : undefined}
            className="mr-3 max-w-28"
          />
        )}
      </Pressable>
      {upload && (
        <View className="px-1">
          <UploadControl
            upload={upload}
            onRetry={(videoId) => editCourse((previous) => updateLesson(previous, lesson.id, { videoId }))}
          />
        </View>
      )}
      {sheet && (
        <LessonMenu
          lesson={lesson}
          readyVideo={state.name === 'ready' ? state.video : undefined}
          isUploading={!!upload}
          sheet={sheet}
          onSheetChange={setSheet}
        />
      )}
    </View>
  );
}
