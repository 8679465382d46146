// Ends a session on the server. If the server cannot be told at sign-out, the token is kept until it can:
// a live session would go on delivering its user's notifications to this phone.
import type { TokenStorageService } from '../services/tokenStorage';
import { isTransientError } from './apiError';
import { deleteSession } from './generated';
import { retryRequest } from './retryRequest';

const REVOCATION_TIMEOUT_MS = 5000;

function sendRevocation(token: string, signal?: AbortSignal): Promise<void> {
  return deleteSession({
    headers: { Authorization: `Bearer ${token}` },
    // A 401 means that the session has already ended. As a failure it would expire the current session.
    validateStatus: (status) => status < 300 || status === 401,
    timeout: REVOCATION_TIMEOUT_MS,
    signal,
  });
}

/** Tries once, and after a transient failure leaves `token` in `storage` for `revokeStoredSession`. */
export async function revokeSession(token: string, storage: TokenStorageService): Promise<void> {
  try {
    await sendRevocation(token);
  } catch (error) {
    if (!isTransientError(error)) throw error;
    await storage.saveToken(token);
  }
}

/** Retries until the server answers or `signal` is aborted. It does nothing when `storage` is empty. */
export async function revokeStoredSession(storage: TokenStorageService, signal: AbortSignal): Promise<void> {
  const token = await storage.loadToken();
  if (!token) return;
  await retryRequest(() => sendRevocation(token, signal), signal);
  await storage.deleteToken();
}
