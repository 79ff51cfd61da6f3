import { useWindowDimensions } from 'react-native';

/** The height of a list's rows, which grows with the system's text size. */
export const useRowHeight = (usual: number): number =>
  usual * Math.min(2, Math.max(1, useWindowDimensions().fontScale));
