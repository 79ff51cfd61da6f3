import type { OutsideFile } from '../../../application/ports/FileStore';
import { StorageFullError } from '../../../domain/errors';

export const isNamed = (error: unknown, ...names: string[]): boolean =>
  error instanceof Error && names.includes(error.name);

export function rethrowIfFull(error: unknown): never {
  throw isNamed(error, 'QuotaExceededError') ? new StorageFullError() : error;
}

export async function folderAt(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function placeOf(
  path: string,
  create = false,
): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const nameAt = path.lastIndexOf('/') + 1;
  return [await folderAt(path.slice(0, nameAt), create), path.slice(nameAt)];
}

/** A file of the file store, read from disk only as it is used. Workers can call this too. */
export async function storedFile(path: string): Promise<File> {
  const [folder, name] = await placeOf(path);
  return (await folder.getFileHandle(name)).getFile();
}

/** The browser swaps the new contents in only when `fill` has finished, so a failure leaves what was there. */
export async function fillFile(
  path: string,
  fill: (stream: FileSystemWritableFileStream) => Promise<unknown>,
): Promise<void> {
  const [folder, name] = await placeOf(path, true).catch(rethrowIfFull);
  const handle = await folder
    .getFileHandle(name, { create: true })
    .catch(rethrowIfFull);
  let stream: FileSystemWritableFileStream | undefined;
  try {
    stream = await handle.createWritable();
    await fill(stream);
    await stream.close();
  } catch (error) {
    await stream?.abort().catch(() => undefined);
    if ((await handle.getFile()).size === 0) {
      await folder.removeEntry(name).catch(() => undefined);
    }
    rethrowIfFull(error);
  }
}

export const asOutsideFile = (file: File): OutsideFile => ({
  name: file.name,
  size: file.size,
  uri: URL.createObjectURL(file),
});
