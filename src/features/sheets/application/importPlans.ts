import { DESK } from '../../../shared/application/Desk';
import { PLAN_PICTURES } from '../../../shared/application/PlanPictures';
import {
  projectFolder,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import type { Services } from '../../../shared/application/token';
import {
  newId,
  newProject,
  type Drawing,
  type Sheet,
} from '../../../shared/domain/entities';
import { Cancelled, stopIfCancelled } from '../../../shared/domain/errors';
import { added } from '../../../shared/domain/job/changes';
import { withoutEnding } from '../domain/sheetNames';
import { PLAN_INTAKE, type Attendant } from './PlanIntake';
import { sheetsFor } from './sheetEdits';
import { SHEET_FINISHER } from './SheetFinisher';

export interface Imported {
  readonly sheets: readonly Sheet[];
  readonly failures: readonly { fileName: string; error: unknown }[];
}

/**
 * Adds every file that opens as one write and one undo step, so that a kill or a cancel leaves no half of it.
 * With no project, it makes one named after the first of them.
 */
export async function importPlans(
  services: Services,
  files: readonly OutsideFile[],
  intoProject: string | null,
  attendant: Attendant,
): Promise<Imported> {
  const intake = services.get(PLAN_INTAKE);
  const projectId = intoProject ?? newId();
  const taken: Drawing[][] = [];
  const failures: { fileName: string; error: unknown }[] = [];
  let sheets: Sheet[] = [];
  let overview: Promise<void> | undefined;
  const drawFirst = (page: Drawing) =>
    (overview ??= services.get(PLAN_PICTURES).warm(page));

  try {
    for (const [index, file] of files.entries()) {
      const report = (label: string, fraction: number) =>
        attendant.report(
          files.length > 1
            ? `${label} (${index + 1} of ${files.length})`
            : label,
          (index + fraction) / files.length,
        );
      try {
        taken.push(
          await intake.takeIn(
            file,
            projectId,
            { ...attendant, report },
            drawFirst,
          ),
        );
      } catch (error) {
        if (!(error instanceof Cancelled)) {
          failures.push({ fileName: file.name, error });
        }
      }
      stopIfCancelled(attendant.signal);
    }
    if (taken.length > 0) {
      const firstDrawn = drawFirst(taken[0][0]);
      sheets = await (intoProject ? addSheets : startProject)(
        services,
        projectId,
        taken,
      );
      services.get(SHEET_FINISHER).welcome(sheets, firstDrawn);
    }
    return { sheets, failures };
  } finally {
    if (sheets.length === 0) {
      await intake.discard(
        intoProject
          ? taken.map(([page]) => page.sourceFile)
          : [projectFolder(projectId)],
      );
    }
  }
}

async function addSheets(
  services: Services,
  projectId: string,
  taken: Drawing[][],
) {
  const desk = services.get(DESK);
  await desk.openProject(projectId);
  const sheets = sheetsFor(projectId, desk.job.sheets, taken);
  desk.edit(
    'Import plan',
    sheets.map(sheet => added('sheets', sheet)),
  );
  return sheets;
}

async function startProject(
  services: Services,
  id: string,
  taken: Drawing[][],
) {
  const name = withoutEnding(taken[0][0].fileName);
  const project = newProject(services.get(SETTINGS_BOOK).current, { id, name });
  const sheets = sheetsFor(id, [], taken);
  await services.get(DESK).startProject({ project, sheets });
  return sheets;
}
