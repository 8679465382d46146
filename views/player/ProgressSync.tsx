// Sends the progress that is waiting on the phone: at start-up, on reconnecting and in the foreground.
import { useQuery } from '@tanstack/react-query';

import { flushProgress } from '../../hooks/useLessonProgress';

export function ProgressSync() {
  // A query that is always stale runs at exactly those moments.
  useQuery({ queryKey: ['progressSync'], queryFn: flushProgress, staleTime: 0 });
  return null;
}
