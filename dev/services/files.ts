// The browser's stand-in for the file service. Cache Storage keeps the files through a reload.
import type { FileService, StoredFile } from '../../services/files';

const CACHE_NAME = 'uploads';

const openCache = () => caches.open(CACHE_NAME);
const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

async function loadBlob({ name }: StoredFile): Promise<Blob> {
  const response = await (await openCache()).match(`/${name}`);
  if (!response) {
    throw new Error(`file ${name} does not exist`);
  }
  return response.blob();
}

export function createBrowserFileService(): FileService {
  return {
    measureFile: async (uri) => (await fetchBlob(uri)).size,
    async keepFile(uri) {
      const blob = await fetchBlob(uri);
      const name = crypto.randomUUID();
      await (await openCache()).put(`/${name}`, new Response(blob));
      return { name, sizeBytes: blob.size };
    },
    getFileUri: async (file) => URL.createObjectURL(await loadBlob(file)),
    readChunk: async (file, offset, length) =>
      (await loadBlob(file)).slice(offset, offset + length).arrayBuffer(),
    async deleteFile({ name }) {
      await (await openCache()).delete(`/${name}`);
    },
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
    },
  };
}
