import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, PrivateDirectory } from '../device';

function openDirectory(name: PrivateDirectory): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** Where this app and the pickers, the printer and the image encoder write in the cache. */
const CACHE_DIRECTORY_NAMES = ['Exports', 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export const expoFileStore: FileStore = {
  async listFiles(directory) {
    return openDirectory(directory)
      .list()
      .map((entry) => ({ name: entry.name, byteCount: entry.size ?? 0 }));
  },

  async writeText(directory, name, text) {
    const temporaryUri = new File(Paths.document, 'write-in-progress').uri;
    try {
      const temporaryFile = new File(temporaryUri);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(text);
      temporaryFile.moveSync(new File(openDirectory(directory), name), { overwrite: true });
    } finally {
      deleteIfPresent(new File(temporaryUri));
    }
  },

  copyFile: (sourceUri, directory, name) =>
    new File(sourceUri).copy(new File(openDirectory(directory), name), { overwrite: true }),
  deleteFile: async (directory, name) => deleteIfPresent(new File(openDirectory(directory), name)),
  getUri: async (directory, name) => new File(openDirectory(directory), name).uri,
  readText: (uri) => new File(uri).text(),
  readBytes: (uri) => new File(uri).bytes(),
  getByteCount: async (uri) => new File(uri).size,
  createUploadPart: async (uri, name, mimeType) => ({ uri, name, type: mimeType }),

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
