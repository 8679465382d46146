// Covers a video with the reason why it does not play, and an optional action.
import { View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface VideoMessageProps {
  /** With large text on a small phone, there is room for an icon or an action, not both. */
  icon?: IconName;
  message: string;
  action?: ButtonProps;
}

export function VideoMessage({ icon, message, action }: VideoMessageProps) {
  return (
    <View role="alert" className="absolute inset-0 items-center justify-center gap-2 bg-black/80 px-6">
      {icon && <Icon name={icon} size={28} color="onMedia" />}
      <Text color="onMedia" numberOfLines={4} className="text-center">
        {message}
      </Text>
      {action && <Button variant="overlay" size="compact" className="mt-1 min-w-28" {...action} />}
    </View>
  );
}
