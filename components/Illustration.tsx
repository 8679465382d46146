// A large emoji in a pastel circle, for empty states and outcomes.
import { View } from 'react-native';

import type { EmojiName } from '../constants/emoji';
import { type Tone, TONE_COLORS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Emoji } from './Emoji';

interface IllustrationProps {
  name: EmojiName;
  tone?: Tone;
  size?: number;
}

export function Illustration({ name, tone = 'success', size = 132 }: IllustrationProps) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center self-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[TONE_COLORS[tone].container] }}
    >
      <Emoji name={name} size={Math.round(size * 0.55)} />
    </View>
  );
}
