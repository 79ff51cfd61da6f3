import {
  BAD_FILES,
  mangledFile,
} from '../../../../test/support/badProjectFiles';
import { seeded } from '../../../../test/support/seeded';
import { Refusal } from '../../../shared/domain/errors';
import { openProjectFile } from '../application/openProjectFile';
import { newDevice, usedDevice } from './device';

test.each(BAD_FILES)(
  'a file with %s is refused, and nothing changes',
  async (_, bytes, refusal) => {
    const device = await usedDevice();
    const before = await device.everything();
    await expect(device.open(bytes)).rejects.toThrow(refusal);
    expect(await device.everything()).toEqual(before);
  },
);

test('a file over the limit is refused before it is copied or unpacked', async () => {
  const { services, archiver, open } = await newDevice();
  await expect(
    openProjectFile(services, {
      name: 'huge.tallyrod',
      size: 8.1e9,
      uri: 'unread',
    }),
  ).rejects.toThrow('up to 8 GB');
  jest.spyOn(archiver, 'unpackedSize').mockResolvedValue(8.1e9);
  await expect(open(new Uint8Array(9))).rejects.toThrow('up to 8 GB');
});

test('a mangled file is refused with nothing changed, or opens with a real total', async () => {
  const chance = seeded(5805);
  for (let round = 0; round < 400; round++) {
    const device = await newDevice();
    const before = await device.everything();
    const failure = await device.open(mangledFile(chance)).then(
      () => null,
      error => error,
    );
    if (failure) {
      expect(failure).toBeInstanceOf(Refusal);
      expect(await device.everything()).toEqual(before);
    }
    for (const { total } of await device.records.list('projects')) {
      expect(total).toBeGreaterThanOrEqual(0);
    }
  }
});
