// The session token and the user that the phone's account data belongs to.
import { create } from 'zustand';

import type { User } from '../api/generated';
import { createAccountStore } from './accountStore';

interface SessionState {
  /** Null while signed out. Its persistent copy is in the token storage service. */
  token: string | null;
  /** Whether the server ended the last session, as opposed to the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, hasExpired: false }));

/** The user stays after a session expires, so that the next sign-in can tell whether it is the same person. */
export const useUserStore = createAccountStore<{ user: User | null }>('user', { user: null });

/** Ends the session unless a newer one has replaced `rejectedToken`. */
export function expireSession(rejectedToken: string): void {
  if (useSessionStore.getState().token === rejectedToken) {
    useSessionStore.setState({ token: null, hasExpired: true });
  }
}

/** Stores a newer copy of the current user. A late response for a previous user is ignored. */
export function updateStoredUser(user: User): void {
  if (useUserStore.getState().user?.id === user.id) useUserStore.setState({ user });
}

/** Returns the signed-in user's ID, or undefined while signed out. */
export function getSignedInUserId(): string | undefined {
  return useSessionStore.getState().token ? useUserStore.getState().user?.id : undefined;
}
