// The instructor's money: totals, weekly earnings, the payout number, sales per course and past payouts.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryView } from '../../components/QueryView';
import { RefreshableScrollView } from '../../components/RefreshableScrollView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useApplication } from '../../hooks/useApplication';
import { useCourseSales, useEarnings, usePayouts } from '../../hooks/useEarnings';
import { formatUgx } from '../../utils/numbers';
import { formatPhone } from '../../utils/phone';
import { joinMetadata } from '../../utils/text';
import { CourseSalesRow } from './earnings/CourseSalesRow';
import { EarningsCard } from './earnings/EarningsCard';
import { PayoutRow } from './earnings/PayoutRow';
import { WeeklyChart } from './earnings/WeeklyChart';
import { EmptySection } from './common/EmptySection';
import { PagedSection } from './common/PagedSection';

export function EarningsScreen({ navigation }: RootScreenProps<'Earnings'>) {
  const { t } = useTranslation(['instructor', 'common']);
  const totals = useEarnings();
  const sales = useCourseSales();
  const payouts = usePayouts();
  const application = useApplication();
  const account = application.data;
  const refetchAll = () => Promise.all([totals, sales, payouts, application].map((query) => query.refetch()));

  return (
    <Screen header={<ScreenHeader title={t('earnings.title')} />}>
      <QueryView query={totals} skeleton={<ListSkeleton leading="none" />}>
        {(earnings) => (
          <RefreshableScrollView onRefresh={refetchAll}>
            <EarningsCard earnings={earnings} />
            {earnings.shareUgx > 0 && <WeeklyChart weeks={earnings.weeks} />}
            <Card>
              <ListRow
                icon="wallet-outline"
                title={t('payoutNumber.title')}
                subtitle={
                  account &&
                  joinMetadata(formatPhone(account.momoNumber), t(`common:networks.${account.momoNetwork}`))
                }
                hasChevron
                onPress={() => navigation.navigate('PayoutNumber')}
              />
            </Card>
            <SectionHeader title={t('sales.title')} />
            <PagedSection
              query={sales}
              emptyState={<EmptySection illustration="basket" message={t('sales.empty')} />}
            >
              {(items) =>
                items.map((courseSales) => <CourseSalesRow key={courseSales.courseId} sales={courseSales} />)
              }
            </PagedSection>
            <SectionHeader title={t('payouts.title')} />
            <PagedSection
              query={payouts}
              emptyState={
                <EmptySection
                  illustration="money"
                  message={t('payouts.empty', { amount: formatUgx(earnings.minimumPayoutUgx) })}
                />
              }
            >
              {(items) => items.map((payout) => <PayoutRow key={payout.id} payout={payout} />)}
            </PagedSection>
          </RefreshableScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
