// A lesson's menu and the sheets that it leads to: play, choose a video, rename, move and delete.
import { useTranslation } from 'react-i18next';

import type { LessonDraft, Video } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { findUpload } from '../../../stores/uploadStore';
import { findAdjacentPosition, moveLesson, removeLesson, updateLesson } from '../../../utils/courseContent';
import { type Action, ActionSheet } from '../common/ActionSheet';
import { CancelUploadSheet } from '../uploads/CancelUploadSheet';
import { usePlayVideo } from '../uploads/usePlayVideo';
import { useEditor } from './editorContext';
import { LessonVideoSheet } from './LessonVideoSheet';
import { TitleSheet } from './TitleSheet';

export type LessonSheet = 'menu' | 'video' | 'cancelUpload' | 'rename' | 'delete';

interface LessonMenuProps {
  lesson: LessonDraft;
  readyVideo: Video | undefined;
  isUploading: boolean;
  sheet: LessonSheet;
  /** Receives undefined to close the sheet. */
  onSheetChange: (sheet: LessonSheet | undefined) => void;
}

export function LessonMenu({ lesson, readyVideo, isUploading, sheet, onSheetChange }: LessonMenuProps) {
  const { t } = useTranslation('instructor');
  const { content, isEditable, editCourse } = useEditor();
  const playVideo = usePlayVideo();
  const closeSheet = () => onSheetChange(undefined);

  function changeLesson(changes: Partial<LessonDraft>) {
    closeSheet();
    editCourse((previous) => updateLesson(previous, lesson.id, changes));
  }

  function restoreReplacedVideo() {
    const target = findUpload(lesson.videoId)?.target;
    changeLesson({ videoId: target?.kind === 'lesson' ? target.replacedVideoId : undefined });
  }

  function buildMoveAction(step: -1 | 1, label: string, icon: Action['icon']): Action | undefined {
    const position = findAdjacentPosition(content, lesson.id, step);
    return (
      position && {
        label,
        icon,
        onPress: () => editCourse((previous) => moveLesson(previous, lesson.id, position)),
      }
    );
  }

  function listEditActions(): (Action | undefined)[] {
    return [
      isUploading
        ? {
            label: t('upload.cancel'),
            icon: 'close-circle-outline',
            onPress: () => onSheetChange('cancelUpload'),
          }
        : {
            label: t(lesson.videoId ? 'lesson.replaceVideo' : 'lesson.addVideo'),
            icon: 'videocam-outline',
            onPress: () => onSheetChange('video'),
          },
      { label: t('lesson.rename'), icon: 'create-outline', onPress: () => onSheetChange('rename') },
      buildMoveAction(-1, t('editor.moveUp'), 'arrow-up'),
      buildMoveAction(1, t('editor.moveDown'), 'arrow-down'),
      {
        label: t('lesson.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => onSheetChange('delete'),
      },
    ];
  }

  switch (sheet) {
    case 'menu':
      return (
        <ActionSheet
          title={lesson.title}
          actions={[
            readyVideo && {
              label: t('video.play'),
              icon: 'play-outline',
              onPress: () => playVideo(readyVideo, lesson.title),
            },
            ...(isEditable ? listEditActions() : []),
          ]}
          onClose={closeSheet}
        />
      );
    case 'video':
      return <LessonVideoSheet lesson={lesson} onClose={closeSheet} />;
    case 'cancelUpload':
      return <CancelUploadSheet onConfirm={restoreReplacedVideo} onClose={closeSheet} />;
    case 'rename':
      return (
        <TitleSheet
          isVisible
          subject="lesson"
          currentTitle={lesson.title}
          onSave={(title) => changeLesson({ title })}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('lesson.deleteTitle')}
          message={t('lesson.deleteMessage', { title: lesson.title })}
          confirmLabel={t('lesson.delete')}
          onConfirm={() => editCourse((previous) => removeLesson(previous, lesson.id))}
          onClose={closeSheet}
        />
      );
  }
}
