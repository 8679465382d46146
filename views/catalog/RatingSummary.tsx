// A course's average rating and its count, or "New" for a course that has none.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Rating } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/numbers';

export function RatingSummary({ rating }: { rating: Rating | undefined }) {
  const { t } = useTranslation('catalog');
  if (!rating) return <Badge label={t('rating.new')} tone="info" />;

  const average = rating.average.toFixed(1);
  return (
    <View
      accessible
      aria-label={t('rating.summary', { average, count: rating.count })}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="metadata" weight="bold" color="onSurface">
        {average}
      </Text>
      <Text variant="metadata">({formatCount(rating.count)})</Text>
    </View>
  );
}
