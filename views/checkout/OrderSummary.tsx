// The course being bought, its spoken language and its price.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseDetail } from '../../api/generated';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { formatUgx } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';

export function OrderSummary({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['checkout', 'catalog', 'common']);
  return (
    <Card>
      <View className="flex-row items-center gap-3 p-3">
        <RemoteImage url={course.thumbnail.smallUrl} className="h-14 w-14 rounded-chip" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="bold" numberOfLines={3}>
            {course.title}
          </Text>
          <Text variant="metadata">
            {joinMetadata(
              t('common:lessonCount', { count: course.lessonCount }),
              t(`catalog:taughtIn.${course.spokenLanguage}`),
            )}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3 border-t border-outline p-3">
        <Text variant="metadata" className="flex-1">
          {t('payOnce')}
        </Text>
        <Text variant="section">{formatUgx(course.priceUgx)}</Text>
      </View>
    </Card>
  );
}
