// Works through the upload queue in the background, and reports cancelled uploads to the server.
import { useEffect } from 'react';

import { cancelUpload } from '../api/generated';
import { getRefusalCode, startQueueWorker } from '../api/queueWorker';
import { retryRequest } from '../api/retryRequest';
import { uploadVideo } from '../api/uploadVideo';
import type { FileService } from '../services/files';
import { useConnectivityStore } from '../stores/connectivityStore';
import {
  confirmCancellation,
  removeFinishedUpload,
  selectActiveUpload,
  updateUpload,
  useUploadStore,
} from '../stores/uploadStore';
import { invalidateAuthoredCourses } from './useAuthoredCourses';
import { invalidateAuthoredShorts } from './useAuthoredShorts';
import { useServices } from './useServices';

function startUploadWorker(files: FileService): () => void {
  return startQueueWorker({
    stores: [useUploadStore],
    selectJob: () =>
      selectActiveUpload(
        useUploadStore.getState(),
        useConnectivityStore.getState().connectionType === 'wifi',
      ),
    runJob: async (upload, signal) => {
      await uploadVideo(files, upload, signal);
      // The upload stands for the video on screen until the server's copy has loaded.
      await (upload.target.kind === 'short' ? invalidateAuthoredShorts() : invalidateAuthoredCourses());
      removeFinishedUpload(upload.id);
      await files.deleteFile(upload.file);
    },
    handleFailure: ({ id }, error) =>
      updateUpload(id, { failure: getRefusalCode(error) ?? 'file_unreadable' }),
  });
}

function startCancellationWorker(): () => void {
  return startQueueWorker({
    stores: [useUploadStore],
    selectJob: () => useUploadStore.getState().cancelledIds.map((id) => ({ id }))[0],
    runJob: async ({ id }, signal) => {
      await retryRequest(() => cancelUpload(id, { signal }), signal);
      confirmCancellation(id);
    },
    // The server refuses an upload that it never saw or that has ended, and neither needs cancelling.
    handleFailure: ({ id }) => confirmCancellation(id),
  });
}

export function useUploadWorker(): void {
  const { files } = useServices();
  useEffect(() => startUploadWorker(files), [files]);
  useEffect(() => startCancellationWorker(), []);
}
