// Covers a video whose playback has failed, with the reason and Retry.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { PlaybackController } from '../../services/playbackController';
import { VideoMessage } from './VideoMessage';

export function PlaybackError({ controller }: { controller: PlaybackController }) {
  const { t } = useTranslation(['player', 'common']);
  const getErrorMessage = useErrorMessage();
  const requestError = useStore(controller.store, (state) => state.requestError);

  return (
    <VideoMessage
      message={requestError ? getErrorMessage(requestError) : t('playbackFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => controller.play() }}
    />
  );
}
