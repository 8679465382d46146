// The Applications tab of the review queue.
import { useTranslation } from 'react-i18next';

import type { PendingApplication } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useApplicationQueue } from '../../hooks/useReview';
import { joinMetadata } from '../../utils/text';
import { ApplicationDetails } from './ApplicationDetails';
import { ExpandableQueue } from './ExpandableQueue';
import { QueueRow } from './QueueRow';

function ApplicationSummary({ item, onPress }: { item: PendingApplication; onPress?: () => void }) {
  const { t } = useTranslation();
  const enterprises = item.enterprises.map((enterprise) => t(`categories.${enterprise}`)).join(', ');
  return (
    <QueueRow
      title={item.applicant.name}
      subtitle={joinMetadata(enterprises, t('yearsFarming', { count: item.yearsFarming }), item.district)}
      submittedAt={item.submittedAt}
      leading={<Avatar name={item.applicant.name} />}
      onPress={onPress}
    />
  );
}

export function ApplicationQueue() {
  return (
    <ExpandableQueue
      subject="application"
      query={useApplicationQueue()}
      getName={(application) => application.applicant.name}
      Summary={ApplicationSummary}
      Details={ApplicationDetails}
      skeleton={<ListSkeleton leading="avatar" />}
    />
  );
}
