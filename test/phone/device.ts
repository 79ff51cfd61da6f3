import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path';

export const FOLDERS = {
  DocumentDirectoryPath: '/app data/Documents',
  CachesDirectoryPath: '/app data/Caches',
  TemporaryDirectoryPath: '/app data/tmp',
  MainBundlePath: '/Tallyrod.app',
};

export type Given = readonly [name: string, content: string | Uint8Array];

export const failure = (code: string | number, message: string) =>
  Object.assign(new Error(message), { code });

export const addressOf = (path: string) =>
  `file://${encodeURI(path).replace(/#/g, '%23')}`;

/** As a system reads an address: a bare # or ? ends the path. */
export const pathAt = (address: string) =>
  decodeURIComponent(address.slice('file://'.length).split(/[#?]/)[0]);

/** What the library doubles share: one phone's disk, and what its user will do. */
class Device {
  readonly files = new Map<string, Buffer>();
  readonly folders = new Set<string>(Object.values(FOLDERS));
  readonly keptOutOfBackups: string[] = [];
  /** Android's `content://` addresses. */
  readonly provided = new Map<string, Buffer>();
  readonly values = new Map<string, string>();
  readonly shared: { name: string; bytes: Buffer }[] = [];
  readonly printed: string[] = [];
  /** What each picker will give, in turn. None is a cancel. */
  readonly choices: Given[][] = [];
  isFull = false;
  /** Android before 15, which reads no text and takes no password. */
  isOld = false;
  allowsPhotos = true;
  cancelsSharing = false;

  constructor(readonly os: 'ios' | 'android') {}

  /** The address under which the system hands another app's file over. */
  offer([name, content]: Given, folder = FOLDERS.TemporaryDirectoryPath) {
    if (this.os === 'android') {
      const address = `content://mail/attachment%3A${randomUUID()}`;
      this.provided.set(address, Buffer.from(content));
      return address;
    }
    const path = `${folder}/Inbox/${name}`;
    this.files.set(path, Buffer.from(content));
    return addressOf(path);
  }

  read(path: string): Buffer {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw failure('ENOENT', `ENOENT: no such file, open '${path}'`);
    }
    return bytes;
  }

  write(path: string, bytes: Uint8Array): void {
    if (this.isFull && this.os === 'android') {
      throw failure('RNFS', 'write failed: ENOSPC (No space left on device)');
    }
    if (this.isFull || !this.folders.has(dirname(path))) {
      throw failure('ENOENT', `ENOENT: no such file, open '${path}'`);
    }
    this.files.set(path, Buffer.from(bytes));
  }

  makeFolder(path: string): void {
    for (let folder = path; folder !== '/'; folder = dirname(folder)) {
      this.folders.add(folder);
    }
  }

  filesUnder(folder: string): string[] {
    return [...this.files.keys()].filter(path => path.startsWith(`${folder}/`));
  }

  /** False if the user closes the share sheet. */
  send(path: string): boolean {
    const bytes = this.read(path);
    return (
      !this.cancelsSharing &&
      this.shared.push({ name: basename(path), bytes }) > 0
    );
  }
}

export let device = new Device('ios');

export function unboxDevice(os: Device['os']): void {
  device = new Device(os);
}
