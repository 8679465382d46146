// The form that profile setup and profile editing share.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { setFormErrors } from '../../api/errorMessages';
import { Category, District } from '../../api/generated';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useCurrentUser, useUpdateCurrentUser } from '../../hooks/useCurrentUser';
import { createChoiceSchema, createTextSchema } from '../../utils/formSchemas';

const profileSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  district: createChoiceSchema(District),
  enterprises: z.array(z.nativeEnum(Category)),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm() {
  const { name, district, enterprises } = useCurrentUser();
  const update = useUpdateCurrentUser();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: { name, district, enterprises },
  });

  return {
    control: form.control,
    isSaving: update.isPending,
    isSaved: update.isSuccess,
    hasUnsavedChanges: form.formState.isDirty && !update.isSuccess,
    save: form.handleSubmit((values) =>
      update.mutate(values, { onError: (error) => setFormErrors(form, error) }),
    ),
  };
}
