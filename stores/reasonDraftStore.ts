// The reasons that a reviewer has typed and not sent, by the ID of the submission or content that each is about.
import { createAccountStore } from './accountStore';

const useReasonDraftStore = createAccountStore<Record<string, string | undefined>>('reasonDrafts', {});

export function getReasonDraft(draftKey: string): string {
  return useReasonDraftStore.getState()[draftKey] ?? '';
}

/** An undefined `reason` removes the draft. */
export function setReasonDraft(draftKey: string, reason: string | undefined): void {
  useReasonDraftStore.setState({ [draftKey]: reason });
}
