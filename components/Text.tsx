// All text in the app. The variant sets size and default weight; `className` is for layout and alignment.
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { useColors } from '../hooks/useColors';

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  title: { sizeClass: 'text-title', weight: 'bold', color: 'onSurface' },
  heading: { sizeClass: 'text-heading', weight: 'bold', color: 'onSurface' },
  section: { sizeClass: 'text-section', weight: 'bold', color: 'onSurface' },
  body: { sizeClass: 'text-body', weight: 'regular', color: 'onSurface' },
  label: { sizeClass: 'text-body', weight: 'semibold', color: 'onSurface' },
  metadata: { sizeClass: 'text-metadata', weight: 'regular', color: 'onSurfaceVariant' },
  badge: { sizeClass: 'text-badge', weight: 'semibold', color: 'onSurfaceVariant' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorToken;
}

export function Text({ variant = 'body', weight, color, className = '', style, ...props }: TextProps) {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      className={`${defaults.sizeClass} ${WEIGHT_CLASSES[weight ?? defaults.weight]} ${className}`}
      style={[{ color: colors[color ?? defaults.color] }, style]}
      {...props}
    />
  );
}
