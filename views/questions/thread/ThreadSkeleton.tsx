// The loading state of a thread.
import { View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';

export function ThreadSkeleton() {
  return (
    <View className="flex-1 justify-end gap-5 p-4">
      <Skeleton className="h-24 w-3/4 self-end rounded-card" />
      <Skeleton className="h-20 w-3/4 rounded-card" />
      <Skeleton className="h-11 w-1/2 self-end rounded-card" />
    </View>
  );
}
