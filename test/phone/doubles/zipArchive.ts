import { unzipSync, zipSync } from 'fflate';
import { dirname, join, relative } from 'node:path';
import { device } from '../device';

/* react-native-zip-archive. This one trusts every entry's path, so that the adapter must not. */

const entriesOf = (source: string) =>
  Object.entries(unzipSync(new Uint8Array(device.read(source))));

export const subscribe = () => ({ remove() {} });

export const listContents = async (source: string) =>
  entriesOf(source).map(([path, bytes]) => ({ path, size: bytes.length }));

export async function zip(folder: string, target: string) {
  const entries = device.filesUnder(folder).flatMap(path => {
    const name = relative(folder, path);
    const entry = [name, new Uint8Array(device.read(path))];
    // Android gives each folder an entry of its own.
    return device.os === 'android' && name.includes('/')
      ? [[`${dirname(name)}/`, new Uint8Array()], entry]
      : [entry];
  });
  device.write(target, zipSync(Object.fromEntries(entries)));
}

export async function unzip(source: string, folder: string) {
  for (const [name, bytes] of entriesOf(source)) {
    if (!name.endsWith('/')) {
      device.makeFolder(dirname(join(folder, name)));
      device.write(join(folder, name), bytes);
    }
  }
}
