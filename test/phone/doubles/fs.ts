import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { device, failure, FOLDERS } from '../device';

/* @dr.pogodin/react-native-fs. The adapters ask only for base64. */

export const { DocumentDirectoryPath, CachesDirectoryPath, MainBundlePath } =
  FOLDERS;

const everything = () => [...device.files.keys(), ...device.folders];
const isThere = (path: string) =>
  device.files.has(path) || device.folders.has(path);

function refuseToReplace(path: string) {
  if (device.os === 'ios' && isThere(path)) {
    throw failure('NSCocoaErrorDomain:516', 'An item has the same name.');
  }
}

function bundled(os: string, name: string) {
  if (device.os !== os) {
    throw failure('ENOENT', `ENOENT: no such file, open '${name}'`);
  }
  return readFileSync(`assets/${name}`, 'base64');
}

export const readFile = async (path: string) =>
  bundled('ios', path.replace(`${MainBundlePath}/`, ''));

export const readFileAssets = async (name: string) => bundled('android', name);

export const exists = async (path: string) => isThere(path);

export const stat = async (path: string) => ({
  size: device.read(path).length,
});

export const getFSInfo = async () => ({
  freeSpace: device.isFull ? (device.os === 'ios' ? 0 : 90e6) : 20e9,
});

export async function mkdir(
  path: string,
  { NSURLIsExcludedFromBackupKey = false } = {},
) {
  device.makeFolder(path);
  if (NSURLIsExcludedFromBackupKey) {
    device.keptOutOfBackups.push(path);
  }
}

export const writeFile = async (path: string, base64: string) =>
  device.write(path, Buffer.from(base64, 'base64'));

export const appendFile = async (path: string, base64: string) =>
  device.write(
    path,
    Buffer.concat([device.read(path), Buffer.from(base64, 'base64')]),
  );

export async function read(path: string, length: number, position: number) {
  const bytes = device.read(path);
  if (device.os === 'android' && position >= bytes.length) {
    throw failure('RNFS', 'length=-1');
  }
  const toTheEnd = length === 0 && device.os === 'ios';
  return bytes
    .subarray(position, toTheEnd ? undefined : position + length)
    .toString('base64');
}

export async function copyFile(from: string, to: string) {
  refuseToReplace(to);
  device.write(to, device.read(from));
}

export async function moveFile(from: string, to: string) {
  refuseToReplace(to);
  if (!device.folders.has(dirname(to))) {
    throw failure('ENOENT', `ENOENT: no such file, open '${to}'`);
  }
  device.files.set(to, device.read(from));
  device.files.delete(from);
}

export async function unlink(path: string) {
  if (!isThere(path)) {
    throw failure('ENOENT', 'File does not exist');
  }
  for (const each of everything()) {
    if (`${each}/`.startsWith(`${path}/`)) {
      device.files.delete(each);
      device.folders.delete(each);
    }
  }
}

export async function readDir(folder: string) {
  if (!device.folders.has(folder)) {
    throw failure('ENOENT', 'Folder does not exist');
  }
  return everything()
    .filter(path => dirname(path) === folder)
    .map(path => ({
      path,
      size: device.files.get(path)?.length ?? 4096,
      isDirectory: () => device.folders.has(path),
    }));
}

export const readdir = async (folder: string) =>
  (await readDir(folder)).map(({ path }) => basename(path));
