// Sends one queued video: asks the server which chunks it lacks, sends those one at a time, and completes
// the upload. Every step is idempotent, so an interrupted upload starts again from the top.
import type { FileService } from '../services/files';
import { type QueuedUpload, recordSentChunk, updateUpload } from '../stores/uploadStore';
import { ApiError } from './apiError';
import { sendChunk } from './binaryRequests';
import { completeUpload, createShort, createUpload, type Upload } from './generated';
import { retryRequest } from './retryRequest';

function countSentBytes({ sizeBytes, chunkSizeBytes, missingChunkIndexes }: Upload): number {
  const getChunkSize = (index: number) => Math.min(chunkSizeBytes, sizeBytes - index * chunkSizeBytes);
  return missingChunkIndexes.reduce((sentBytes, index) => sentBytes - getChunkSize(index), sizeBytes);
}

export async function uploadVideo(
  files: FileService,
  { id, file, target }: QueuedUpload,
  signal: AbortSignal,
): Promise<void> {
  function sendWithRetry<Body>(request: () => Promise<Body>): Promise<Body> {
    return retryRequest(request, signal, () => updateUpload(id, { isRetrying: true }));
  }

  const upload = await sendWithRetry(() =>
    createUpload({ id, kind: target.kind, sizeBytes: file.sizeBytes }, { signal }),
  );
  const { failure, mediaState } = upload.video;
  if (failure === 'upload_expired' || failure === 'upload_cancelled') {
    throw new ApiError({ code: 'upload_closed', message: `upload ${id} ended with ${failure}` });
  }

  if (mediaState === 'uploading') {
    updateUpload(id, { isRegistered: true, isRetrying: false, sentBytes: countSentBytes(upload) });
    for (const index of upload.missingChunkIndexes) {
      const startedAtMs = Date.now();
      const chunk = await files.readChunk(file, index * upload.chunkSizeBytes, upload.chunkSizeBytes);
      await sendWithRetry(() => sendChunk(id, index, chunk, signal));
      recordSentChunk(id, chunk.byteLength, Date.now() - startedAtMs);
    }
    await sendWithRetry(() => completeUpload(id, { signal }));
  }

  // A short exists on the server only once its video does, and shares the video's ID.
  if (target.kind === 'short') {
    const { title, category } = target;
    await sendWithRetry(() => createShort({ id, videoId: id, title, category }, { signal }));
  }
}
