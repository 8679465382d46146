// Adapts the browser's <video> elements, which stand in for the phone's players in the preview.

export function adaptVideoElements(): void {
  // Chromium reads the byte ranges of an HLS playlist on another origin only in CORS mode.
  new MutationObserver(() => {
    for (const video of document.querySelectorAll<HTMLVideoElement>('video:not([crossorigin])')) {
      video.crossOrigin = 'anonymous';
    }
  }).observe(document.body, { childList: true, subtree: true });

  // expo-video drops the promise of `play()`. Its failures also arrive as events, which the app handles.
  const { play } = HTMLVideoElement.prototype;
  HTMLVideoElement.prototype.play = function (this: HTMLVideoElement) {
    return play.call(this).catch(() => undefined);
  };
}
