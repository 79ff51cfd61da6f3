import {
  timestamp,
  type Drawing,
  type Sheet,
} from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import {
  transformPoint,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import {
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { enlargementOf, followedBy, moveEnds } from '../domain/alignment';
import type { Fit } from './lineUp';

/** A page that is about to go under a sheet's measurements. */
export interface Replacement extends Fit {
  readonly sheetId: string;
  readonly drawing: Drawing;
  /** The sheet that the page came in as, which goes. */
  readonly importedAs?: string;
  /** The present plan file is gone, so there is nothing to keep for comparing. */
  readonly isLost?: boolean;
}

export const drawingOf = ({
  sourceFile,
  sourceType,
  pageIndex,
  widthPx,
  heightPx,
  fileName,
  password,
}: Drawing): Drawing => ({
  sourceFile,
  sourceType,
  pageIndex,
  widthPx,
  heightPx,
  fileName,
  password,
});

/** Moves the measurements and the scale together, so that every quantity stays as it was. */
export function replaceDrawing(
  job: JobView,
  { sheetId, drawing, toNew, isLinedUp, importedAs, isLost }: Replacement,
): ChangeSet {
  const sheet = job.sheet(sheetId);
  if (!sheet) {
    throw new Refusal('That sheet has been deleted.');
  }
  const move = (point: SheetPoint) => transformPoint(toNew, point);
  const spare = importedAs && job.sheet(importedAs);
  return [
    updated('sheets', sheet, {
      ...drawingOf(drawing),
      scaleUnitsPerPx:
        sheet.scaleUnitsPerPx && sheet.scaleUnitsPerPx / enlargementOf(toNew),
      scaleChecked: sheet.scaleChecked && isLinedUp,
      calibrationPoints:
        sheet.calibrationPoints && moveEnds(toNew, sheet.calibrationPoints),
      turn: toNew[0] > Math.abs(toNew[1]) ? sheet.turn : 0,
      lastView: null,
      thumbnailUri: '',
      searchText: null,
      superseded: [
        ...sheet.superseded.map(earlier => ({
          ...earlier,
          toSheet: followedBy(earlier.toSheet, toNew),
        })),
        ...(isLost
          ? []
          : [{ ...drawingOf(sheet), toSheet: toNew, replacedAt: timestamp() }]),
      ],
    }),
    ...job.measurementsOn(sheetId).map(measurement =>
      updated('measurements', measurement, {
        points: measurement.points.map(move),
        doorways: measurement.doorways.map(ends => moveEnds(toNew, ends)),
      }),
    ),
    ...(spare ? [removed('sheets', spare)] : []),
  ];
}

/** Points every sheet of a lost plan file at a fresh copy. Nothing changes unless name and page sizes say it is the same file. */
export function restorePlan(
  job: JobView,
  lost: Sheet,
  pages: readonly Drawing[],
): ChangeSet {
  const sheets = job.sheets.filter(
    ({ sourceFile }) => sourceFile === lost.sourceFile,
  );
  const isSame = (sheet: Sheet, page: Drawing | undefined) =>
    page?.fileName === sheet.fileName &&
    Math.abs(page.widthPx - sheet.widthPx) <= 2 &&
    Math.abs(page.heightPx - sheet.heightPx) <= 2;
  const { sourceFile, password } = pages[0];
  return sheets.every(sheet => isSame(sheet, pages[sheet.pageIndex]))
    ? sheets.map(sheet =>
        updated('sheets', sheet, { sourceFile, password, thumbnailUri: '' }),
      )
    : [];
}
