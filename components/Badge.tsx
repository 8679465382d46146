// A status word on a pastel fill.
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps) {
  const colors = useColors();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-badge px-2 py-1 ${className}`}
      style={{ backgroundColor: colors[container] }}
    >
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="badge" color={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}
