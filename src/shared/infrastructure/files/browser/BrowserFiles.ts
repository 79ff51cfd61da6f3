import type {
  FileStore,
  OutsideFile,
} from '../../../application/ports/FileStore';
import {
  fillFile,
  folderAt,
  isNamed,
  placeOf,
  rethrowIfFull,
  storedFile,
} from './privateFiles';

/** Every browser has this for its private files, but TypeScript's DOM library does not yet. */
interface Movable extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function orIfMissing<T>(instead: T, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (isNamed(error, 'NotFoundError', 'TypeMismatchError')) {
      return instead;
    }
    throw error;
  }
}

/** The file store on the browser's origin private file system. */
export class BrowserFiles implements FileStore {
  private readonly shown = new Map<string, string>();

  async keep(file: OutsideFile, path: string) {
    await this.store(path, await (await fetch(file.uri)).blob());
  }

  write(path: string, bytes: Uint8Array) {
    return this.store(path, bytes as Uint8Array<ArrayBuffer>);
  }

  writeText(path: string, text: string) {
    return this.store(path, text);
  }

  async read(path: string, range?: { offset: number; length: number }) {
    const file = await storedFile(path);
    const part = range
      ? file.slice(range.offset, range.offset + range.length)
      : file;
    return new Uint8Array(await part.arrayBuffer());
  }

  async readText(path: string) {
    return (await storedFile(path)).text();
  }

  size(path: string) {
    return orIfMissing<number | null>(
      null,
      async () => (await storedFile(path)).size,
    );
  }

  async copy(from: string, to: string) {
    await this.store(to, await storedFile(from));
  }

  async move(from: string, to: string) {
    const [folder, name] = await placeOf(from);
    const file = (await folder.getFileHandle(name)) as Movable;
    await placeOf(to, true)
      .then(place => file.move(...place))
      .catch(rethrowIfFull);
    this.stopShowing(from);
    this.stopShowing(to);
  }

  async remove(path: string) {
    await orIfMissing<void>(undefined, async () => {
      const [folder, name] = await placeOf(path);
      await folder.removeEntry(name, { recursive: true });
    });
    this.stopShowing(path);
  }

  list(folder: string) {
    return orIfMissing([], async () => {
      const names: string[] = [];
      for await (const name of (await folderAt(folder)).keys()) {
        names.push(name);
      }
      return names;
    });
  }

  async displayUri(path: string) {
    const uri =
      this.shown.get(path) ?? URL.createObjectURL(await storedFile(path));
    this.shown.set(path, uri);
    return uri;
  }

  async space() {
    const { usage = 0, quota = 0 } = await navigator.storage.estimate();
    return { used: usage, free: Math.max(0, quota - usage) };
  }

  private async store(path: string, contents: FileSystemWriteChunkType) {
    await fillFile(path, stream => stream.write(contents));
    this.stopShowing(path);
  }

  private stopShowing(path: string) {
    this.shown.forEach((uri, file) => {
      if (file === path || file.startsWith(`${path}/`)) {
        URL.revokeObjectURL(uri);
        this.shown.delete(file);
      }
    });
  }
}
