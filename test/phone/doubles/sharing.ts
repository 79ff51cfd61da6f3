import { device, FOLDERS, pathAt } from '../device';

/** React Native's own. Android drops the file, and says that it went. */
export async function builtInShare({ url = '' }: { url?: string }) {
  const isSent = device.os === 'android' || device.send(pathAt(url));
  return { action: isSent ? 'sharedAction' : 'dismissedAction' } as const;
}

/** react-native-share on Android. Outside the cache it attaches nothing, and says nothing. */
export default {
  async open({ url = '', failOnCancel = true }) {
    const path = pathAt(url);
    const success =
      !path.startsWith(FOLDERS.CachesDirectoryPath) || device.send(path);
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return { success };
  },
};
