// The application form. Its draft stays on the phone, and the payout number is confirmed before it is sent.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Application, User } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DistrictField } from '../../../components/DistrictField';
import { EnterprisesField } from '../../../components/EnterprisesField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { MAX_FARM_PHOTO_COUNT } from '../../../constants/limits';
import { useSubmitApplication } from '../../../hooks/useApplication';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useFormDraftStore } from '../../../stores/formDraftStore';
import {
  type ApplicationFormValues,
  type ApplicationInput,
  applicationSchema,
} from '../../../utils/instructorSchemas';
import { formatPhoneForInput, guessNetwork } from '../../../utils/phone';
import { InvalidFormNotice } from '../common/InvalidFormNotice';
import { PayoutAccountCard } from '../common/PayoutAccountCard';
import { PayoutAccountFields } from '../common/PayoutAccountFields';
import { PhotosField } from '../common/PhotosField';
import { TeachingTerms } from './TeachingTerms';

function buildInitialValues(
  user: User,
  application: Application | undefined,
): DefaultValues<ApplicationFormValues> {
  const { enterprises, district } = application ?? user;
  return {
    bio: application?.bio ?? '',
    enterprises,
    yearsFarming: String(application?.yearsFarming ?? ''),
    district,
    photos: application?.photos.map(({ id, smallUrl }) => ({ id, url: smallUrl })) ?? [],
    momoNumber: formatPhoneForInput(application?.momoNumber ?? user.phone),
    momoNetwork: application?.momoNetwork ?? guessNetwork(user.phone),
  };
}

export function ApplicationForm({ rejectedApplication }: { rejectedApplication?: Application }) {
  const { t } = useTranslation('instructor');
  const user = useCurrentUser();
  const submission = useSubmitApplication();
  const [unconfirmedInput, setUnconfirmedInput] = useState<ApplicationInput>();
  const form = useForm<ApplicationFormValues, unknown, ApplicationInput>({
    resolver: zodResolver(applicationSchema),
    defaultValues: useFormDraftStore.getState().application ?? buildInitialValues(user, rejectedApplication),
  });
  useFormDraft('application', form.subscribe);
  const { control } = form;

  function closeConfirmation() {
    setUnconfirmedInput(undefined);
    // Resetting a pending mutation would hide its outcome.
    if (submission.isError) submission.reset();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t(rejectedApplication ? 'application.yours' : 'application.title')} />}
      footer={
        <>
          <InvalidFormNotice control={control} />
          <Button
            label={t(rejectedApplication ? 'application.resubmit' : 'application.submit')}
            isBusy={submission.isPending}
            onPress={() => void form.handleSubmit((input) => setUnconfirmedInput(input))()}
          />
        </>
      }
    >
      {rejectedApplication ? (
        <Notice
          tone="error"
          title={t('application.rejected.title')}
          message={rejectedApplication.reason ?? ''}
        />
      ) : (
        <TeachingTerms />
      )}
      <TextField
        control={control}
        name="bio"
        label={t('application.bio')}
        hint={t('application.bioHint')}
        multiline
      />
      <EnterprisesField control={control} name="enterprises" label={t('application.enterprises')} />
      <TextField control={control} name="yearsFarming" label={t('application.years')} inputMode="numeric" />
      <DistrictField control={control} name="district" />
      <PhotosField
        control={control}
        name="photos"
        label={t('application.photos')}
        hint={t('application.photosHint', { max: MAX_FARM_PHOTO_COUNT })}
        maxCount={MAX_FARM_PHOTO_COUNT}
      />
      <FormProvider {...form}>
        <PayoutAccountFields />
      </FormProvider>
      {unconfirmedInput && (
        <ConfirmSheet
          isVisible
          title={t('application.confirmTitle')}
          message={t('application.confirmMessage')}
          confirmLabel={t('application.confirm')}
          cancelLabel={t('application.changeNumber')}
          isBusy={submission.isPending}
          error={submission.error}
          onConfirm={() => submission.mutate(unconfirmedInput)}
          onClose={closeConfirmation}
        >
          <PayoutAccountCard account={unconfirmedInput} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
