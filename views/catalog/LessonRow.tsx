// One lesson of an outline, with its state, length and size.
import { useTranslation } from 'react-i18next';

import type { Lesson } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useLessonProgress } from '../../hooks/useLessonProgress';
import { isLessonBlocked } from '../../utils/lessonProgress';
import { formatBytes } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';

const STATE_ICONS = {
  blocked: { name: 'ban', color: 'error' },
  locked: { name: 'lock-closed-outline', color: 'onSurfaceVariant' },
  completed: { name: 'checkmark-circle', color: 'primary' },
  current: { name: 'play-circle', color: 'warning' },
  free: { name: 'play-circle', color: 'primary' },
  available: { name: 'ellipse-outline', color: 'onSurfaceVariant' },
} as const;

interface LessonRowProps {
  lesson: Lesson;
  canPlayAll: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, canPlayAll, isCurrent, onPress }: LessonRowProps) {
  const { t } = useTranslation('catalog');
  const { formatDuration } = useFormatters();
  const progress = useLessonProgress(lesson);

  function getState(): keyof typeof STATE_ICONS {
    if (isLessonBlocked(lesson)) return 'blocked';
    if (progress?.completed) return 'completed';
    if (isCurrent) return 'current';
    if (canPlayAll) return 'available';
    return lesson.isPreview ? 'free' : 'locked';
  }

  const state = getState();
  const length =
    progress && !progress.completed
      ? t('lesson.timeLeft', {
          duration: formatDuration(Math.max(0, lesson.durationSec - progress.positionSec)),
        })
      : formatDuration(lesson.durationSec);
  const subtitle =
    state === 'blocked'
      ? t('lesson.blocked', { reason: lesson.blockedReason })
      : joinMetadata(length, formatBytes(lesson.sizeBytes));

  return (
    <ListRow
      title={lesson.title}
      titleWeight={isCurrent ? 'semibold' : 'regular'}
      subtitle={subtitle}
      subtitleColor={state === 'blocked' ? 'error' : undefined}
      accessibilityLabel={`${lesson.title}, ${t(`lesson.states.${state}`)}, ${subtitle}`}
      leading={<Icon size={24} {...STATE_ICONS[state]} />}
      trailing={state === 'free' && <Badge label={t('lesson.free')} tone="success" />}
      isHighlighted={isCurrent}
      onPress={onPress}
    />
  );
}
