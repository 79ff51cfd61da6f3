import type { UnitSystem } from '../units/units';
import type { LineItem } from './LineItem';

/** Items that the user saved as a kit. Their `follows` name ids within the kit. */
export interface OwnKit {
  readonly id: string;
  readonly name: string;
  readonly unitSystem: UnitSystem;
  readonly currency: string;
  readonly items: readonly Omit<
    LineItem,
    'projectId' | 'createdAt' | 'alternate' | 'isBudget'
  >[];
  readonly updatedAt: string;
}
