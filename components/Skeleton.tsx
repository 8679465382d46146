// A grey block that stands for content while it loads. `className` gives its size and radius.
import { View } from 'react-native';

export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-surface-variant ${className}`} />;
}
