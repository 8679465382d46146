// The sales of one course, and the instructor's share of them.
import { useTranslation } from 'react-i18next';

import type { CourseSales } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatCount, formatUgx } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';

export function CourseSalesRow({ sales }: { sales: CourseSales }) {
  const { t } = useTranslation('instructor');
  const { saleCount } = sales;
  return (
    <ListRow
      title={sales.courseTitle}
      titleWeight="semibold"
      numberOfLines={2}
      subtitle={joinMetadata(
        t('sales.count', { count: saleCount, number: formatCount(saleCount) }),
        formatUgx(sales.grossUgx),
      )}
    >
      <Text variant="metadata" color="primary">
        {t('sales.share', { amount: formatUgx(sales.shareUgx) })}
      </Text>
    </ListRow>
  );
}
