import { newId, type Drawing } from '../domain/entities';
import type { JobContents } from '../domain/job/Job';
import { projectFolder } from './ports/FileStore';

/** Every stored file that a project's sheets point to. */
export function filesOf({ sheets }: Pick<JobContents, 'sheets'>): string[] {
  const paths = sheets.flatMap(sheet => [
    sheet.thumbnailUri,
    ...[sheet, ...sheet.superseded].map(drawing => drawing.sourceFile),
  ]);
  return [...new Set(paths)].filter(path => path !== '');
}

/** Where a file of one project lies in another. */
export const pathInProject = (path: string, projectId: string): string =>
  path &&
  `${projectFolder(projectId)}/${path.slice(path.lastIndexOf('/') + 1)}`;

/** The same job under new ids, with its files expected in its own folder. */
export function copyOfJob({
  project,
  sheets,
  lineItems,
  measurements,
}: JobContents): JobContents {
  const projectId = newId();
  // Measurements are listed in id order, so the new ids are made in that order too.
  const ids = new Map(
    [...sheets, ...lineItems, ...measurements]
      .map(({ id }) => id)
      .sort()
      .map(id => [id, newId()]),
  );
  const renewed = (id: string) => ids.get(id) ?? id;
  const moved = <T extends Drawing>(drawing: T): T => ({
    ...drawing,
    sourceFile: pathInProject(drawing.sourceFile, projectId),
  });
  return {
    project: {
      ...project,
      id: projectId,
      // Their keys name items.
      dismissedChecks: project.dismissedChecks.map(key =>
        key.split(':').map(renewed).join(':'),
      ),
    },
    sheets: sheets.map(sheet => ({
      ...moved(sheet),
      id: renewed(sheet.id),
      projectId,
      thumbnailUri: pathInProject(sheet.thumbnailUri, projectId),
      superseded: sheet.superseded.map(moved),
    })),
    lineItems: lineItems.map(item => ({
      ...item,
      id: renewed(item.id),
      projectId,
      follows: item.follows.map(follow => ({
        ...follow,
        itemId: renewed(follow.itemId),
      })),
    })),
    measurements: measurements.map(each => ({
      ...each,
      id: renewed(each.id),
      projectId,
      lineItemId: renewed(each.lineItemId),
      sheetId: each.sheetId && renewed(each.sheetId),
      cutsOutOf: each.cutsOutOf && renewed(each.cutsOutOf),
    })),
  };
}
