// Uploads the photos of a form when it is submitted.
import { useState } from 'react';

import type { PhotoPurpose } from '../api/generated';
import { uploadPhoto } from '../api/uploadPhoto';
import type { FormPhoto } from '../utils/instructorSchemas';
import { useServices } from './useServices';

export function useFormPhotos(purpose: PhotoPurpose) {
  const { files } = useServices();
  const [uploadedIds] = useState(() => new Set<string>());

  /** Returns the IDs of `photos`. A second attempt does not spend data on the photos that arrived. */
  async function uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
    for (const { id, file } of photos) {
      if (file && !uploadedIds.has(id)) await uploadPhoto(files, { id, purpose, file });
      uploadedIds.add(id);
    }
    return photos.map((photo) => photo.id);
  }

  function deletePhotoFiles(photos: FormPhoto[]): void {
    for (const { file } of photos) {
      if (file) void files.deleteFile(file);
    }
  }

  return { uploadPhotos, deletePhotoFiles };
}
