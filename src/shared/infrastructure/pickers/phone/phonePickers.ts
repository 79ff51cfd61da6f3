import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { OutsideFile } from '../../../application/ports/FileStore';
import type { Pickers, Wanted } from '../../../application/ports/Pickers';
import { Refusal } from '../../../domain/errors';

const LONGEST_PHOTO_SIDE = 6000;

const ACCEPTED: Record<Wanted, string[]> = {
  plans: [types.pdf, types.images],
  plan: [types.pdf, types.images],
  image: [types.images],
  // Mail and storage apps give these any type at all, and a picker greys out what it was not asked for.
  priceList: [types.allFiles],
  projectFile: [types.allFiles],
};

/** The second is a double tap, whose first picker is still open. */
const NOTHING_CHOSEN: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickFiles(wanted: Wanted): Promise<OutsideFile[]> {
  try {
    const picked = await pick({
      type: ACCEPTED[wanted],
      allowMultiSelection: wanted === 'plans',
    });
    return picked.map(({ name, size, uri }) => ({
      name: name ?? 'File',
      size,
      uri,
    }));
  } catch (error) {
    if (isErrorWithCode(error) && NOTHING_CHOSEN.includes(error.code)) {
      return [];
    }
    throw new Refusal("This device couldn't show its files. Try again.");
  }
}

/** Android's photo picker needs no permission. */
async function maySeePhotos(): Promise<boolean> {
  if (Platform.OS !== 'ios') {
    return true;
  }
  const answer = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  return answer === RESULTS.GRANTED || answer === RESULTS.LIMITED;
}

async function pickPhoto(): Promise<OutsideFile[] | 'denied'> {
  if (!(await maySeePhotos())) {
    return 'denied';
  }
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: LONGEST_PHOTO_SIDE,
    maxHeight: LONGEST_PHOTO_SIDE,
    // Below 1, iOS turns a HEIC into a real JPEG.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new Refusal("This photo couldn't be read. Try it as a file instead.");
  }
  return assets.flatMap(({ uri, fileName, fileSize }) =>
    uri ? [{ uri, name: photoName(fileName), size: fileSize ?? null }] : [],
  );
}

/** A sheet is named after its file, and the picker often gives only a long code. */
const photoName = (fileName = ''): string =>
  /^$|^\d+\.\w+$|[\da-f]{8}-[\da-f]{4}-/i.test(fileName)
    ? 'Photo.jpg'
    : fileName;

export const phonePickers: Pickers = {
  pickFiles,
  photoLibrary: { pick: pickPhoto },
};
