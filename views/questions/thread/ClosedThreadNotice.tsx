// Replaces the composer of a closed thread. A draft that the closure interrupted stays there to be copied.
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { StoredPhoto } from '../../../components/StoredPhoto';
import { Text } from '../../../components/Text';
import { discardDraft, hasContent, useDraft } from '../../../stores/messageStore';
import { DeleteUnsentButton } from './DeleteUnsentButton';

export function ClosedThreadNotice({ threadId }: { threadId: string }) {
  const { t } = useTranslation(['questions', 'common']);
  const draft = useDraft(threadId);
  if (!hasContent(draft)) {
    return (
      <Text variant="metadata" className="py-2 text-center">
        {t('thread.closed')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="metadata" role="alert">
        {t('thread.closedWithDraft')}
      </Text>
      <View className="flex-row items-center gap-3 rounded-control bg-background pl-3.5">
        {draft.photo && (
          <StoredPhoto
            file={draft.photo}
            className="my-3 h-12 w-12 rounded-badge"
            accessibilityLabel={t('common:photo')}
          />
        )}
        <ScrollView className="max-h-32 flex-1" contentContainerClassName="py-3">
          <Text selectable>{draft.text}</Text>
        </ScrollView>
        <DeleteUnsentButton warning={t('message.deleteMessage')} onDelete={() => discardDraft(threadId)} />
      </View>
    </>
  );
}
