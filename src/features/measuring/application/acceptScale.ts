import type { Sheet } from '../../../shared/domain/entities';
import { updated, type ChangeSet } from '../../../shared/domain/job/changes';
import type { ScaleOffer } from '../../reading';

export const acceptScale = (
  sheet: Sheet,
  { scale, isChecked, dimension }: ScaleOffer,
): ChangeSet => [
  updated('sheets', sheet, {
    ...scale,
    calibrationPoints: isChecked && dimension ? dimension.line : null,
    scaleChecked: isChecked,
  }),
];
