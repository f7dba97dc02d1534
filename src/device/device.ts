import type { Diagnostics, FeedbackPayload } from '@/model/feedback';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  openDatabase(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export type PrivateDirectory = 'restore-points' | 'screenshots' | 'database-markers';

export interface FileEntry {
  name: string;
  byteCount: number;
}

export interface PickedFile extends FileEntry {
  uri: string;
}

/** What `FormData` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface FileStore {
  listFiles(directory: PrivateDirectory): Promise<FileEntry[]>;
  /** Atomic: after a failure the file is absent, never partial. */
  writeText(directory: PrivateDirectory, name: string, text: string): Promise<void>;
  copyFile(sourceUri: string, directory: PrivateDirectory, name: string): Promise<void>;
  /** Does nothing where the file is absent. */
  deleteFile(directory: PrivateDirectory, name: string): Promise<void>;
  getUri(directory: PrivateDirectory, name: string): Promise<string>;
  readText(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  getByteCount(uri: string): Promise<number>;
  createUploadPart(uri: string, name: string, mimeType: string): Promise<UploadPart>;
  /** Deletes the temporary copies that exports and pickers leave behind. */
  clearCache(): Promise<void>;
}

export interface PdfDocument {
  html: string;
  /** In points. */
  pageSize: { width: number; height: number };
  /** The page margin that `html` also sets in CSS, which iOS ignores. */
  margin: number;
}

/** A cancelled share resolves like a successful one, so callers cannot tell whether the file was saved. */
export interface ShareSheet {
  shareText(fileName: string, mimeType: string, text: string): Promise<void>;
  sharePdf(fileName: string, document: PdfDocument): Promise<void>;
}

export type ImagePickResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** Both sources return a re-encoded JPEG, which carries no location tags. */
export interface ScreenshotSource {
  pickImage(): Promise<ImagePickResult>;
  captureScreen(): Promise<string>;
}

export interface FeedbackRequest {
  idempotencyKey: string;
  payload: FeedbackPayload;
  screenshots: UploadPart[];
}

export type SendOutcome = 'accepted' | 'rejected' | 'server_error' | 'timeout' | 'unreachable';

export interface FeedbackSender {
  send(request: FeedbackRequest): Promise<SendOutcome>;
}

/** Everything that the app needs from the phone. */
export interface Device {
  databases: DatabaseFiles;
  files: FileStore;
  shareSheet: ShareSheet;
  screenshots: ScreenshotSource;
  /** Null in a build with no feedback address. */
  feedbackSender: FeedbackSender | null;
  pickFile(): Promise<PickedFile | null>;
  isOnline(): Promise<boolean>;
  /** Lowercase hexadecimal SHA-256 of the UTF-8 encoding of `text`. */
  computeSha256(text: string): Promise<string>;
  createId(): string;
  getTimestamp(): string;
  getDiagnostics(): Diagnostics;
}
