// A submitted module with its playable lessons, marked where they differ from the live course.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RevisionLesson, RevisionModule, Video } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ItemChange } from '../../utils/revisionChanges';
import { joinMetadata } from '../../utils/text';
import { useVideoPreview } from './useVideoPreview';

interface SubmissionModuleProps {
  module: RevisionModule;
  index: number;
  /** Undefined for a course that has no live revision. */
  itemChanges: Map<string, ItemChange> | undefined;
}

interface SubmissionLessonProps {
  lesson: RevisionLesson;
  video: Video;
  isPreview: boolean;
  change: ItemChange | undefined;
}

function ChangeBadge({ change }: { change: ItemChange | undefined }) {
  const { t } = useTranslation('review');
  if (change?.isNew) return <Badge label={t('badges.new')} tone="success" />;
  return change?.hasNewVideo ? <Badge label={t('badges.newVideo')} tone="info" /> : null;
}

function PreviousTitle({ change }: { change: ItemChange | undefined }) {
  const { t } = useTranslation('review');
  if (change?.previousTitle === undefined) return null;
  return (
    <Text variant="metadata" color="info">
      {t('changes.before', { value: change.previousTitle })}
    </Text>
  );
}

function SubmissionLesson({ lesson, video, isPreview, change }: SubmissionLessonProps) {
  const { t } = useTranslation('review');
  const { lengthAndSize, openPreview } = useVideoPreview(video, lesson.title);
  return (
    <ListRow
      title={lesson.title}
      subtitle={joinMetadata(lengthAndSize, isPreview && t('freePreview'))}
      leading={<Icon name="play-circle" size={28} color="primary" />}
      trailing={<ChangeBadge change={change} />}
      onPress={openPreview}
    >
      <PreviousTitle change={change} />
      {lesson.blockedReason !== undefined && (
        <Text variant="metadata" color="error">
          {t('blockedReason', { reason: lesson.blockedReason })}
        </Text>
      )}
    </ListRow>
  );
}

export function SubmissionModule({ module, index, itemChanges }: SubmissionModuleProps) {
  const change = itemChanges?.get(module.id);
  return (
    <View className="gap-2">
      <SectionHeader title={`${index + 1}. ${module.title}`} trailing={<ChangeBadge change={change} />} />
      <PreviousTitle change={change} />
      <ListGroup>
        {module.lessons.map(
          (lesson, lessonIndex) =>
            lesson.video && (
              <SubmissionLesson
                key={lesson.id}
                lesson={lesson}
                video={lesson.video}
                isPreview={index === 0 && lessonIndex === 0}
                change={itemChanges?.get(lesson.id)}
              />
            ),
        )}
      </ListGroup>
    </View>
  );
}
