import type { Workbooks } from '../../../application/ports/Workbooks';

/** Hermes has no workers, so taps wait while a workbook is read or written. Scrolling and spinners are native, and go on. */
export const sameThreadWorkbooks: Workbooks = {
  read: async bytes => (await import('../xlsx')).xlsx.read(bytes),
  write: async tabs => (await import('../xlsx')).xlsx.write(tabs),
};
