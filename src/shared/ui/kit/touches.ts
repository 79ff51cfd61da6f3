import { StyleSheet } from 'react-native';

/** On desktop `box-none` works only from a style sheet, not from an inline style. */
export const touches = StyleSheet.create({
  none: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});
