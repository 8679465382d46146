// Chooses what the app shows: the update prompt, sign-in, profile setup or the signed-in screens.
import { useIsUpdateRequired } from '../hooks/useClientConfig';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useDeferredSignOut } from '../hooks/useSession';
import { useSessionStore, useUserStore } from '../stores/sessionStore';
import { ProfileSetupScreen } from '../views/auth/ProfileSetupScreen';
import { UpdateRequiredScreen } from '../views/auth/UpdateRequiredScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

export function AppContent() {
  useConnectivityMonitor();
  useDeferredSignOut();
  const isUpdateRequired = useIsUpdateRequired();
  const hasToken = useSessionStore((state) => state.token !== null);
  const user = useUserStore((state) => state.user);

  if (isUpdateRequired) return <UpdateRequiredScreen />;
  if (!hasToken || !user) return <SignedOutApp />;
  if (!user.isProfileComplete) return <ProfileSetupScreen />;
  return <SignedInApp />;
}
