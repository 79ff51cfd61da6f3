import { Linking, Platform, Share } from 'react-native';
import { device, FOLDERS, unboxDevice, type Given } from './device';
import { builtInShare } from './doubles/sharing';

/* Import this before the phone's own code: it puts a double in the place of each native library. */

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fs'));
jest.mock('@op-engineering/op-sqlite', () => require('./doubles/opSqlite'));
jest.mock('@react-native-documents/picker', () =>
  require('./doubles/documentPicker'),
);
jest.mock('react-native-html-to-pdf', () => require('./doubles/htmlToPdf'));
jest.mock('react-native-image-picker', () => require('./doubles/photos'));
jest.mock('react-native-permissions', () => require('./doubles/photos'));
jest.mock('react-native-share', () => require('./doubles/sharing'));
jest.mock('react-native-zip-archive', () => require('./doubles/zipArchive'));
jest.mock('../../modules/plan-pages/src/NativePlanPages', () =>
  require('./doubles/planPages'),
);
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const { values } = require('./device').device;
    return {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => values.set(key, value),
    };
  },
}));

const linkListeners = new Set<(event: { url: string }) => void>();

/** On Android, MainActivity has added the name. */
const linkTo = (file: Given) =>
  device.offer(file, FOLDERS.DocumentDirectoryPath) +
  (device.os === 'android' ? `#${encodeURIComponent(file[0])}` : '');

/** "Open in Tallyrod", while it is running. */
export function openFromMail(file: Given): void {
  const url = linkTo(file);
  linkListeners.forEach(listener => listener({ url }));
}

/** "Open in Tallyrod" is what next starts it. */
export function willStartWith(file: Given): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(linkTo(file));
}

/** Declares the same tests for iOS and Android, each on a new device. */
export function onEachPhone(declare: () => void): void {
  describe.each(['ios', 'android'] as const)('on %s', os => {
    beforeEach(() => {
      unboxDevice(os);
      linkListeners.clear();
      jest.replaceProperty(Platform, 'OS', os);
      jest.spyOn(Share, 'share').mockImplementation(builtInShare);
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
      jest.spyOn(Linking, 'addEventListener').mockImplementation((_, hear) => {
        linkListeners.add(hear);
        return { remove: () => linkListeners.delete(hear) } as never;
      });
    });
    declare();
  });
}
