// A bar for each recent week. A press on a bar shows that week's amount.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { WeeklyEarning } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { scaleWeeks } from '../../../utils/earnings';
import { formatUgx } from '../../../utils/numbers';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 96;

export function WeeklyChart({ weeks }: { weeks: WeeklyEarning[] }) {
  const { t } = useTranslation('instructor');
  const { formatDate } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const selectedWeek = weeks[selectedIndex];
  const describeWeek = ({ startDate }: WeeklyEarning) =>
    t('earnings.weekOf', { date: formatDate(startDate, 'dayMonth') });
  if (!selectedWeek) return null;

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="metadata">{describeWeek(selectedWeek)}</Text>
        <Text variant="section">{formatUgx(selectedWeek.shareUgx)}</Text>
      </View>
      <View role="radiogroup" className="-mx-1 flex-row">
        {scaleWeeks(weeks).map((week, index) => (
          <Pressable
            key={week.startDate}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={`${describeWeek(week)}, ${formatUgx(week.shareUgx)}`}
            onPress={() => setSelectedIndex(index)}
            className="flex-1 justify-end px-1 active:opacity-70"
            style={{ height: MAX_BAR_HEIGHT }}
          >
            <View
              className={`rounded-md ${index === selectedIndex ? 'bg-primary' : 'bg-primary/30'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, week.fraction * MAX_BAR_HEIGHT) }}
            />
          </Pressable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="metadata">{formatDate(weeks[0]?.startDate, 'dayMonth')}</Text>
        <Text variant="metadata">{t('earnings.thisWeek')}</Text>
      </View>
    </Card>
  );
}
