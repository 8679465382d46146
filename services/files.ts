// Keeps picked files where the system does not purge them, until they have been uploaded.
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Identifies a kept file by name, because its absolute path changes when iOS updates the app. */
export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface FileService {
  /** Returns the size in bytes of the cached file at `uri`. */
  measureFile: (uri: string) => Promise<number>;
  /** Moves the cached file at `uri` into permanent storage. */
  keepFile: (uri: string) => Promise<StoredFile>;
  /** Returns a URI that an image can display. It is valid until the app closes. */
  getFileUri: (file: StoredFile) => Promise<string>;
  /** Reads up to `length` bytes from `offset`, without loading the rest of the file. */
  readChunk: (file: StoredFile, offset: number, length: number) => Promise<ArrayBuffer>;
  /** Does nothing when the file is already gone. */
  deleteFile: (file: StoredFile) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

export function createFileService(): FileService {
  const directory = new Directory(Paths.document, 'uploads');

  return {
    async measureFile(uri) {
      return new File(uri).size;
    },

    async keepFile(uri) {
      directory.create({ idempotent: true });
      const source = new File(uri);
      const storedFile = { name: `${randomUUID()}${source.extension}`, sizeBytes: source.size };
      await source.move(new File(directory, storedFile.name));
      return storedFile;
    },

    async getFileUri({ name }) {
      return new File(directory, name).uri;
    },

    async readChunk({ name }, offset, length) {
      const handle = new File(directory, name).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        const bytes = await handle.readBytes(length);
        // axios sends the whole buffer behind a typed array, so return a buffer of exactly these bytes.
        return bytes.slice().buffer;
      } finally {
        handle.close();
      }
    },

    async deleteFile({ name }) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },

    async deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
