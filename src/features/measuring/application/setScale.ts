import type { Sheet, SheetScale } from '../../../shared/domain/entities';
import type { Segment } from '../../../shared/domain/geometry/points';
import { updated, type ChangeSet } from '../../../shared/domain/job/changes';
import type { Amount } from '../../../shared/domain/units/units';
import type { ScaleOffer } from '../../reading';
import { scaleFrom } from '../domain/calibrating';

export const calibrate = (
  sheet: Sheet,
  span: Segment,
  known: Amount,
): ChangeSet => [
  updated('sheets', sheet, {
    ...scaleFrom(span, known),
    calibrationPoints: span,
    scaleChecked: true,
  }),
];

/** A known dimension agrees with the scale, which stays exactly as it is. */
export const confirmScale = (sheet: Sheet, span: Segment): ChangeSet => [
  updated('sheets', sheet, {
    calibrationPoints: sheet.calibrationPoints ?? span,
    scaleChecked: true,
  }),
];

/** The scale that the sheet gives of itself. */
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

/** A scale that was picked, or taken from another sheet, is unchecked until a dimension agrees with it. */
export const giveScale = (
  sheets: readonly Sheet[],
  { scaleUnit, scaleUnitsPerPx }: SheetScale,
): ChangeSet =>
  sheets
    .filter(
      sheet =>
        sheet.scaleUnit !== scaleUnit ||
        sheet.scaleUnitsPerPx !== scaleUnitsPerPx,
    )
    .map(sheet =>
      updated('sheets', sheet, {
        scaleUnit,
        scaleUnitsPerPx,
        calibrationPoints: null,
        scaleChecked: false,
      }),
    );

/** Every PDF has the same pixels to the inch of paper. Two images share a scale only if they were scanned alike. */
export const canShareScale = (from: Sheet, to: Sheet): boolean =>
  from.id !== to.id &&
  from.sourceType === to.sourceType &&
  (from.sourceType === 'pdf' ||
    (from.widthPx === to.widthPx && from.heightPx === to.heightPx));
