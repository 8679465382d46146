// What has been entered in the instructor's long forms, kept until they are submitted.
import type { ApplicationFormValues, CourseFormValues } from '../utils/instructorSchemas';
import { createAccountStore } from './accountStore';

export interface FormDrafts {
  application: ApplicationFormValues;
  newCourse: CourseFormValues;
  /** The details of the course whose ID follows the colon. */
  [name: `course:${string}`]: CourseFormValues;
}

export const useFormDraftStore = createAccountStore<Partial<FormDrafts>>('formDrafts', {});

export function setFormDraft<Name extends keyof FormDrafts>(
  name: Name,
  values: FormDrafts[Name] | undefined,
): void {
  const changes: Partial<FormDrafts> = {};
  changes[name] = values;
  useFormDraftStore.setState(changes);
}
