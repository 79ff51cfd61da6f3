import {
  newId,
  newSheet,
  type Drawing,
  type Sheet,
} from '../../../shared/domain/entities';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { byName, nameFromFile, nextFreeName } from '../domain/sheetNames';

/** One sheet for each page of each file, after the sheets that are there. */
export function sheetsFor(
  projectId: string,
  present: readonly Sheet[],
  files: readonly (readonly Drawing[])[],
): Sheet[] {
  let sortOrder = present.at(-1)?.sortOrder ?? -1;
  return files.flatMap(pages =>
    pages.map(page =>
      newSheet({
        ...page,
        projectId,
        name: nameFromFile(page, pages.length),
        sortOrder: ++sortOrder,
      }),
    ),
  );
}

const changeSheets = (
  job: JobView,
  ids: readonly string[],
  fields: Partial<Sheet>,
): ChangeSet =>
  ids
    .flatMap(id => job.sheet(id) ?? [])
    .map(sheet => updated('sheets', sheet, fields));

export const renameSheet = (
  job: JobView,
  id: string,
  name: string,
): ChangeSet => changeSheets(job, [id], { name, nameIsTyped: true });

export const repeatSheet = (
  job: JobView,
  id: string,
  repeats: number,
): ChangeSet => changeSheets(job, [id], { repeats });

export const markReference = (
  job: JobView,
  ids: readonly string[],
  isReference: boolean,
): ChangeSet => changeSheets(job, ids, { needsMeasurement: !isReference });

export const rememberPassword = (
  job: JobView,
  sourceFile: string,
  password: string | null,
): ChangeSet =>
  job.sheets
    .filter(sheet => sheet.sourceFile === sourceFile)
    .map(sheet => updated('sheets', sheet, { password }));

const inOrder = (sheets: readonly Sheet[], from = 0): ChangeSet =>
  sheets.flatMap((sheet, index) =>
    sheet.sortOrder === from + index
      ? []
      : [updated('sheets', sheet, { sortOrder: from + index })],
  );

/** The copy is for a detail at its own scale, so it starts with no scale and nothing to count twice. */
export function duplicateSheet(job: JobView, id: string): ChangeSet {
  const sheet = job.sheet(id);
  if (!sheet) {
    return [];
  }
  const sortOrder = sheet.sortOrder + 1;
  return [
    ...inOrder(job.sheets.slice(job.sheets.indexOf(sheet) + 1), sortOrder + 1),
    added('sheets', {
      ...sheet,
      id: newId(),
      name: nextFreeName(job.sheets, sheet.name),
      nameIsTyped: true,
      sortOrder,
      scaleUnitsPerPx: null,
      scaleUnit: null,
      calibrationPoints: null,
      scaleChecked: false,
      needsMeasurement: true,
      repeats: 1,
      superseded: [],
    }),
  ];
}

/** Puts the sheets together, with the first of them at `index`. */
export function moveSheets(
  job: JobView,
  ids: readonly string[],
  index: number,
): ChangeSet {
  const moving = new Set(ids);
  const order = job.sheets.filter(({ id }) => !moving.has(id));
  order.splice(
    Math.max(0, index),
    0,
    ...job.sheets.filter(({ id }) => moving.has(id)),
  );
  return inOrder(order);
}

export const sortSheets = (job: JobView): ChangeSet =>
  inOrder([...job.sheets].sort(byName));
