// After Android has closed the app during a recording: keeps the video if the system still has it, says
// whether it did, and leads back to its lesson or short.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { keepVideo } from '../../../hooks/usePickedVideos';
import { useServices } from '../../../hooks/useServices';
import {
  findKeptVideo,
  type PickTarget,
  setRecordingTarget,
  usePickedVideoStore,
} from '../../../stores/pickedVideoStore';

export function InterruptedRecordingSheet() {
  const { t } = useTranslation('instructor');
  const navigation = useNavigation();
  const { files, mediaPicker } = useServices();
  const recovery = useMutation({
    mutationFn: async (target: PickTarget) => {
      const video = await mediaPicker.recoverVideo();
      if (video) await keepVideo(files, target, video);
    },
  });
  const { mutate: recoverRecording, variables: target } = recovery;

  useEffect(() => {
    const { recordingTarget } = usePickedVideoStore.getState();
    if (!recordingTarget) return;
    setRecordingTarget(undefined);
    recoverRecording(recordingTarget);
  }, [recoverRecording]);

  function openTarget() {
    recovery.reset();
    if (target?.kind === 'lesson') navigation.navigate('CourseEditor', { courseId: target.courseId });
    else navigation.navigate('NewShort');
  }

  if (!target || recovery.isPending) return null;
  const outcome = findKeptVideo(target) ? 'kept' : 'lost';
  return (
    <ConfirmSheet
      isVisible
      title={t(`video.interrupted.${outcome}.title`)}
      message={t(`video.interrupted.${outcome}.message`)}
      confirmLabel={t(`video.interrupted.open.${target.kind}`)}
      cancelLabel={t('video.interrupted.later')}
      onConfirm={openTarget}
      onClose={recovery.reset}
    />
  );
}
