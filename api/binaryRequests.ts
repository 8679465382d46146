// The two requests with a binary body. The generated functions take a Blob, which React Native cannot
// build from bytes; it sends an ArrayBuffer intact.
import type { Photo, PhotoPurpose } from './generated';
import { sendRequest } from './httpClient';

const BINARY_REQUEST = {
  method: 'PUT',
  headers: { 'Content-Type': 'application/octet-stream' },
  // A 512 KiB body needs this long at 24 kbps.
  timeout: 180_000,
};

export function sendPhoto(id: string, purpose: PhotoPurpose, data: ArrayBuffer): Promise<Photo> {
  return sendRequest({ ...BINARY_REQUEST, url: `/photos/${id}`, params: { purpose }, data });
}

export function sendChunk(
  uploadId: string,
  index: number,
  data: ArrayBuffer,
  signal: AbortSignal,
): Promise<void> {
  return sendRequest({ ...BINARY_REQUEST, url: `/uploads/${uploadId}/chunks/${index}`, data, signal });
}
