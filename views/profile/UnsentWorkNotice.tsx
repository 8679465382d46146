// Warns of the messages, videos and course edits that signing out would remove. Without any it is empty.
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useUnsentWork } from '../../hooks/useUnsentWork';

export function UnsentWorkNotice() {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut.unsent' });
  const { messageCount, videoCount, courseCount } = useUnsentWork();
  const lines = [
    messageCount > 0 && t('messages', { count: messageCount }),
    videoCount > 0 && t('videos', { count: videoCount }),
    courseCount > 0 && t('courses', { count: courseCount }),
  ].filter(Boolean);
  if (lines.length === 0) return null;

  return <Notice tone="warning" title={t('title')} message={lines.join('\n')} className="mb-1" />;
}
