// Records a buyer's position: on the phone every 5 s, on the server every 15 s, and on both at a pause,
// at completion and on exit.
import { useEffect } from 'react';

import type { PlaybackController, PlaybackState } from '../services/playbackController';
import { saveLocalProgress } from '../stores/progressStore';
import { getSignedInUserId } from '../stores/sessionStore';
import { playSuccessHaptic } from '../utils/haptics';
import { hasReachedCompletion } from '../utils/lessonProgress';
import { flushProgress, syncProgress } from './useLessonProgress';

const SAVE_INTERVAL_MS = 5000;
const SYNC_INTERVAL_MS = 15_000;

/** Starts recording, and returns the function that stops it. */
function recordProgress(controller: PlaybackController, lessonId: string): () => void {
  const userId = getSignedInUserId();
  let latestPositionSec: number | undefined;
  let isCompleted = false;
  let hasUnflushedPosition = false;
  let savedAtMs = Date.now();
  let syncedAtMs = Date.now();

  function savePosition() {
    // Signing out clears the account's stores before the screen unmounts.
    if (latestPositionSec === undefined || userId !== getSignedInUserId()) return;
    savedAtMs = Date.now();
    saveLocalProgress(lessonId, {
      positionSec: Math.floor(latestPositionSec),
      completed: isCompleted,
      watchedAt: new Date(savedAtMs).toISOString(),
    });
  }

  function flushPosition() {
    if (!hasUnflushedPosition) return;
    hasUnflushedPosition = false;
    savePosition();
    syncedAtMs = Date.now();
    void flushProgress();
  }

  function handleStateChange(state: PlaybackState, previousState: PlaybackState) {
    if (state.clipId !== lessonId) return;
    if (state.hasFrame && state.positionSec !== previousState.positionSec) {
      latestPositionSec = state.positionSec;
      hasUnflushedPosition = true;
    }
    if (!hasUnflushedPosition) return;

    if (!isCompleted && hasReachedCompletion(state.positionSec, state.durationSec)) {
      isCompleted = true;
      playSuccessHaptic();
      flushPosition();
    } else if (state.status !== 'playing' && state.status !== 'loading') {
      flushPosition();
    } else if (Date.now() - syncedAtMs >= SYNC_INTERVAL_MS) {
      savePosition();
      syncedAtMs = Date.now();
      void syncProgress();
    } else if (Date.now() - savedAtMs >= SAVE_INTERVAL_MS) {
      savePosition();
    }
  }

  const unsubscribe = controller.store.subscribe(handleStateChange);
  return () => {
    unsubscribe();
    flushPosition();
  };
}

export function useProgressRecorder(
  controller: PlaybackController,
  lessonId: string,
  isOwned: boolean,
): void {
  useEffect(
    () => (isOwned ? recordProgress(controller, lessonId) : undefined),
    [controller, lessonId, isOwned],
  );
}
