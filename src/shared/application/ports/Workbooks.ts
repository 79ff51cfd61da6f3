import type { Sheet } from 'read-excel-file/universal';
import type { Row } from '../../domain/cells';
import { token } from '../token';

export interface TabToWrite {
  readonly sheet: string;
  readonly data: Row[];
  /** Widths are in characters. */
  readonly columns: { width: number }[];
  readonly stickyRowsCount: number;
}

/** Excel files. Neither library can pause, so a device that has another thread runs them there. */
export interface Workbooks {
  /** Rejects with a `Refusal` if the file is damaged, locked or too large. */
  read(bytes: Uint8Array): Promise<Sheet[]>;
  write(tabs: TabToWrite[]): Promise<Uint8Array>;
}

export const WORKBOOKS = token<Workbooks>('Workbooks');
