// The choice between MTN and Airtel.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Network } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const BRAND_COLORS: Record<Network, string> = { MTN: '#FFCB05', AIRTEL: '#E40000' };

export function NetworkPicker({ value, onChange }: { value: Network; onChange: (network: Network) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {Object.values(Network).map((network) => (
        <Pressable
          key={network}
          role="radio"
          aria-label={t(`networks.${network}`)}
          aria-checked={network === value}
          onPress={() => onChange(network)}
          className={`min-h-control flex-1 flex-row items-center gap-2 rounded-control bg-surface active:opacity-70 ${
            network === value ? 'border-2 border-primary px-3' : 'border border-outline px-[13px]'
          }`}
        >
          <View className="h-5 w-5 rounded-full" style={{ backgroundColor: BRAND_COLORS[network] }} />
          <Text variant="label" className="flex-1">
            {t(`networks.${network}`)}
          </Text>
          {network === value && <Icon name="checkmark-circle" size={20} color="primary" />}
        </Pressable>
      ))}
    </View>
  );
}
