import {
  DocumentDirectoryPath,
  getFSInfo,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { Cancelled, StorageFullError } from '../../../domain/errors';

/** Holds the database and every stored file. iOS moves it at each update, so it is never saved in a record. */
export const APP_FOLDER = `${DocumentDirectoryPath}/tallyrod`;

/** Android counts free bytes that it will not give to an app. */
const UNUSABLE_BYTES = 150_000_000;

/** No library has a code for a full disk, and iOS calls it "no such file", so the free space decides. */
export async function asWriteFailure(
  error: unknown,
  bytesNeeded = 0,
): Promise<unknown> {
  if (error instanceof Cancelled) {
    return error;
  }
  const { freeSpace } = await getFSInfo();
  return freeSpace < bytesNeeded + UNUSABLE_BYTES
    ? new StorageFullError()
    : error;
}

export async function makeAppFolder(): Promise<void> {
  try {
    await mkdir(APP_FOLDER, { NSURLIsExcludedFromBackupKey: true });
  } catch (error) {
    throw await asWriteFailure(error);
  }
}

export const fileUri = (fullPath: string): string =>
  `file://${fullPath.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs drops the scheme without decoding the rest. */
export const fullPathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const folderOf = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const lastPartOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
