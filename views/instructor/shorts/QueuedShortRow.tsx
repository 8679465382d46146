// A short whose video is still on the phone, with its upload's progress and controls.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useServices';
import { discardUpload, useUpload } from '../../../hooks/useUploads';
import { CancelUploadSheet } from '../uploads/CancelUploadSheet';
import { UploadControl } from '../uploads/UploadControl';
import { UploadProgress } from '../uploads/UploadProgress';

export function QueuedShortRow({ uploadId }: { uploadId: string }) {
  const { t } = useTranslation('instructor');
  const upload = useUpload(uploadId);
  const { files } = useServices();
  const [isCancelling, setIsCancelling] = useState(false);
  if (upload?.target.kind !== 'short') return null;

  const controls = (
    <View className="-mr-2 flex-row">
      <UploadControl upload={upload} />
      <IconButton
        icon="close"
        accessibilityLabel={t('upload.cancel')}
        onPress={() => setIsCancelling(true)}
      />
    </View>
  );
  return (
    <>
      <ListRow title={upload.target.title} titleWeight="semibold" numberOfLines={2} trailing={controls}>
        <UploadProgress upload={upload} />
      </ListRow>
      {isCancelling && (
        <CancelUploadSheet
          onConfirm={() => discardUpload(files, upload)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
