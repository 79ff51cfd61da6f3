import { token } from '../../../shared/application/token';

export interface ArchiveWatch {
  onProgress?(fraction: number): void;
  readonly signal?: AbortSignal;
}

/** Zips and unzips within the file store, without holding a file in memory. */
export interface Archiver {
  /** `name` is the entry's path in the zip, `path` the stored file that it holds. */
  pack(
    entries: readonly { name: string; path: string }[],
    zipPath: string,
    watch?: ArchiveWatch,
  ): Promise<void>;
  /** The bytes that the zip says it holds, read without unpacking it. */
  unpackedSize(zipPath: string): Promise<number>;
  /** Rejects a damaged zip, and any entry whose path leaves the folder. */
  unpack(zipPath: string, folder: string, watch?: ArchiveWatch): Promise<void>;
}

export const ARCHIVER = token<Archiver>('Archiver');

/** Where an entry unpacks to. Throws for a name that could lead anywhere else. */
export function pathForEntry(folder: string, name: string): string {
  if (
    /[\\:]/.test(name) ||
    name.split('/').some(part => /^\.{0,2}$/.test(part))
  ) {
    throw new Error(`The entry “${name}” leaves its folder.`);
  }
  return `${folder}/${name}`;
}
