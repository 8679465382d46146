// A pending or approved application: its status, the next step and what was sent.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Application } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RefreshableScrollView } from '../../../components/RefreshableScrollView';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import type { Refetch } from '../../../hooks/usePullToRefresh';
import { formatPhone } from '../../../utils/phone';
import { joinMetadata } from '../../../utils/text';

export function ApplicationOutcome({
  application,
  onRefresh,
}: {
  application: Application;
  onRefresh: Refetch;
}) {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const isApproved = application.status === 'approved';
  const status = isApproved ? 'approved' : 'pending';
  const tone = isApproved ? 'success' : 'info';
  const enterprises = application.enterprises
    .map((category) => t(`common:categories.${category}`))
    .join(', ');

  return (
    <RefreshableScrollView onRefresh={onRefresh}>
      <View className="items-center gap-3 px-4 py-2">
        <Illustration name={isApproved ? 'celebration' : 'hourglass'} tone={tone} size={112} />
        <Badge label={t(`application.${status}.badge`)} tone={tone} />
        <Text variant="heading" role="heading" className="text-center">
          {t(`application.${status}.title`)}
        </Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t(`application.${status}.message`)}
        </Text>
      </View>
      <Button
        label={t('application.openTeach')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Teach' }))}
      />
      <ListGroup>
        <ListRow
          title={application.bio}
          subtitle={joinMetadata(
            enterprises,
            t('common:yearsFarming', { count: application.yearsFarming }),
            application.district,
          )}
        >
          {application.photos.length > 0 && (
            <View className="mb-1 mt-2 flex-row gap-2">
              {application.photos.map((photo) => (
                <RemoteImage
                  key={photo.id}
                  url={photo.smallUrl}
                  className="aspect-square w-[31%] rounded-chip"
                />
              ))}
            </View>
          )}
        </ListRow>
        <ListRow
          icon="wallet-outline"
          title={joinMetadata(
            formatPhone(application.momoNumber),
            t(`common:networks.${application.momoNetwork}`),
          )}
          subtitle={t('payoutNumber.title')}
        />
      </ListGroup>
    </RefreshableScrollView>
  );
}
