import { token } from '../token';

/** A file that the user picked, dropped or opened from another app. */
export interface OutsideFile {
  readonly name: string;
  /** Null where the system does not say. */
  readonly size: number | null;
  /** Means something only to the adapters of the platform that made it. */
  readonly uri: string;
}

/**
 * The app's own files, by relative paths with `/`. A write makes its folders and replaces what was
 * there. One that finds no room rejects with `StorageFullError`, and a failed one leaves no part behind.
 */
export interface FileStore {
  /** Given where a file of more bytes than this is too slow to read whole. */
  readonly largestRead?: number;
  /** Copies a file in without holding it in memory. */
  keep(file: OutsideFile, path: string): Promise<void>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** As UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** A range past the end gives what there is. */
  read(
    path: string,
    range?: { readonly offset: number; readonly length: number },
  ): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names directly inside a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** An address that an Image can show. */
  displayUri(path: string): Promise<string>;
  /** Bytes that the app's files and database take, and bytes still free. */
  space(): Promise<{ used: number; free: number }>;
}

export const FILE_STORE = token<FileStore>('FileStore');

export const PROJECTS_FOLDER = 'projects';

/** A project's plans and thumbnails lie directly in its folder, named by id. */
export const projectFolder = (projectId: string): string =>
  `${PROJECTS_FOLDER}/${projectId}`;

/** Work in progress and finished exports. Both are emptied at start-up. */
export const SCRATCH_FOLDER = 'scratch';
export const EXPORTS_FOLDER = 'exports';
