import type { Row } from '../../domain/cells';
import { token } from '../token';

export interface TabToWrite {
  readonly sheet: string;
  readonly data: Row[];
  /** Widths are in characters. */
  readonly columns: { width: number }[];
  readonly stickyRowsCount: number;
}

/** Writes Excel files. The library cannot pause, so a device that has another thread runs it there. */
export interface Workbooks {
  write(tabs: TabToWrite[]): Promise<Uint8Array>;
}

export const WORKBOOKS = token<Workbooks>('Workbooks');
