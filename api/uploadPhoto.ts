// Uploads a photo that the file service keeps.
import type { FileService, StoredFile } from '../services/files';
import { sendPhoto } from './binaryRequests';
import type { Photo, PhotoPurpose } from './generated';

interface PhotoUpload {
  /** Client-generated, so that a retry stores the photo once. */
  id: string;
  purpose: PhotoPurpose;
  file: StoredFile;
}

export async function uploadPhoto(files: FileService, { id, purpose, file }: PhotoUpload): Promise<Photo> {
  return sendPhoto(id, purpose, await files.readChunk(file, 0, file.sizeBytes));
}
