import { Refusal } from '../domain/errors';
import { Job, type JobContents } from '../domain/job/Job';
import { storedValueOf } from '../domain/quantities/measure';
import { toPut, type Write } from './ports/RecordStore';
import type { SaveQueue } from './SaveQueue';

export async function readJob(
  saves: SaveQueue,
  projectId: string,
): Promise<JobContents> {
  const [project, sheets, lineItems, measurements] = await Promise.all([
    saves.get('projects', projectId),
    saves.list('sheets', projectId),
    saves.list('lineItems', projectId),
    saves.list('measurements', projectId),
  ]);
  if (!project) {
    throw new Refusal(
      'This project is not on this device. It may have been deleted.',
    );
  }
  return { project, sheets, lineItems, measurements };
}

/** The writes that store a whole new project, with its derived figures filled in. */
export function writesForJob(contents: JobContents): Write[] {
  const job = new Job(contents);
  return [
    toPut('projects', {
      ...contents.project,
      total: job.bid.total,
      sheetCount: job.sheets.length,
    }),
    ...contents.sheets.map(sheet => toPut('sheets', sheet)),
    ...contents.lineItems.map(item => toPut('lineItems', item)),
    ...contents.measurements.map(each =>
      toPut('measurements', {
        ...each,
        value: storedValueOf(
          each,
          each.sheetId ? job.sheet(each.sheetId) : undefined,
        ),
      }),
    ),
  ];
}
