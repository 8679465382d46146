// Sends waiting progress and refreshes the saved library: at start-up, on reconnecting and in the foreground.
import { useQuery } from '@tanstack/react-query';

import { flushProgress } from '../../hooks/useLessonProgress';
import { useLibrary } from '../../hooks/useLibrary';

export function ProgressSync() {
  // A query that is always stale runs at exactly those moments.
  useQuery({ queryKey: ['progressSync'], queryFn: flushProgress, staleTime: 0 });
  // My Library then works offline even if its tab was never opened.
  useLibrary();
  return null;
}
