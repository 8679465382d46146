// Asks whether the server answers at all. A phone with an empty data bundle reports a connection while
// every request times out, and one slow request does not prove that.
import { setServerReachable } from '../stores/connectivityStore';
import { axiosInstance, getServerUrl } from './axiosInstance';

const PROBE_TIMEOUT_MS = 8000;

let pendingProbe: Promise<void> | undefined;

async function probeServer(): Promise<void> {
  const isReachable = await axiosInstance
    .get(`${getServerUrl()}/healthz`, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .then(
      () => true,
      () => false,
    );
  pendingProbe = undefined;
  setServerReachable(isReachable);
}

/** Updates the connectivity store. Concurrent callers share one request. */
export function checkReachability(): Promise<void> {
  pendingProbe ??= probeServer();
  return pendingProbe;
}
