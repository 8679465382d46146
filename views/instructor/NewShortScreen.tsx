// Records or picks a short, takes its title and category, and queues its upload.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '../../app/routes';
import { Card } from '../../components/Card';
import { CategoryField } from '../../components/CategoryField';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useEnqueueUpload } from '../../hooks/useUploads';
import { shortSchema } from '../../utils/instructorSchemas';
import { PickedVideoCard } from './uploads/PickedVideoCard';
import { UploadButtons } from './uploads/UploadButtons';
import { type CheckedVideo, VideoSourceOptions } from './uploads/VideoSourceOptions';

export function NewShortScreen({ navigation }: RootScreenProps<'NewShort'>) {
  const { t } = useTranslation('instructor');
  const [video, setVideo] = useState<CheckedVideo>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(shortSchema),
    defaultValues: { title: '' },
  });
  const queueing = useEnqueueUpload();

  // An effect, so that the guard has been lifted before the screen closes.
  useEffect(() => {
    if (queueing.isSuccess) navigation.popTo('AuthoredShorts');
  }, [navigation, queueing.isSuccess]);

  function queueShort(uri: string, allowsMobileData: boolean) {
    void handleSubmit((fields) =>
      queueing.mutate({ uri, target: { kind: 'short', ...fields }, allowsMobileData }),
    )();
  }

  return (
    <FormScreen header={<ScreenHeader title={t('shorts.new')} />}>
      {video ? (
        <>
          <PickedVideoCard video={video} onChange={() => setVideo(undefined)} />
          <TextField
            control={control}
            name="title"
            label={t('shorts.titleLabel')}
            placeholder={t('shorts.titlePlaceholder')}
            hint={t('shorts.reviewHint')}
          />
          <CategoryField control={control} name="category" label={t('details.category')} />
          {/* Not a pinned footer: with the mobile data notice it would leave no room above the keyboard. */}
          <View className="gap-2">
            <ErrorNotice error={queueing.error} />
            <UploadButtons
              sizeBytes={video.sizeBytes}
              isBusy={formState.isSubmitting || queueing.isPending}
              onUpload={(allowsMobileData) => queueShort(video.uri, allowsMobileData)}
            />
          </View>
        </>
      ) : (
        <>
          <Illustration name="video" />
          <Text variant="heading" className="text-center">
            {t('shorts.prompt')}
          </Text>
          <Card className="gap-3 p-3.5">
            <VideoSourceOptions kind="short" onPick={setVideo} />
          </Card>
        </>
      )}
      <DiscardChangesGuard hasChanges={(formState.isDirty || !!video) && !queueing.isSuccess} />
    </FormScreen>
  );
}
