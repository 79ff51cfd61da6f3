import { KEYS_AND_WHEEL } from '../../application/ports/KeysAndWheel';
import { useService } from './useServices';

/** Told by the word that follows, since a hint can also name a "Kitchen tap" or a "Tap room". */
const ORDER_TO_TAP =
  /\b[Tt]ap(?= (a|both|each|inside|more|one|the|those|two|where) )/g;

const forMouse = (hint: string): string =>
  hint.replace(ORDER_TO_TAP, word => (word === 'Tap' ? 'Click' : 'click'));

/** Words a hint that was written for a finger to suit the device. */
export const usePointerWords = (): ((hint: string) => string) =>
  useService(KEYS_AND_WHEEL).hasMouse ? forMouse : hint => hint;
