// The fields and the button of the course details form.
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpokenLanguage } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { CategoryField } from '../../../components/CategoryField';
import { ChipField } from '../../../components/ChipField';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormScreen } from '../../../components/FormScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import type { CourseFormValues, CourseInput } from '../../../utils/instructorSchemas';
import { InvalidFormNotice } from '../common/InvalidFormNotice';
import { PhotosField } from '../common/PhotosField';
import { PriceField } from './PriceField';

interface CourseFormLayoutProps {
  form: UseFormReturn<CourseFormValues, unknown, CourseInput>;
  title: string;
  submitLabel: string;
  mutation: { mutate: (input: CourseInput) => void; isPending: boolean; error: unknown };
  children?: ReactNode;
}

export function CourseFormLayout({ form, title, submitLabel, mutation, children }: CourseFormLayoutProps) {
  const { t } = useTranslation(['instructor', 'common']);
  const { control, handleSubmit } = form;
  const languageOptions = Object.values(SpokenLanguage).map((value) => ({
    value,
    label: t(`common:languages.${value}`),
  }));

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <InvalidFormNotice control={control} />
          <ErrorNotice error={mutation.error} />
          <Button
            label={submitLabel}
            isBusy={mutation.isPending}
            onPress={() => void handleSubmit((input) => mutation.mutate(input))()}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('details.titleLabel')}
        placeholder={t('details.titlePlaceholder')}
      />
      <CategoryField control={control} name="category" label={t('details.category')} />
      <TextField
        control={control}
        name="description"
        label={t('details.description')}
        hint={t('details.descriptionHint')}
        multiline
      />
      <ChipField
        control={control}
        name="spokenLanguage"
        label={t('details.language')}
        options={languageOptions}
      />
      <PriceField control={control} />
      <PhotosField
        control={control}
        name="photos"
        label={t('details.thumbnail')}
        hint={t('details.thumbnailHint')}
        maxCount={1}
      />
      {children}
    </FormScreen>
  );
}
