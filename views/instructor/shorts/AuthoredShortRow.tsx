// One of the instructor's shorts with its state and reason. A press offers to play or delete it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthoredShort } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useDeleteShort } from '../../../hooks/useAuthoredShorts';
import { formatCount } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import { ActionSheet } from '../common/ActionSheet';
import { StatusRow } from '../common/StatusRow';
import { describeVideoFailure } from '../uploads/describeVideoFailure';
import { usePlayVideo } from '../uploads/usePlayVideo';

const STATE_TONES = {
  uploading: 'warning',
  processing: 'info',
  failed: 'error',
  in_review: 'info',
  approved: 'success',
  rejected: 'error',
} as const;

export function AuthoredShortRow({ short }: { short: AuthoredShort }) {
  const { t } = useTranslation(['instructor', 'common']);
  const playVideo = usePlayVideo();
  const deletion = useDeleteShort(short.id);
  const [sheet, setSheet] = useState<'menu' | 'delete'>();
  const closeSheet = () => setSheet(undefined);
  const { video, viewCount } = short;
  const state = video.mediaState === 'ready' ? short.status : video.mediaState;
  const metadata = joinMetadata(
    t(`common:categories.${short.category}`),
    state === 'approved' && t('shorts.viewCount', { count: viewCount, number: formatCount(viewCount) }),
  );

  function describeProblem(): string | undefined {
    if (state === 'failed') return describeVideoFailure(video, 'short', t);
    return state === 'uploading' ? t('video.unfinished') : short.reviewReason;
  }

  return (
    <>
      <StatusRow
        title={short.title}
        imageUrl={video.poster?.smallUrl}
        metadata={metadata}
        status={{ label: t(`shorts.states.${state}`), tone: STATE_TONES[state] }}
        problem={describeProblem()}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={short.title}
          actions={[
            video.mediaState === 'ready' && {
              label: t('video.play'),
              icon: 'play-outline',
              onPress: () => playVideo(video, short.title),
            },
            {
              label: t('shorts.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={sheet === 'delete'}
        isDestructive
        title={t('shorts.deleteTitle')}
        message={t('shorts.deleteMessage', { title: short.title })}
        confirmLabel={t('shorts.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
