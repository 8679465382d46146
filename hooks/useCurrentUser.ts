// The signed-in user: reading, refreshing and editing.
import { useMutation, useQuery } from '@tanstack/react-query';

import { getCurrentUser, updateCurrentUser, type User, type UserUpdate } from '../api/generated';
import { queryClient } from '../api/queryClient';
import { updateStoredUser, useUserStore } from '../stores/sessionStore';

const CURRENT_USER_KEY = ['currentUser'];

/** For the screens behind sign-in, where there always is a user. */
export function useCurrentUser(): User {
  const user = useUserStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}

/** Refetches the user at start-up, on reconnecting and in the foreground, since staff change roles. */
export function useCurrentUserSync() {
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser({ signal });
      updateStoredUser(user);
      return user;
    },
  });
}

/** Call after anything that changes the user's `role` or `applicationStatus`. */
export function refreshCurrentUser(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
}

export function useUpdateCurrentUser() {
  return useMutation({
    mutationFn: (update: UserUpdate) => updateCurrentUser(update),
    onSuccess: async (user, update) => {
      // A refetch that started before the update would bring back the old values.
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
      updateStoredUser(user);
      // The catalog is ordered by the user's enterprises, and their name appears in threads.
      if (update.enterprises) void queryClient.invalidateQueries();
    },
  });
}
