import type { KeysAndWheel } from '../../../application/ports/KeysAndWheel';

const neverHeard = () => () => {};

/** React Native reports no keys outside a field, and no wheel. Every shortcut has a button. */
export const touchOnly: KeysAndWheel = {
  hasMouse: false,
  onKey: neverHeard,
  onWheel: neverHeard,
  isHeld: () => false,
};
