import { onEachPhone, openFromMail } from './onEachPhone';
import { randomBytes } from 'node:crypto';
import { openPhonePorts } from '../../phone/ports';
import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import { type OutsideFile } from '../../src/shared/application/ports/FileStore';
import { BUILT_IN_TRADES } from '../../src/shared/domain/entities';
import { Cancelled, StorageFullError } from '../../src/shared/domain/errors';
import { firstDelivery } from '../contracts/handingFiles';
import { savedWay } from '../support/planFiles';
import { device, FOLDERS, pathAt } from './device';

const TILE = {
  region: { x: 0, y: 0, width: 0.5, height: 0.5 },
  width: 64,
  height: 64,
};

let ports: AppPorts;
let closing: AbortController;

async function openPlan(name = 'plain.pdf') {
  await ports.files.write('plan', savedWay(name));
  return ports.renderer.open('plan');
}

onEachPhone(() => {
  beforeEach(async () => {
    closing = new AbortController();
    ports = await openPhonePorts(closing.signal);
  });

  test('a full disk is called that by every adapter, and spoils nothing', async () => {
    const { files, records, printer, archiver, pickers } = ports;
    const plan = await openPlan();
    await files.writeText('kept', 'before');
    await archiver.pack([{ name: 'kept', path: 'kept' }], 'zip');
    const before = new Map(device.files);

    device.isFull = true;
    device.choices.push([['site.jpg', 'a photo']]);
    const [photo] = await pickers.photoLibrary!.pick();
    for (const write of [
      () => files.writeText('kept', 'after'),
      () => files.copy('plan', 'kept'),
      () => files.keep(photo as OutsideFile, 'kept'),
      () => records.put('trades', BUILT_IN_TRADES[0]),
      () => plan.renderPage(0, 100, 'kept'),
      () => printer.print('<section>', { widthPt: 99, heightPt: 99 }, 'kept'),
      () => archiver.pack([{ name: 'plan', path: 'plan' }], 'kept'),
      () => archiver.unpack('zip', 'unpacked'),
    ]) {
      await expect(write()).rejects.toThrow(StorageFullError);
    }
    expect(device.files).toEqual(before);
  });

  test('a picked file that cannot be fetched is refused, and leaves nothing', async () => {
    device.choices.push([['In the cloud.pdf', 'a plan']]);
    const [picked] = await ports.pickers.pickFiles('plan');
    device.provided.clear();
    device.files.clear();
    await expect(ports.files.keep(picked, 'a/kept')).rejects.toThrow(
      "couldn't be copied",
    );
    expect(device.files.size).toBe(0);
  });

  test('a file of several pieces comes back as it went', async () => {
    const bytes = randomBytes(1_300_001);
    await ports.files.write('large', bytes);
    expect(bytes.equals(await ports.files.read('large'))).toBe(true);
    for (const [offset, length] of [
      [599_999, 600_002],
      [7, 0],
      [bytes.length, 5],
    ]) {
      const part = await ports.files.read('large', { offset, length });
      expect(bytes.subarray(offset, offset + length).equals(part)).toBe(true);
    }
  });

  test('an awkward name is shared whole, and closing the sheet is no error', async () => {
    const path = 'exports/Lot #4 100%?.csv';
    await ports.files.writeText(path, 'a,b');
    device.cancelsSharing = true;
    expect(await ports.sharer.share(path, 'text/csv')).toBe('cancelled');
    device.cancelsSharing = false;
    expect(await ports.sharer.share(path, 'text/csv')).toBe('sent');
    expect(device.shared).toMatchObject([{ name: 'Lot #4 100%?.csv' }]);
  });

  test('nothing that the app holds, or is handed, lies where it would be backed up', async () => {
    await ports.files.writeText('projects/one/plan', 'a plan');
    openFromMail(['Addendum.pdf', 'another']);
    await firstDelivery(ports);
    expect(device.filesUnder(device.keptOutOfBackups[0])).toHaveLength(2);
    expect(device.filesUnder(FOLDERS.DocumentDirectoryPath)).toHaveLength(2);
  });

  test('screens that were taken down leave an incoming file to the new ones', async () => {
    const heard = jest.fn();
    ports.incomingFiles.subscribe(heard);
    closing.abort();
    const next = await openPhonePorts(new AbortController().signal);
    openFromMail(['Addendum.pdf', 'a plan']);
    expect(await firstDelivery(next)).toMatchObject([{ size: 6 }]);
    expect(heard).not.toHaveBeenCalled();
  });

  test('a tile passes waiting work, is dropped once called off, and gives its file back', async () => {
    const plan = await openPlan();
    const done: string[] = [];
    const scrolledAway = new AbortController();
    const thumbnails = [1, 2, 3, 4].map(number =>
      plan
        .renderPage(0, 50, `${number}.jpg`)
        .then(() => done.push('thumbnail')),
    );
    await thumbnails[0];
    const unwanted = plan.renderRegion(0, {
      ...TILE,
      signal: scrolledAway.signal,
    });
    const wanted = plan.renderRegion(0, TILE);
    scrolledAway.abort();
    await expect(unwanted).rejects.toThrow(Cancelled);
    const tile = await wanted;
    expect(done.length).toBeLessThan(4);

    expect(device.files.has(pathAt(tile.uri))).toBe(true);
    tile.release();
    await Promise.all(thumbnails);
    expect(await ports.files.list('scratch')).toEqual([]);
  });

  test('a system that takes no password says so, and one that reads no text gives none', async () => {
    device.isOld = true;
    expect(await (await openPlan()).readText(0)).toEqual([]);
    await expect(openPlan('needs-password.pdf')).rejects.toThrow(
      'this device cannot unlock it',
    );
  });
});
