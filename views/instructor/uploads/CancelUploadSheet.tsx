// Asks before an upload is cancelled, since the data that it has used is lost.
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

export function CancelUploadSheet(props: { onConfirm: () => void; onClose: () => void }) {
  const { t } = useTranslation('instructor');
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('upload.cancelTitle')}
      message={t('upload.cancelMessage')}
      confirmLabel={t('upload.cancel')}
      cancelLabel={t('upload.keep')}
      {...props}
    />
  );
}
