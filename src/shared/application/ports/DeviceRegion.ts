import type { UnitSystem } from '../../domain/units/units';
import { token } from '../token';

export interface DeviceRegion {
  /** A BCP 47 tag. */
  readonly locale: string;
  readonly currency: string;
  readonly unitSystem: UnitSystem;
  readonly paper: 'letter' | 'a4';
}

export const DEVICE_REGION = token<DeviceRegion>('DeviceRegion');
