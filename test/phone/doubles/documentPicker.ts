import { randomUUID } from 'node:crypto';
import { addressOf, device, FOLDERS, pathAt } from '../device';
import { moveFile } from './fs';

/* @react-native-documents/picker */

export const types = {
  allFiles: '*/*',
  images: 'image/*',
  pdf: 'application/pdf',
};

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export const isErrorWithCode = (error: object) => 'code' in error;

export async function pick({ allowMultiSelection = false }) {
  const chosen = device.choices.shift() ?? [];
  if (chosen.length === 0) {
    // On iOS it is no Error.
    return Promise.reject({ code: errorCodes.OPERATION_CANCELED });
  }
  return chosen.slice(0, allowMultiSelection ? undefined : 1).map(file => ({
    name: file[0],
    size: Buffer.from(file[1]).length,
    uri: device.offer(file),
  }));
}

/** It moves on iOS and copies on Android, and resolves even when it fails. */
export async function keepLocalCopy({
  files: [{ uri, fileName }],
}: {
  files: { uri: string; fileName: string }[];
}) {
  const folder = `${FOLDERS.CachesDirectoryPath}/${randomUUID()}`;
  const copy = `${folder}/${fileName}`;
  device.makeFolder(folder);
  try {
    if (device.os === 'ios') {
      await moveFile(pathAt(uri), copy);
    } else {
      const bytes = device.provided.get(uri) ?? device.read(pathAt(uri));
      if (bytes.length === 0) {
        throw new Error('No data was copied to the destination file');
      }
      device.write(copy, bytes);
    }
    return [{ status: 'success', localUri: addressOf(copy) }];
  } catch (error) {
    return [{ status: 'error', copyError: String(error) }];
  }
}
