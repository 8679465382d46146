// Replaces the app while its version is older than the server's minimum.
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useClientConfig } from '../../hooks/useClientConfig';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const downloadUrl = useClientConfig().data?.downloadUrl;
  return (
    <Screen>
      <EmptyState
        illustration="phone"
        title={t('update.title')}
        message={t('update.message')}
        action={downloadUrl ? { label: t('update.action'), onPress: () => openUrl(downloadUrl) } : undefined}
      />
    </Screen>
  );
}
