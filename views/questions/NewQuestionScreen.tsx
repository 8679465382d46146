// The form of a new question. Its draft is kept per course, and sending only queues it, so it works offline.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextInput } from '../../components/TextInput';
import { useRequestNotificationPermission } from '../../hooks/useNotifications';
import { hasContent, queueQuestion, updateDraft, useDraft } from '../../stores/messageStore';
import { formatClock } from '../../utils/duration';
import { playTapHaptic } from '../../utils/haptics';
import { PhotoAttachment } from './composer/PhotoAttachment';
import { useLengthError } from './composer/useLengthError';

export function NewQuestionScreen({ navigation, route }: RootScreenProps<'NewQuestion'>) {
  const { t } = useTranslation('questions');
  const { courseId, courseTitle, lesson } = route.params;
  const draft = useDraft(courseId);
  const lengthError = useLengthError(draft.text);
  const requestNotificationPermission = useRequestNotificationPermission();
  const [hasSubmittedBlank, setHasSubmittedBlank] = useState(false);
  const error = hasSubmittedBlank && !hasContent(draft) ? t('new.empty') : lengthError;

  function sendQuestion() {
    if (lengthError) return;
    const threadId = queueQuestion({ courseId, courseTitle, lesson });
    setHasSubmittedBlank(!threadId);
    if (!threadId) return;
    playTapHaptic();
    // A buyer on a new phone has not been asked yet, and now has an answer to wait for.
    requestNotificationPermission();
    navigation.replace('Thread', { threadId });
  }

  return (
    <FormScreen
      header={
        <View>
          <ScreenHeader title={t('ask')} subtitle={courseTitle} />
          <OfflineBanner detail={t('new.offline')} />
        </View>
      }
      footer={<Button label={t('new.send')} onPress={sendQuestion} />}
    >
      {lesson && (
        <Card>
          <ListRow
            icon="play-circle"
            title={lesson.title}
            titleWeight="semibold"
            numberOfLines={2}
            subtitle={t('message.lesson', { number: lesson.number, time: formatClock(lesson.positionSec) })}
            trailing={
              <IconButton
                icon="close"
                accessibilityLabel={t('new.removeLesson')}
                onPress={() => navigation.setParams({ lesson: undefined })}
                className="-mr-2"
              />
            }
          />
        </Card>
      )}
      <Field label={t('new.label')} hint={t('new.promise')} error={error}>
        <TextInput
          multiline
          autoFocus
          aria-label={t('new.label')}
          placeholder={t('new.placeholder')}
          hasError={error !== undefined}
          value={draft.text}
          onChangeText={(text) => updateDraft(courseId, { text })}
        />
      </Field>
      <PhotoAttachment photo={draft.photo} onChange={(photo) => updateDraft(courseId, { photo })} />
    </FormScreen>
  );
}
