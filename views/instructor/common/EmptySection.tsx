// The empty state of one section of a screen.
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import type { EmojiName } from '../../../constants/emoji';

interface EmptySectionProps {
  illustration: EmojiName;
  message: string;
  action?: ButtonProps;
}

export function EmptySection({ illustration, message, action }: EmptySectionProps) {
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Illustration name={illustration} size={56} />
        <Text color="onSurfaceVariant" className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}
