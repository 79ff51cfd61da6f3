import * as fs from '@dr.pogodin/react-native-fs';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { keepLocalCopy } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import type {
  FileStore,
  OutsideFile,
} from '../../../application/ports/FileStore';
import { newId } from '../../../domain/entities';
import { Refusal } from '../../../domain/errors';
import {
  APP_FOLDER,
  asWriteFailure,
  fileUri,
  folderOf,
  fullPathOf,
} from './appFolder';

/** Bytes cross to native code as base64. In pieces, neither side holds all of it, and taps get their turn. */
const PIECE_BYTES = 600_000;

async function removeIfThere(fullPath: string): Promise<void> {
  if (await fs.exists(fullPath)) {
    await fs.unlink(fullPath);
  }
}

/** iOS refuses to move onto a file. */
async function moveOver(from: string, to: string): Promise<void> {
  await fs.stat(from);
  await removeIfThere(to);
  await fs.moveFile(from, to);
}

async function bytesIn(folder: string): Promise<number> {
  const sizes = await Promise.all(
    (await fs.readDir(folder)).map(entry =>
      entry.isDirectory() ? bytesIn(entry.path) : entry.size,
    ),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

export class PhoneFiles implements FileStore {
  /** Hermes decodes base64 at a few megabytes a second. */
  readonly largestRead = 20_000_000;

  /** Where native code finds a stored file. */
  fullPath(path: string): string {
    return `${APP_FOLDER}/files/${path}`;
  }

  /** Has `fill` write a draft, which takes the file's place only once it is whole. */
  async produce(
    path: string,
    bytesNeeded: number,
    fill: (draft: string) => Promise<unknown>,
  ): Promise<void> {
    const target = this.fullPath(path);
    const draft = `${folderOf(target)}/${newId()}.part`;
    try {
      await fs.mkdir(folderOf(target));
      await fill(draft);
      await moveOver(draft, target);
    } catch (error) {
      const failure = await asWriteFailure(error, bytesNeeded);
      await removeIfThere(draft);
      throw failure;
    }
  }

  keep({ uri, size }: OutsideFile, path: string) {
    return this.produce(path, size ?? 0, async draft => {
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'copy' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Refusal(
          "This file couldn't be copied. If it is in cloud storage, download it first.",
        );
      }
      const copied = fullPathOf(copy.localUri);
      await fs
        .moveFile(copied, draft)
        .finally(() => fs.unlink(folderOf(copied)));
    });
  }

  write(path: string, bytes: Uint8Array) {
    return this.produce(path, bytes.length, async draft => {
      await fs.writeFile(draft, '', 'base64');
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        const piece = bytes.subarray(at, at + PIECE_BYTES);
        await fs.appendFile(draft, fromByteArray(piece), 'base64');
      }
    });
  }

  writeText(path: string, text: string) {
    return this.write(path, utf8fromStringLoose(text));
  }

  async read(path: string, { offset = 0, length = Infinity } = {}) {
    const file = this.fullPath(path);
    // A read of nothing, or at the end, means something else on each system.
    const { size } = await fs.stat(file);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const wanted = Math.min(PIECE_BYTES, bytes.length - at);
      const piece = await fs.read(file, wanted, offset + at, 'base64');
      bytes.set(toByteArray(piece), at);
    }
    return bytes;
  }

  async readText(path: string) {
    return utf8toStringLoose(await this.read(path));
  }

  async size(path: string) {
    const file = this.fullPath(path);
    return (await fs.exists(file)) ? (await fs.stat(file)).size : null;
  }

  async copy(from: string, to: string) {
    const source = this.fullPath(from);
    const { size } = await fs.stat(source);
    await this.produce(to, size, draft => fs.copyFile(source, draft));
  }

  async move(from: string, to: string) {
    try {
      await fs.mkdir(folderOf(this.fullPath(to)));
      await moveOver(this.fullPath(from), this.fullPath(to));
    } catch (error) {
      throw await asWriteFailure(error);
    }
  }

  remove(path: string) {
    return removeIfThere(this.fullPath(path));
  }

  async list(folder: string) {
    const fullPath = this.fullPath(folder);
    return (await fs.exists(fullPath)) ? fs.readdir(fullPath) : [];
  }

  async displayUri(path: string) {
    return fileUri(this.fullPath(path));
  }

  async space() {
    const { freeSpace } = await fs.getFSInfo();
    return { used: await bytesIn(APP_FOLDER), free: freeSpace };
  }
}
