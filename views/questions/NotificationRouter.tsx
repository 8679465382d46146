// Registers this phone for push notifications, and opens the screen that a tapped one names.
import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationData } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import type { RootStackParamList } from '../../app/routes';
import { usePushRegistration } from '../../hooks/useNotifications';
import { useServices } from '../../hooks/useServices';
import { isDeepEqual } from '../../utils/isDeepEqual';

function pushScreen<Name extends keyof RootStackParamList>(name: Name, params: RootStackParamList[Name]) {
  return StackActions.push(name, params);
}

/** Returns undefined for a target that only a newer version of the app knows. */
function getAction({ target, id = '' }: Partial<NotificationData>): NavigationAction | undefined {
  switch (target) {
    case 'thread':
      return pushScreen('Thread', { threadId: id });
    case 'application':
      return pushScreen('InstructorApplication', undefined);
    case 'authored_course':
      return pushScreen('CourseEditor', { courseId: id });
    case 'authored_shorts':
      return pushScreen('AuthoredShorts', undefined);
    case 'course':
      return pushScreen('CourseDetail', { courseId: id });
    case 'purchase':
      return pushScreen('Receipt', { purchaseId: id });
    case 'earnings':
      return pushScreen('Earnings', undefined);
  }
}

export function NotificationRouter() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  usePushRegistration();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const action = getAction(data);
        if (!action) return;
        // The notification reports a change that the cache does not have yet.
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        const { name, params } = navigation.getState()?.routes.at(-1) ?? {};
        const isOpen = isDeepEqual(action.payload, { name, params });
        if (!isOpen) navigation.dispatch(action);
      }),
    [navigation, notifications],
  );

  return null;
}
