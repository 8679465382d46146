// Fills a screen that has no saved content while the phone is offline.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { checkReachability } from '../api/reachability';
import { EmptyState } from './EmptyState';

export function OfflineState() {
  const { t } = useTranslation();
  const check = useMutation({ mutationFn: checkReachability });
  return (
    <EmptyState
      illustration="antenna"
      tone="warning"
      title={t('states.offline')}
      message={t('states.offlineMessage')}
      action={{ label: t('actions.retry'), variant: 'tonal', isBusy: check.isPending, onPress: check.mutate }}
    />
  );
}
