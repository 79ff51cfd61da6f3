import { token } from '../token';
import type { OutsideFile } from './FileStore';

/** Only `plans` (PDFs and images) takes several files at once. */
export type Wanted = 'plans' | 'plan' | 'image' | 'priceList' | 'projectFile';

/** A cancel gives no files. */
export interface Pickers {
  pickFiles(wanted: Wanted): Promise<OutsideFile[]>;
  /** Null where the device has no photo library apart from its files. */
  readonly photoLibrary: { pick(): Promise<OutsideFile[] | 'denied'> } | null;
}

export const PICKERS = token<Pickers>('Pickers');
