// The fields of a profile: name, district and enterprises.
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DistrictField } from '../../components/DistrictField';
import { EnterprisesField } from '../../components/EnterprisesField';
import { TextField } from '../../components/TextField';
import type { ProfileValues } from './useProfileForm';

export function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation('profile');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DistrictField control={control} name="district" />
      <EnterprisesField
        control={control}
        name="enterprises"
        label={t('fields.enterprises')}
        hint={t('fields.enterprisesHint')}
      />
    </>
  );
}
