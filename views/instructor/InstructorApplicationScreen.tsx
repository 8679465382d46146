// Applying to teach: the form for a new or rejected application, and otherwise its status.
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useApplication } from '../../hooks/useApplication';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ApplicationForm } from './application/ApplicationForm';
import { ApplicationOutcome } from './application/ApplicationOutcome';

function SubmittedApplication() {
  const { t } = useTranslation('instructor');
  const query = useApplication();
  if (query.data?.status === 'rejected') return <ApplicationForm rejectedApplication={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('application.yours')} />}>
      <QueryView query={query}>
        {(application) => <ApplicationOutcome application={application} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

export function InstructorApplicationScreen() {
  return useCurrentUser().applicationStatus ? <SubmittedApplication /> : <ApplicationForm />;
}
