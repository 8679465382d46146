// An in-memory file service.
import type { FileService } from '../../services/files';

export type FakeFileService = FileService & {
  /** The content of picked files, by URI. A URI that is absent holds its own text. */
  cachedFiles: Map<string, Uint8Array>;
  /** The content of kept files, by name. */
  keptFiles: Map<string, Uint8Array>;
};

export function createFakeFileService(): FakeFileService {
  const cachedFiles = new Map<string, Uint8Array>();
  const keptFiles = new Map<string, Uint8Array>();
  const readCachedFile = (uri: string) => cachedFiles.get(uri) ?? new Uint8Array(Buffer.from(uri));
  let fileCount = 0;

  return {
    cachedFiles,
    keptFiles,
    measureFile: async (uri) => readCachedFile(uri).byteLength,
    async keepFile(uri) {
      const content = readCachedFile(uri);
      fileCount += 1;
      const name = `file-${fileCount}`;
      keptFiles.set(name, content);
      return { name, sizeBytes: content.byteLength };
    },
    getFileUri: async ({ name }) => `file:///uploads/${name}`,
    async readChunk({ name }, offset, length) {
      const content = keptFiles.get(name);
      if (!content) {
        throw new Error(`file ${name} does not exist`);
      }
      return content.slice(offset, offset + length).buffer;
    },
    async deleteFile({ name }) {
      keptFiles.delete(name);
    },
    async deleteAllFiles() {
      keptFiles.clear();
    },
  };
}
