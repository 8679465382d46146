// The receipt of one payment, with a way to its course and to support.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryView } from '../../components/QueryView';
import { RefreshableScrollView } from '../../components/RefreshableScrollView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useClientConfig } from '../../hooks/useClientConfig';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useReceipt } from '../../hooks/usePurchases';
import { Receipt } from './Receipt';

export function ReceiptScreen({ navigation, route }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation('checkout');
  const openUrl = useOpenUrl();
  const supportPhone = useClientConfig().data?.supportPhone;
  const query = useReceipt(route.params.purchaseId);
  const courseId = query.data?.courseId;

  return (
    <Screen
      header={<ScreenHeader title={t('receipt.title')} />}
      footer={
        courseId !== undefined && (
          <Button
            label={t('receipt.openCourse')}
            onPress={() => navigation.navigate('CourseDetail', { courseId })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="none" rowCount={4} />}>
        {(purchase) => (
          <RefreshableScrollView onRefresh={query.refetch}>
            <Receipt purchase={purchase} />
            {!!supportPhone && (
              <Button
                label={t('receipt.callSupport')}
                variant="text"
                icon="call"
                onPress={() => openUrl(`tel:${supportPhone}`)}
              />
            )}
          </RefreshableScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
