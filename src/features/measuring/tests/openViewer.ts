import { act } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { layOutBoard } from '../../../../test/support/board';
import {
  aProject,
  sheetS,
  type SeedJob,
} from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';
import type { KeyPress } from '../../../shared/application/ports/KeysAndWheel';
import type { Project, Sheet } from '../../../shared/domain/entities';

/** The viewer on Sheet S, with whatever `more` adds to its project. */
export async function openViewer(
  more: (project: Project, sheet: Sheet) => Partial<SeedJob> = () => ({}),
  sheetFields: Partial<Sheet> = {},
) {
  const project = aProject();
  const sheet = sheetS(project, sheetFields);
  const ports = standInPorts();
  // The drawing is read in the background, so whether a drag snapped to it would be a matter of timing.
  await ports.smallValues.set('snap', 'off');
  await ports.files.write(
    sheetS(project).sourceFile,
    await readFile('test/fixtures/saved-ways/plain.pdf'),
  );
  const app = await renderApp({
    ports,
    jobs: [{ project, sheets: [sheet], ...more(project, sheet) }],
    at: `/projects/${project.id}/sheets/${sheet.id}`,
  });
  await layOutBoard();
  const { desk } = app;
  return {
    ...app,
    sheet: () => desk.job.sheet(sheet.id)!,
    key: (key: string, modifiers?: Partial<KeyPress>) =>
      act(async () => ports.keys.press(key, modifiers)),
    /** Each item's measured quantity by its name, to two places. */
    measured: () =>
      Object.fromEntries(
        desk.job.lines.map(({ item, measured }) => [
          item.name,
          Number(measured.toFixed(2)),
        ]),
      ),
  };
}
