// Runs the jobs of a persisted queue one at a time, while the user is signed in and online.
import { getIsOffline, useConnectivityStore } from '../stores/connectivityStore';
import { getSignedInUserId, useSessionStore } from '../stores/sessionStore';
import { ApiError } from './apiError';
import type { ErrorCode } from './generated';

interface QueueWorkerOptions<Job> {
  /** The stores that `selectJob` reads. */
  stores: { subscribe: (listener: () => void) => () => void }[];
  /** Returns the job that should be running. A running job is aborted once it is no longer selected. */
  selectJob: () => Job | undefined;
  /** Runs again at once if its job is still selected when it ends. */
  runJob: (job: Job, signal: AbortSignal) => Promise<void>;
  /** Must deselect the job. It is not called for an aborted job. */
  handleFailure: (job: Job, error: unknown) => void;
}

/** Returns a function that stops the worker. */
export function startQueueWorker<Job extends { id: string }>({
  stores,
  selectJob,
  runJob,
  handleFailure,
}: QueueWorkerOptions<Job>): () => void {
  let activeJob: { id: string; controller: AbortController } | undefined;

  async function executeJob(job: Job) {
    const controller = new AbortController();
    activeJob = { id: job.id, controller };
    try {
      await runJob(job, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(job, error);
    }
    if (controller.signal.aborted) return;
    activeJob = undefined;
    updateActiveJob();
  }

  function updateActiveJob() {
    const job = getSignedInUserId() && !getIsOffline() ? selectJob() : undefined;
    if (job?.id === activeJob?.id) return;
    activeJob?.controller.abort();
    activeJob = undefined;
    if (job) void executeJob(job);
  }

  const unsubscribeFunctions = [useSessionStore, useConnectivityStore, ...stores].map((store) =>
    store.subscribe(updateActiveJob),
  );
  updateActiveJob();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    activeJob?.controller.abort();
  };
}

/** Returns the code with which the server refused a job, or undefined for a failure on the phone. */
export function getRefusalCode(error: unknown): ErrorCode | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return error.code === 'no_response' || error.code === 'cancelled' ? undefined : error.code;
}
