// Opens a web, phone or email link, and says so when the phone has no app for it.
import { useTranslation } from 'react-i18next';

import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (url) => void sharing.openUrl(url).catch(() => showToast(t('linkFailed'), 'error'));
}
