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
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useKeptVideo } from '../../hooks/usePickedVideos';
import { enqueueUpload } from '../../hooks/useUploads';
import { findKeptVideo, type PickTarget } from '../../stores/pickedVideoStore';
import { shortSchema } from '../../utils/instructorSchemas';
import { PickedVideoCard } from './uploads/PickedVideoCard';
import { UploadButtons } from './uploads/UploadButtons';
import { VideoSourceOptions } from './uploads/VideoSourceOptions';

const PICK_TARGET: PickTarget = { kind: 'short' };

export function NewShortScreen({ navigation }: RootScreenProps<'NewShort'>) {
  const { t } = useTranslation('instructor');
  const video = useKeptVideo(PICK_TARGET);
  const [isQueued, setIsQueued] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(shortSchema),
    defaultValues: { title: '' },
  });

  // An effect, so that the guard has been lifted before the screen closes.
  useEffect(() => {
    if (isQueued) navigation.popTo('AuthoredShorts');
  }, [navigation, isQueued]);

  function queueShort(allowsMobileData: boolean) {
    void handleSubmit((fields) => {
      // Read from the store, so that a second tap finds the video already queued.
      const keptVideo = findKeptVideo(PICK_TARGET);
      if (keptVideo) enqueueUpload(keptVideo, { kind: 'short', ...fields }, allowsMobileData);
      setIsQueued(true);
    })();
  }

  return (
    <FormScreen header={<ScreenHeader title={t('shorts.new')} />}>
      {video ? (
        <>
          <PickedVideoCard video={video} />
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
            <UploadButtons sizeBytes={video.file.sizeBytes} onUpload={queueShort} />
          </View>
        </>
      ) : (
        <>
          <Illustration name="video" />
          <Text variant="heading" className="text-center">
            {t('shorts.prompt')}
          </Text>
          <Card className="gap-3 p-3.5">
            <VideoSourceOptions target={PICK_TARGET} />
          </Card>
        </>
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty && !isQueued} />
    </FormScreen>
  );
}
