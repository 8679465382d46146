// Invites a learner to become an instructor, or shows the state of their application.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApplicationStatus } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

const STATUS_TONES = { pending: 'info', approved: 'success', rejected: 'error' } as const;

interface TeachingCardProps {
  applicationStatus: ApplicationStatus | undefined;
  onOpen: () => void;
}

export function TeachingCard({ applicationStatus, onOpen }: TeachingCardProps) {
  const { t } = useTranslation('profile');
  if (applicationStatus) {
    const badge = (
      <Badge tone={STATUS_TONES[applicationStatus]} label={t(`applicationStatus.${applicationStatus}`)} />
    );
    return (
      <Card>
        <ListRow
          icon="school-outline"
          title={t('teach.application')}
          trailing={badge}
          hasChevron
          onPress={onOpen}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Illustration name="basket" size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('teach.title')}</Text>
          <Text variant="metadata">{t('teach.message')}</Text>
        </View>
      </View>
      <Button variant="tonal" size="compact" label={t('teach.action')} onPress={onOpen} />
    </Card>
  );
}
