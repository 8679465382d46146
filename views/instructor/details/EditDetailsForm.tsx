// Changes the details of a course. Only a new thumbnail needs a connection; autosave sends the rest.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AuthoredCourse } from '../../../api/generated';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { useCourseDraft } from '../../../hooks/useCourseDraft';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useFormPhotos } from '../../../hooks/useFormPhotos';
import { setFormDraft, useFormDraftStore } from '../../../stores/formDraftStore';
import { type CourseInput, courseSchema } from '../../../utils/instructorSchemas';
import { formatCount } from '../../../utils/numbers';
import { CourseFormLayout } from './CourseFormLayout';

export function EditDetailsForm({ course }: { course: AuthoredCourse }) {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const { content, editCourse } = useCourseDraft(course);
  const { uploadPhotos, deletePhotoFiles } = useFormPhotos('thumbnail');
  const { thumbnailPhotoId: photoId, ...details } = content.details;
  const form = useForm({
    resolver: zodResolver(courseSchema),
    defaultValues: {
      ...details,
      priceUgx: formatCount(details.priceUgx),
      photos: photoId ? [{ id: photoId, url: course.revision.thumbnail?.largeUrl }] : [],
    },
  });

  // Leaving the form saves or discards its values, so a draft remains only when the app was killed.
  const draftName = `course:${course.id}` as const;
  const { reset } = form;
  useFormDraft(draftName, form.subscribe);
  useEffect(() => {
    const draft = useFormDraftStore.getState()[draftName];
    if (draft) reset(draft, { keepDefaultValues: true });
    return () => setFormDraft(draftName, undefined);
  }, [draftName, reset]);

  const update = useMutation({
    mutationFn: async ({ photos, ...fields }: CourseInput) => {
      const [thumbnailPhotoId] = await uploadPhotos(photos);
      editCourse((previous) => ({ ...previous, details: { ...fields, thumbnailPhotoId } }));
      deletePhotoFiles(photos);
    },
  });

  // An effect, so that the guard has been lifted before the screen closes.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  return (
    <CourseFormLayout
      form={form}
      title={t('details.title')}
      submitLabel={t('common:actions.save')}
      mutation={update}
    >
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !update.isSuccess} />
    </CourseFormLayout>
  );
}
