import { token } from '../token';

/** Preferences such as the last calibration unit. A fresh one can be lost in a crash, so no bid rests on them. */
export interface SmallValues {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

export const SMALL_VALUES = token<SmallValues>('SmallValues');
