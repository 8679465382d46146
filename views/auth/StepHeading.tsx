// The title and instruction of a sign-in step, beside an illustration.
import { View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import type { EmojiName } from '../../constants/emoji';

interface StepHeadingProps {
  title: string;
  message: string;
  illustration: EmojiName;
  className?: string;
}

export function StepHeading({ title, message, illustration, className = '' }: StepHeadingProps) {
  return (
    <View className={`flex-row items-center gap-4 ${className}`}>
      <View className="flex-1 gap-1">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </View>
      <Illustration name={illustration} size={72} />
    </View>
  );
}
