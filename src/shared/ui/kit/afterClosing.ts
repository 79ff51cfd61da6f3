import { Platform } from 'react-native';

/**
 * Runs what a dialog chose once that dialog has gone. iOS drops a picker, share sheet or dialog that
 * is presented while another is being dismissed; a browser opens a file dialog only within the click.
 */
export function afterClosing(action: () => void): void {
  if (Platform.OS === 'ios') {
    setTimeout(action, 120);
  } else {
    action();
  }
}
