// A react-hook-form field of photos, which stay on the phone until the form is submitted.
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PhotoPickerSheet } from '../../../components/PhotoPickerSheet';
import { RemoteImage } from '../../../components/RemoteImage';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import type { FormPhoto } from '../../../utils/instructorSchemas';

interface PhotosFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, FormPhoto[]>;
  label: string;
  hint: string;
  maxCount: number;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount,
}: PhotosFieldProps<Values, Output>) {
  const { t } = useTranslation('instructor');
  const { files } = useServices();
  const { field } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const photos: FormPhoto[] = field.value;
  const tileClasses = maxCount === 1 ? 'aspect-video w-full' : 'aspect-square w-[31%]';

  function removePhoto({ id, file }: FormPhoto) {
    field.onChange(photos.filter((photo) => photo.id !== id));
    if (file) void files.deleteFile(file);
  }

  return (
    <Field label={label} hint={hint}>
      <View className="flex-row gap-2">
        {photos.map((photo, index) => (
          <View key={photo.id} className={tileClasses}>
            {photo.file ? (
              <StoredPhoto file={photo.file} className="flex-1 rounded-chip" />
            ) : (
              <RemoteImage url={photo.url} className="flex-1 rounded-chip" />
            )}
            <IconButton
              icon="close"
              variant="overlay"
              accessibilityLabel={t('photos.remove', { number: index + 1 })}
              onPress={() => removePhoto(photo)}
              className="absolute right-0 top-0"
            />
          </View>
        ))}
        {photos.length < maxCount && (
          <Pressable
            role="button"
            aria-label={t('photos.add')}
            onPress={() => setIsPicking(true)}
            className={`items-center justify-center gap-1 rounded-chip bg-primary-container p-1 active:opacity-70 ${maxCount === 1 ? 'min-h-24 w-full' : tileClasses}`}
          >
            <Icon name="camera-outline" size={26} color="primary" />
            <Text variant="badge" color="primary" className="text-center">
              {t('photos.add')}
            </Text>
          </Pressable>
        )}
      </View>
      <PhotoPickerSheet
        isVisible={isPicking}
        onPick={(file) => field.onChange([...photos, { id: randomUUID(), file }])}
        onClose={() => setIsPicking(false)}
      />
    </Field>
  );
}
