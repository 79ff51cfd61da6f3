import type { Workbooks } from '../../../application/ports/Workbooks';

/** Hermes has no workers, so taps wait while a workbook is written. Scrolling and spinners are native, and go on. */
export const sameThreadWorkbooks: Workbooks = {
  write: async tabs => (await import('../xlsx')).xlsx.write(tabs),
};
