import { token } from '../token';
import type { OutsideFile } from './FileStore';

/** Files dropped on the window, or opened from another app. Any that came before the first listener wait for it. */
export interface IncomingFiles {
  /** A drop lands on the screen that the user chose. A file from another app does not, so they are asked where it goes. */
  readonly arriveBy: 'drop' | 'another app';
  subscribe(listener: (files: OutsideFile[]) => void): () => void;
}

export const INCOMING_FILES = token<IncomingFiles>('IncomingFiles');
