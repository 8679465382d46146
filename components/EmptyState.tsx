// A centred illustration, title, sentence and action, for a screen that has nothing to show.
import { View } from 'react-native';

import type { EmojiName } from '../constants/emoji';
import type { Tone } from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: EmojiName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, tone, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-8 py-8">
      <Illustration name={illustration} tone={tone} />
      <Text variant="heading" role="heading" className="mt-1 text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-2 min-w-36" {...action} />}
    </View>
  );
}
