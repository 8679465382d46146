// The course that a link asked for. It is persisted, because Android may close the app while the user
// reads their sign-in code.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './storage';

export const useCourseLinkStore = create<{ pendingCourseId?: string }>()(
  persist(() => ({}), { name: 'courseLink', storage: createJSONStorage(() => deviceStorage) }),
);

export function setPendingCourseId(pendingCourseId: string | undefined): void {
  useCourseLinkStore.setState({ pendingCourseId });
}
