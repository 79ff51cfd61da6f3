import { expect } from 'expect';
import type {
  FileStore,
  OutsideFile,
} from '../../src/shared/application/ports/FileStore';
import type { Contract } from './Contract';

export const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

export const fileStoreContract: Contract<{
  files: FileStore;
  /** Makes a file as this platform's picker would give it. */
  outside(name: string, bytes: Uint8Array): OutsideFile | Promise<OutsideFile>;
}> = {
  async 'writes bytes into new folders, and reads them whole or in part'({
    files,
  }) {
    await files.write('a/b/c', EVERY_BYTE);
    expect([...(await files.read('a/b/c'))]).toEqual([...EVERY_BYTE]);
    expect([...(await files.read('a/b/c', { offset: 10, length: 2 }))]).toEqual(
      [10, 11],
    );
    expect([
      ...(await files.read('a/b/c', { offset: 254, length: 9 })),
    ]).toEqual([254, 255]);
    expect(await files.size('a/b/c')).toBe(256);
  },

  async 'replaces a longer file with UTF-8 text'({ files }) {
    await files.write('a/Łódź 1.txt', EVERY_BYTE);
    await files.writeText('a/Łódź 1.txt', 'Кухня m²');
    expect(await files.readText('a/Łódź 1.txt')).toBe('Кухня m²');
    expect(await files.size('a/Łódź 1.txt')).toBe(14);
  },

  async 'keeps an outside file'({ files, outside }) {
    await files.keep(await outside('100% CD #2.pdf', EVERY_BYTE), 'a/kept');
    expect([...(await files.read('a/kept'))]).toEqual([...EVERY_BYTE]);
  },

  async 'tells a missing file from an empty one'({ files }) {
    await files.write('a/empty', new Uint8Array());
    expect(await files.size('a/empty')).toBe(0);
    expect(await files.size('a/none')).toBeNull();
    expect(await files.size('none/none')).toBeNull();
    expect(await files.list('none')).toEqual([]);
    await expect(files.read('a/none')).rejects.toThrow();
  },

  async 'copies and moves, into new folders and over other files'({ files }) {
    await files.writeText('a/one', 'one');
    await files.writeText('a/two', 'two');
    await files.copy('a/one', 'b/copy');
    await files.move('a/one', 'a/two');
    await files.move('a/two', 'c/moved');
    expect(await files.readText('b/copy')).toBe('one');
    expect(await files.readText('c/moved')).toBe('one');
    expect(await files.list('a')).toEqual([]);
  },

  async 'leaves nothing of a copy that fails'({ files }) {
    await expect(files.copy('a/none', 'a/copy')).rejects.toThrow();
    expect(await files.size('a/copy')).toBeNull();
  },

  async 'lists one level, and removes a file, a folder or nothing'({ files }) {
    for (const path of ['a/one', 'a/b/two', 'a/b/c/three', 'a/bc']) {
      await files.writeText(path, path);
    }
    expect((await files.list('a')).sort()).toEqual(['b', 'bc', 'one']);
    for (const path of ['a/b', 'a/one', 'a/none', 'none/none']) {
      await files.remove(path);
    }
    expect(await files.list('a')).toEqual(['bc']);
  },

  async 'gives each file an address, and counts its space'({ files }) {
    const before = await files.space();
    await files.write('a/one', new Uint8Array(100_000));
    await files.write('a/two', EVERY_BYTE);
    expect(await files.displayUri('a/one')).not.toBe(
      await files.displayUri('a/two'),
    );
    expect((await files.space()).used).toBeGreaterThanOrEqual(
      before.used + 100_000,
    );
    expect(before.free).toBeGreaterThan(0);
  },
};
