// A question and the conversation that follows it, for its learner, its instructor or a reviewer.
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '../../app/routes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { refreshThread, useMessages, useThread } from '../../hooks/useThreads';
import { isQuestion, useQueuedMessages } from '../../stores/messageStore';
import { MessageList } from './thread/MessageList';
import { ThreadFooter } from './thread/ThreadFooter';
import { ThreadHeader } from './thread/ThreadHeader';
import { ThreadSkeleton } from './thread/ThreadSkeleton';
import { useReadReceipt } from './thread/useReadReceipt';

export function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const { t } = useTranslation(['questions', 'common']);
  const { threadId } = route.params;
  const insets = useSafeAreaInsets();
  const queuedMessages = useQueuedMessages(threadId);
  const queuedQuestion = queuedMessages.find(isQuestion);
  // The queries poll, which would spend data under a lesson that was opened from here.
  const shouldFetch = useIsFocused() && !queuedQuestion;
  const threadQuery = useThread(threadId, shouldFetch);
  const messagesQuery = useMessages(threadId, shouldFetch);
  const thread = threadQuery.data;
  useReadReceipt(threadId, thread?.isUnread ?? false, messagesQuery.data?.pages[0]?.items[0]?.sequence);

  const hasMessages = queuedMessages.length > 0 || (thread !== undefined && messagesQuery.data !== undefined);
  const { error, isFetching } = thread ? messagesQuery : threadQuery;
  return (
    // The keyboard covers the bottom inset, which the footer already pads.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen
        header={<ThreadHeader thread={thread} queuedQuestion={queuedQuestion} />}
        footer={(thread ?? queuedQuestion) && <ThreadFooter threadId={threadId} thread={thread} />}
      >
        {hasMessages ? (
          <>
            <OfflineBanner detail={t('common:states.savedCopy')} />
            <MessageList thread={thread} query={messagesQuery} queuedMessages={queuedMessages} />
          </>
        ) : (
          <QueryPlaceholder
            query={{ error, isFetching, refetch: async () => refreshThread(threadId) }}
            skeleton={<ThreadSkeleton />}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
