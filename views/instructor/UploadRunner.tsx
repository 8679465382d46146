// Runs autosave and the upload queue on every screen, and keeps the screen awake during an upload.
import { useKeepAwake } from 'expo-keep-awake';

import { useCourseAutosave } from '../../hooks/useCourseAutosave';
import { useActiveUploadId } from '../../hooks/useUploads';
import { useUploadWorker } from '../../hooks/useUploadWorker';
import { InterruptedRecordingSheet } from './uploads/InterruptedRecordingSheet';

function KeepAwake() {
  // Releasing the lock fails when Android has already destroyed the activity.
  useKeepAwake('upload', { suppressDeactivateWarnings: true });
  return null;
}

export function UploadRunner() {
  useCourseAutosave();
  useUploadWorker();
  const isUploading = useActiveUploadId() !== undefined;
  return (
    <>
      {isUploading && <KeepAwake />}
      <InterruptedRecordingSheet />
    </>
  );
}
