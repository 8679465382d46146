// A dark bar that appears while the phone is offline.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../stores/connectivityStore';
import { Icon } from './Icon';
import { Text } from './Text';

/** `detail` replaces "Showing your saved list". */
export function OfflineBanner({ detail }: { detail?: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-10 flex-row flex-wrap items-center gap-x-2 bg-inverse-surface px-4 py-2.5"
    >
      <Icon name="cloud-offline" size={18} color="onInverseSurface" />
      <Text variant="metadata" weight="semibold" color="onInverseSurface">
        {t('states.offline')}
      </Text>
      <Text variant="metadata" color="onInverseSurface" className="shrink opacity-80">
        {detail ?? t('states.savedList')}
      </Text>
    </View>
  );
}
