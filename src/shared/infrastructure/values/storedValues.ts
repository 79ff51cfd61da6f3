import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SmallValues } from '../../application/ports/SmallValues';

export function storedValues(): SmallValues {
  const storage = createAsyncStorage('tallyrod');
  return {
    get: key => storage.getItem(key),
    set: (key, value) => storage.setItem(key, value),
  };
}
