// Counts the work that exists only on this phone, which signing out removes.
import { useCourseDraftStore } from '../stores/courseDraftStore';
import { hasContent, useMessageStore } from '../stores/messageStore';
import { useUploadStore } from '../stores/uploadStore';

export function useUnsentWork() {
  return {
    messageCount: useMessageStore(
      ({ queue, drafts }) => queue.length + Object.values(drafts).filter(hasContent).length,
    ),
    videoCount: useUploadStore(({ uploads }) => uploads.length),
    courseCount: useCourseDraftStore(({ drafts }) => Object.keys(drafts).length),
  };
}
