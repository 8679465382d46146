// The photo of a draft, with the button that removes it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { StoredPhoto } from '../../../components/StoredPhoto';
import type { StoredFile } from '../../../services/files';

export function DraftPhoto({ file, onRemove }: { file: StoredFile; onRemove: () => void }) {
  const { t } = useTranslation(['questions', 'common']);
  return (
    <View className="self-start">
      <StoredPhoto file={file} className="h-24 w-32 rounded-chip" accessibilityLabel={t('common:photo')} />
      <IconButton
        icon="close"
        variant="overlay"
        accessibilityLabel={t('composer.removePhoto')}
        onPress={onRemove}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
