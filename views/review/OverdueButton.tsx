// The badge that counts overdue questions and opens their list.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from '../../components/Badge';

export function OverdueButton({ count }: { count: number }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const label = t('overdueCount', { count });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('OverdueThreads')}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Badge label={label} tone="error" icon="alert-circle" />
    </Pressable>
  );
}
