// A decorative Ionicons glyph in a theme colour. The control around it carries the accessibility label.
import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '../constants/theme';
import { useColors } from '../hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
