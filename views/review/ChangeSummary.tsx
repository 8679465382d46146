// Lists what an update changes from the live course, with the live value of each changed detail.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetails, Revision } from '../../api/generated';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatUgx } from '../../utils/numbers';
import type { DetailField, RevisionChanges } from '../../utils/revisionChanges';

interface ChangeSummaryProps {
  changes: RevisionChanges;
  submitted: Revision;
  live: Revision;
}

interface ChangeLine {
  icon: IconName;
  text: string;
  detail?: string;
}

function useChangeLines({ changes, submitted, live }: ChangeSummaryProps): ChangeLine[] {
  const { t } = useTranslation(['review', 'common']);

  function formatField(details: CourseDetails, field: DetailField): string {
    if (field === 'priceUgx') return formatUgx(details.priceUgx);
    if (field === 'category') return t(`common:categories.${details.category}`);
    if (field === 'spokenLanguage') return t(`common:languages.${details.spokenLanguage}`);
    return details[field];
  }

  const { newLessonCount, newVideoCount, renamedCount, removedLessons, newPreview } = changes;
  const lines: (ChangeLine | false)[] = [
    ...changes.changedFields.map<ChangeLine>((field) => ({
      icon: 'create-outline',
      text: t(`changes.fields.${field}`, { value: formatField(submitted.details, field) }),
      detail: t('changes.before', { value: formatField(live.details, field) }),
    })),
    changes.hasNewThumbnail && { icon: 'image-outline', text: t('changes.thumbnail') },
    newLessonCount > 0 && {
      icon: 'add-circle-outline',
      text: t('changes.newLessons', { count: newLessonCount }),
    },
    newVideoCount > 0 && { icon: 'videocam-outline', text: t('changes.newVideos', { count: newVideoCount }) },
    removedLessons.length > 0 && {
      icon: 'remove-circle-outline',
      text: t('changes.removedLessons', { count: removedLessons.length }),
      detail: removedLessons.map((lesson) => lesson.title).join(', '),
    },
    renamedCount > 0 && { icon: 'text-outline', text: t('changes.renamed', { count: renamedCount }) },
    changes.isReordered && { icon: 'swap-vertical', text: t('changes.reordered') },
    newPreview !== undefined && {
      icon: 'eye-outline',
      text: t('changes.preview', { title: newPreview.title }),
    },
  ];
  const changeLines = lines.filter((line) => line !== false);
  return changeLines.length > 0 ? changeLines : [{ icon: 'checkmark', text: t('changes.none') }];
}

export function ChangeSummary(props: ChangeSummaryProps) {
  const { t } = useTranslation('review');
  return (
    <View className="gap-2.5 rounded-card bg-info-container p-3.5">
      <Text variant="label" color="info" role="heading">
        {t('changes.title')}
      </Text>
      {useChangeLines(props).map(({ icon, text, detail }) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon name={icon} size={20} color="info" />
          <View className="flex-1">
            <Text>{text}</Text>
            {detail !== undefined && <Text variant="metadata">{detail}</Text>}
          </View>
        </View>
      ))}
    </View>
  );
}
