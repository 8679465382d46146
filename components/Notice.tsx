// An inline message on a pastel fill, with an optional title and action.
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({ message, title, tone = 'info', icon, action, className = '' }: NoticeProps) {
  const colors = useColors();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      // Other tones can hold a countdown, which a screen reader would read out every second.
      aria-live={tone === 'error' ? 'polite' : undefined}
      className={`flex-row gap-2.5 rounded-control p-3 ${className}`}
      style={{ backgroundColor: colors[container] }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={content} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="label" color={content}>
            {title}
          </Text>
        )}
        <Text variant="metadata" color="onSurface" className="py-px">
          {message}
        </Text>
        {action && (
          <Button {...action} variant="text" size="compact" className="-mb-3 -ml-3 -mt-1 self-start" />
        )}
      </View>
    </View>
  );
}
