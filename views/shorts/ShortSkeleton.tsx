// The shape of a short and its caption, while the feed loads.
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';

export function ShortSkeleton() {
  return (
    <View className="flex-1 gap-3 px-4 pb-5">
      <View className="flex-1 items-center justify-center">
        <Skeleton className="h-16 w-16 rounded-full" />
      </View>
      <View className="flex-row items-center gap-2">
        <Skeleton className="h-8 w-8 rounded-full" />
        <Skeleton className="h-4 w-1/3 rounded-badge" />
      </View>
      <Skeleton className="h-5 w-3/4 rounded-badge" />
      <Skeleton className="h-12 w-1/2 rounded-control" />
    </View>
  );
}
