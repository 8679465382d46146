// The options that the instructor's queries share.
import { useIsFocused } from '@react-navigation/native';

/** How often a screen asks about a video that the server is transcoding. */
export const TRANSCODE_POLL_INTERVAL_MS = 4000;

/** The query is available offline, stops polling under another screen, and refreshes on return if stale. */
export function useInstructorQueryOptions() {
  return { meta: { persist: true }, subscribed: useIsFocused() };
}
