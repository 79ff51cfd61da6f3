import { expect } from 'expect';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/features/backup/application/Archiver';
import type { FileStore } from '../../src/shared/application/ports/FileStore';
import type { Contract } from './Contract';
import { EVERY_BYTE } from './fileStore';

const RECORDS = JSON.stringify(Array(500).fill('Кухня'));

export const archiverContract: Contract<{
  archiver: Archiver;
  files: FileStore;
}> = {
  async 'packs a zip that another library reads'({ archiver, files }) {
    await files.write('a/plan', EVERY_BYTE);
    await files.writeText('b/records', RECORDS);
    await archiver.pack(
      [
        { name: 'files/plan', path: 'a/plan' },
        { name: 'records.json', path: 'b/records' },
      ],
      'out/Łódź.tallyrod',
    );
    const entries = unzipSync(await files.read('out/Łódź.tallyrod'));
    expect([...entries['files/plan']]).toEqual([...EVERY_BYTE]);
    expect(strFromU8(entries['records.json'])).toBe(RECORDS);
  },

  async "sizes and unpacks another library's zip"({ archiver, files }) {
    await files.write(
      'in/zip',
      zipSync({
        files: { plan: [EVERY_BYTE, { level: 0 }], empty: new Uint8Array() },
        'records.json': strToU8(RECORDS),
      }),
    );
    expect(await archiver.unpackedSize('in/zip')).toBe(
      256 + strToU8(RECORDS).length,
    );
    await archiver.unpack('in/zip', 'in/unpacked');
    expect([...(await files.read('in/unpacked/files/plan'))]).toEqual([
      ...EVERY_BYTE,
    ]);
    expect(await files.size('in/unpacked/files/empty')).toBe(0);
    expect(await files.readText('in/unpacked/records.json')).toBe(RECORDS);
  },

  async 'leaves no zip when a file is missing'({ archiver, files }) {
    await expect(
      archiver.pack([{ name: 'plan', path: 'a/none' }], 'out/zip'),
    ).rejects.toThrow();
    expect(await files.size('out/zip')).toBeNull();
  },

  async 'rejects a zip that is cut short, and a file that is no zip'({
    archiver,
    files,
  }) {
    for (const bytes of [
      zipSync({ plan: EVERY_BYTE }).slice(0, 200),
      EVERY_BYTE,
      new Uint8Array(),
    ]) {
      await files.write('in/zip', bytes);
      await expect(archiver.unpack('in/zip', 'in/unpacked')).rejects.toThrow();
    }
  },

  async 'rejects an entry whose path leaves the folder'({ archiver, files }) {
    for (const name of ['../outside', 'files/../../outside', '/in/outside']) {
      await files.write('in/zip', zipSync({ [name]: EVERY_BYTE }));
      await expect(archiver.unpack('in/zip', 'in/unpacked')).rejects.toThrow();
      expect(await files.size('in/outside')).toBeNull();
    }
  },
};
