import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type {
  AssetName,
  BundledAssets,
} from '../../../application/ports/BundledAssets';

/** Each native project copies the folders of `assets/` into the app as it builds. */
export const assetAsBase64 = (name: AssetName): Promise<string> =>
  Platform.OS === 'ios'
    ? readFile(`${MainBundlePath}/${name}`, 'base64')
    : readFileAssets(name, 'base64');

export const phoneAssets: BundledAssets = {
  read: async name => toByteArray(await assetAsBase64(name)),
};
