// Hermes lacks these. uuid needs crypto.getRandomValues, and the PDF library a TextDecoder.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'react-native-get-random-values';

Object.assign(globalThis, { TextDecoder });
