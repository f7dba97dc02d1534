import { createHash, randomUUID } from 'node:crypto';

import type { Device, FileStore } from '@/device/device';
import { requireValue } from '@/model/errors';

import { openSqliteConnection } from './sqlite-connection';

export interface TestDevice extends Device {
  /** Every file on the device, by URI. */
  storedFiles: Map<string, Buffer>;
  /** What went to the share sheet. A PDF is recorded as its HTML. */
  sharedFiles: { name: string; text: string }[];
}

function createMemoryFileStore(storedFiles: Map<string, Buffer>): FileStore {
  const readFile = (uri: string): Buffer => requireValue(storedFiles.get(uri), `file ${uri}`);
  return {
    listFiles: async (directory) =>
      [...storedFiles]
        .filter(([uri]) => uri.startsWith(`${directory}/`))
        .map(([uri, contents]) => ({ name: uri.slice(directory.length + 1), byteCount: contents.length })),
    writeText: async (directory, name, text) => void storedFiles.set(`${directory}/${name}`, Buffer.from(text)),
    copyFile: async (sourceUri, directory, name) => void storedFiles.set(`${directory}/${name}`, readFile(sourceUri)),
    deleteFile: async (directory, name) => void storedFiles.delete(`${directory}/${name}`),
    getUri: async (directory, name) => `${directory}/${name}`,
    readText: async (uri) => readFile(uri).toString(),
    readBytes: async (uri) => readFile(uri),
    getByteCount: async (uri) => readFile(uri).length,
    createUploadPart: async (uri, name, type) => new File([new Uint8Array(readFile(uri))], name, { type }),
    async clearCache() {
      for (const uri of storedFiles.keys()) if (uri.startsWith('cache/')) storedFiles.delete(uri);
    },
  };
}

/** Real SQLite and real hashes; files and the share sheet are held in memory. */
export function createTestDevice(overrides: Partial<Device> = {}): TestDevice {
  const storedFiles = new Map<string, Buffer>();
  const sharedFiles: TestDevice['sharedFiles'] = [];
  return {
    storedFiles,
    sharedFiles,
    databases: { openDatabase: async () => openSqliteConnection(), deleteDatabase: async () => undefined },
    files: createMemoryFileStore(storedFiles),
    shareSheet: {
      shareText: async (name, _, text) => void sharedFiles.push({ name, text }),
      sharePdf: async (name, { html }) => void sharedFiles.push({ name, text: html }),
    },
    screenshots: {
      pickImage: async () => ({ status: 'cancelled' }),
      captureScreen: () => Promise.reject(new Error('The test device has no screen')),
    },
    feedbackSender: null,
    pickFile: async () => null,
    isOnline: async () => true,
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    createId: () => randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    getDiagnostics: () => ({ appVersion: '1.0.0', platform: 'test', systemVersion: '1', screenSize: '390 × 844' }),
    ...overrides,
  };
}
