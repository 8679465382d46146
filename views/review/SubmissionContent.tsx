// A submitted revision: its picture and details, what it changes, and every lesson.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CourseSubmission } from '../../api/generated';
import { PhotoViewer } from '../../components/PhotoViewer';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { formatUgx } from '../../utils/numbers';
import { compareRevisions } from '../../utils/revisionChanges';
import { joinMetadata } from '../../utils/text';
import { ChangeSummary } from './ChangeSummary';
import { SubmissionModule } from './SubmissionModule';

export function SubmissionContent({ submission }: { submission: CourseSubmission }) {
  const { t } = useTranslation(['review', 'common']);
  const [isThumbnailOpen, setIsThumbnailOpen] = useState(false);
  const { author, submitted, live } = submission;
  const { details, thumbnail } = submitted;
  const changes = useMemo(() => live && compareRevisions(submitted, live), [submitted, live]);

  return (
    <>
      <View className="flex-row gap-3">
        <Pressable
          role="button"
          aria-label={t('thumbnail')}
          onPress={() => setIsThumbnailOpen(true)}
          className="active:opacity-70"
        >
          <RemoteImage url={thumbnail?.smallUrl} className="h-24 w-24 rounded-chip" />
        </Pressable>
        <View className="flex-1 justify-center gap-1">
          <Text variant="section">{details.title}</Text>
          <Text variant="metadata">
            {joinMetadata(
              author.name,
              t(`common:categories.${details.category}`),
              t(`common:languages.${details.spokenLanguage}`),
            )}
          </Text>
          <Text variant="label">{formatUgx(details.priceUgx)}</Text>
        </View>
      </View>
      <Text>{details.description}</Text>
      {live && changes && <ChangeSummary changes={changes} submitted={submitted} live={live} />}
      {submitted.modules.map((module, index) => (
        <SubmissionModule key={module.id} module={module} index={index} itemChanges={changes?.itemChanges} />
      ))}
      <PhotoViewer
        url={isThumbnailOpen ? thumbnail?.largeUrl : undefined}
        onClose={() => setIsThumbnailOpen(false)}
      />
    </>
  );
}
