import { useWindowDimensions } from 'react-native';

/** Beside the side rail, a narrower window has no room for every column and label. */
export const useIsRoomy = (): boolean => useWindowDimensions().width >= 1150;
