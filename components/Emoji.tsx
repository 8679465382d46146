// A decorative picture from the app's bundled emoji set.
import { Image } from 'expo-image';

import { EMOJI_IMAGES, type EmojiName } from '../constants/emoji';

export function Emoji({ name, size }: { name: EmojiName; size: number }) {
  return (
    <Image source={EMOJI_IMAGES[name]} style={{ width: size, height: size }} accessible={false} alt="" />
  );
}
