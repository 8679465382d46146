// The loading state of a list of cards, each with a picture and lines of text.
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const LEADING_CLASSES = { thumbnail: 'h-20 w-20 rounded-chip', avatar: 'h-11 w-11 rounded-full' };

interface ListSkeletonProps {
  rowCount?: number;
  leading?: keyof typeof LEADING_CLASSES | 'none';
}

export function ListSkeleton({ rowCount = 5, leading = 'thumbnail' }: ListSkeletonProps) {
  return (
    <View className="gap-3 p-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          {leading !== 'none' && <Skeleton className={LEADING_CLASSES[leading]} />}
          <View className="flex-1 gap-2.5 py-1">
            <Skeleton className="h-4 w-4/5 rounded-badge" />
            <Skeleton className="h-3 w-1/2 rounded-badge" />
          </View>
        </Card>
      ))}
    </View>
  );
}
