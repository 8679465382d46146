// Keeps a form's values on the phone as they change, so that leaving the screen or the app loses nothing.
import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { type FormDrafts, setFormDraft } from '../stores/formDraftStore';

export function useFormDraft<Name extends keyof FormDrafts>(
  name: Name,
  subscribe: UseFormSubscribe<FormDrafts[Name]>,
): void {
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setFormDraft(name, values) }),
    [name, subscribe],
  );
}
