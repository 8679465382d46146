// The notification permission, and the registration of this phone's push token with the session.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deletePushToken, setPushToken } from '../api/generated';
import { queryClient } from '../api/queryClient';
import { createAccountStore } from '../stores/accountStore';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

const PERMISSION_KEY = ['notificationPermission'];

const useNotificationStore = createAccountStore('notifications', { hasPrompted: false, hasPushToken: false });

/** Returns a function to call after a purchase. It prompts once per account on this phone. */
export function useRequestNotificationPermission(): () => void {
  const { notifications } = useServices();
  return useMutation({
    mutationFn: async () => {
      if (useNotificationStore.getState().hasPrompted) return;
      useNotificationStore.setState({ hasPrompted: true });
      await notifications.requestPermission();
      await queryClient.resetQueries({ queryKey: PERMISSION_KEY });
    },
  }).mutate;
}

/** Mount once, behind sign-in. A session with no token gets important messages by SMS. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const isApproved = useCurrentUser().applicationStatus === 'approved';
  const requestPermission = useRequestNotificationPermission();

  // Refetched in the foreground, because the user can change it in the phone's settings.
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.hasPermission,
    networkMode: 'always',
    staleTime: 0,
  });

  // A query, so that a failure is retried on reconnecting. It is dropped when the session ends.
  useQuery({
    queryKey: ['pushRegistration', hasPermission],
    queryFn: async ({ signal }) => {
      if (hasPermission) await setPushToken({ token: await notifications.getPushToken() }, { signal });
      else if (useNotificationStore.getState().hasPushToken) await deletePushToken({ signal });
      useNotificationStore.setState({ hasPushToken: hasPermission });
      return null;
    },
    enabled: hasPermission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => {
    if (isApproved) requestPermission();
  }, [isApproved, requestPermission]);
}
