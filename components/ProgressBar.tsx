// A horizontal bar that shows a fraction between 0 and 1.
import { View } from 'react-native';

interface ProgressBarProps {
  fraction: number;
  accessibilityLabel: string;
  className?: string;
}

export function ProgressBar({ fraction, accessibilityLabel, className = '' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-surface-variant ${className}`}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
