import { addressOf, device, FOLDERS } from '../device';

/* react-native-image-picker and react-native-permissions */

export const PERMISSIONS = { IOS: { PHOTO_LIBRARY: 'ios.photos' } };
export const RESULTS = { GRANTED: 'granted', LIMITED: 'limited' };

export const request = async () =>
  device.os === 'android'
    ? 'unavailable'
    : device.allowsPhotos
      ? RESULTS.LIMITED
      : 'blocked';

/** It asks for no permission, and leaves a photo's pixels unturned. */
export async function launchImageLibrary() {
  const [photo] = device.choices.shift() ?? [];
  if (!photo) {
    return { didCancel: true };
  }
  const [fileName, content] = photo;
  const path = `${FOLDERS.TemporaryDirectoryPath}/${fileName}`;
  // The result of the write goes unchecked.
  if (!device.isFull) {
    device.write(path, Buffer.from(content));
  }
  return {
    assets: [{ fileName, fileSize: content.length, uri: addressOf(path) }],
  };
}
