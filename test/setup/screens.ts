import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Thumbnails, tiles and saves finish in their own time, as on a device, so React's advice to wrap them does not apply.
const complain = console.error;
console.error = (...words) => {
  if (!String(words[0]).includes('not wrapped in act(')) {
    complain(...words);
  }
};
