// An activity indicator in a theme colour.
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { useColors } from '../hooks/useColors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps) {
  const colors = useColors();
  return <ActivityIndicator size={size} color={colors[color]} />;
}
