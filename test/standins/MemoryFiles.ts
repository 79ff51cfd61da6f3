import type {
  FileStore,
  OutsideFile,
} from '../../src/shared/application/ports/FileStore';
import { Disk } from './Disk';

const outside = new Map<string, Uint8Array>();

/** A file as if the user had picked it. */
export function outsideFile(
  name: string,
  contents: Uint8Array | string,
): OutsideFile {
  const bytes =
    typeof contents === 'string'
      ? new TextEncoder().encode(contents)
      : contents;
  const uri = `outside:${outside.size}`;
  outside.set(uri, bytes);
  return { name, size: bytes.length, uri };
}

export class MemoryFiles extends Disk implements FileStore {
  private readonly files = new Map<string, Uint8Array>();

  /** Every stored file, in order. */
  get paths(): string[] {
    return [...this.files.keys()].sort();
  }

  async keep(file: OutsideFile, path: string) {
    const bytes = outside.get(file.uri);
    if (!bytes) {
      throw new Error(`No such file: ${file.uri}`);
    }
    await this.write(path, bytes);
  }

  async write(path: string, bytes: Uint8Array) {
    this.admitWrite();
    this.files.set(path, new Uint8Array(bytes));
  }

  writeText(path: string, text: string) {
    return this.write(path, new TextEncoder().encode(text));
  }

  async read(path: string, range?: { offset: number; length: number }) {
    return this.bytesAt(path).slice(
      range?.offset,
      range && range.offset + range.length,
    );
  }

  async readText(path: string) {
    return new TextDecoder().decode(this.bytesAt(path));
  }

  async size(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async copy(from: string, to: string) {
    await this.write(to, this.bytesAt(from));
  }

  async move(from: string, to: string) {
    const bytes = this.bytesAt(from);
    this.files.delete(from);
    this.files.set(to, bytes);
  }

  async remove(path: string) {
    [path, ...this.inside(path)].forEach(file => this.files.delete(file));
  }

  async list(folder: string) {
    return [
      ...new Set(
        this.inside(folder).map(
          path => path.slice(folder.length + 1).split('/')[0],
        ),
      ),
    ];
  }

  async displayUri(path: string) {
    this.bytesAt(path);
    return `memory:${path}`;
  }

  async space() {
    const used = [...this.files.values()].reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    );
    return { used, free: this.isFull ? 0 : 64e9 };
  }

  private inside(folder: string) {
    return this.paths.filter(path => path.startsWith(`${folder}/`));
  }

  private bytesAt(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }
}
