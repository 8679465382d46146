// The cause of a failed video, in the instructor's words.
import type { TFunction } from 'i18next';

import type { Video, VideoKind } from '../../../api/generated';

export function describeVideoFailure(
  { failure = 'transcode_failed' }: Video,
  kind: VideoKind,
  t: TFunction<'instructor'>,
): string {
  return failure === 'duration_exceeded' ? t(`video.tooLong.${kind}`) : t(`video.failures.${failure}`);
}
