import type { FileEntry, FileStore, PrivateDirectory } from '@/device/device';

async function openDirectory(name: PrivateDirectory): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function readFile(directory: PrivateDirectory, name: string): Promise<File> {
  return (await (await openDirectory(directory)).getFileHandle(name)).getFile();
}

async function writeFile(directory: PrivateDirectory, name: string, contents: string | Blob): Promise<void> {
  const handle = await (await openDirectory(directory)).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(contents);
  await stream.close();
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stands in for expo-file-system, on the browser's origin-private file system. */
export const browserFileStore: FileStore = {
  async listFiles(directory) {
    const entries: FileEntry[] = [];
    for await (const name of (await openDirectory(directory)).keys())
      entries.push({ name, byteCount: (await readFile(directory, name)).size });
    return entries;
  },
  writeText: writeFile,
  copyFile: async (sourceUri, directory, name) => writeFile(directory, name, await readBlob(sourceUri)),
  deleteFile: async (directory, name) => (await openDirectory(directory)).removeEntry(name).catch(() => undefined),
  getUri: async (directory, name) => URL.createObjectURL(await readFile(directory, name)),
  readText: async (uri) => (await readBlob(uri)).text(),
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  getByteCount: async (uri) => (await readBlob(uri)).size,
  createUploadPart: async (uri, name, type) => new File([await readBlob(uri)], name, { type }),
  // Downloads and picked files never enter the page's storage.
  clearCache: async () => undefined,
};
