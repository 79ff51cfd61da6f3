import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';
import type { Sharer } from '../../../application/ports/Sharer';
import { newId } from '../../../domain/entities';
import {
  asWriteFailure,
  fileUri,
  lastPartOf,
} from '../../files/phone/appFolder';
import type { PhoneFiles } from '../../files/phone/PhoneFiles';

/** react-native-share can attach only what lies in the cache. From anywhere else it sends nothing, silently. */
const OUTBOX = `${CachesDirectoryPath}/outbox`;

async function sendOnIos(file: string): Promise<boolean> {
  const { action } = await Share.share({ url: fileUri(file) });
  return action === Share.sharedAction;
}

/** The built-in Share drops the file on Android. */
async function sendOnAndroid(
  file: string,
  size: number,
  type: string,
): Promise<boolean> {
  const folder = `${OUTBOX}/${newId()}`;
  const copy = `${folder}/${lastPartOf(file)}`;
  try {
    await mkdir(folder);
    await copyFile(file, copy);
  } catch (error) {
    throw await asWriteFailure(error, size);
  }
  const { success } = await AndroidShare.open({
    url: fileUri(copy),
    type,
    failOnCancel: false,
  });
  return success;
}

export function shareSheet(files: PhoneFiles): Sharer {
  // A mail app may read its attachment long after the sheet has closed, so copies stay until the next start.
  const emptied = unlink(OUTBOX).catch(() => undefined);
  return {
    verb: 'Share',
    async share(path, mimeType) {
      const file = files.fullPath(path);
      const [{ size }] = await Promise.all([stat(file), emptied]);
      const isSent = await (Platform.OS === 'ios'
        ? sendOnIos(file)
        : sendOnAndroid(file, size, mimeType));
      return isSent ? 'sent' : 'cancelled';
    },
  };
}
