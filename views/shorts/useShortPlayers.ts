// The feed's pool of two players, one for the even pages and one for the odd. One plays the visible short,
// and on Wi-Fi the other buffers the next.
import { useEffect, useRef } from 'react';

import { createClip } from '../../api/clips';
import type { Short } from '../../api/generated';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePlaybackController } from '../../hooks/usePlaybackController';
import { useRecordShortView } from '../../hooks/useShorts';
import type { PlaybackController } from '../../services/playbackController';
import { useIsOnWifi } from '../../stores/connectivityStore';

const MIN_VIEW_DURATION_SEC = 1;

function usePooledPlayer(short: Short | undefined, isActive: boolean): PlaybackController {
  const controller = usePlaybackController({ isLooping: true });
  const isVisible = useIsScreenVisible();
  const canAutoplay = useIsOnWifi() && isVisible;
  const { id, durationSec = 0 } = short ?? {};

  useEffect(() => {
    controller.setClip(id === undefined ? undefined : createClip('short', { id, durationSec }));
  }, [controller, id, durationSec]);

  useEffect(() => {
    if (!isActive) controller.pause();
    if (!canAutoplay || id === undefined) return;
    if (isActive) controller.play();
    else controller.preload();
  }, [controller, id, isActive, canAutoplay]);

  return controller;
}

/** Reports each short once, however often it loops or is scrolled back to. */
function useViewCounter(activeController: PlaybackController): void {
  const { mutate: recordView } = useRecordShortView();
  const viewedShortIds = useRef(new Set<string>());

  useEffect(
    () =>
      activeController.store.subscribe(({ clipId, positionSec }) => {
        if (!clipId || positionSec < MIN_VIEW_DURATION_SEC || viewedShortIds.current.has(clipId)) return;
        viewedShortIds.current.add(clipId);
        recordView(clipId);
      }),
    [activeController, recordView],
  );
}

/** Returns a function that gives the player of a page, or undefined for a page that has none. */
export function useShortPlayers(shorts: Short[], activeIndex: number) {
  const isEvenActive = activeIndex % 2 === 0;
  const evenController = usePooledPlayer(shorts[isEvenActive ? activeIndex : activeIndex + 1], isEvenActive);
  const oddController = usePooledPlayer(shorts[isEvenActive ? activeIndex + 1 : activeIndex], !isEvenActive);
  useViewCounter(isEvenActive ? evenController : oddController);

  return (index: number): PlaybackController | undefined => {
    if (index !== activeIndex && index !== activeIndex + 1) return undefined;
    return index % 2 === 0 ? evenController : oddController;
  };
}
