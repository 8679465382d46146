// Creates a course from its details and opens the editor. The form's draft stays on the phone.
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCourse } from '../../../hooks/useAuthoredCourses';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useFormDraftStore } from '../../../stores/formDraftStore';
import { courseSchema } from '../../../utils/instructorSchemas';
import { CourseFormLayout } from './CourseFormLayout';

export function NewCourseForm() {
  const { t } = useTranslation('instructor');
  const navigation = useNavigation();
  const creation = useCreateCourse();
  const form = useForm({
    resolver: zodResolver(courseSchema),
    defaultValues: useFormDraftStore.getState().newCourse ?? {
      title: '',
      description: '',
      priceUgx: '',
      photos: [],
    },
  });
  useFormDraft('newCourse', form.subscribe);

  const courseId = creation.data?.id;
  useEffect(() => {
    if (courseId) navigation.dispatch(StackActions.replace('CourseEditor', { courseId }));
  }, [courseId, navigation]);

  return (
    <CourseFormLayout
      form={form}
      title={t('courses.new')}
      submitLabel={t('details.create')}
      mutation={creation}
    />
  );
}
