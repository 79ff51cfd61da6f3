import { expect } from 'expect';
import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import type { PlanDocument } from '../../src/shared/application/ports/PlanRenderer';
import type { Sheet } from '../../src/shared/domain/entities';
import type { JobContents } from '../../src/shared/domain/job/Job';
import truth from '../fixtures/saved-ways/truth.json';
import { anItem, aProject, drawn, sheetS } from './builders';
import { savedWay, wallError } from './planFiles';

export const SAVED_WAYS = [
  'plain.pdf',
  'rotate-90.pdf',
  'rotate-270.pdf',
  'cropped.pdf',
  'centred-origin.pdf',
  'user-unit-2.pdf',
  'embedded-scale.pdf',
  'half-size-print.pdf',
  'three-mixed-pages.pdf',
  'locked-for-editing.pdf',
  'needs-password.pdf',
  'plain.png',
  'transparent.png',
  'cmyk.jpg',
  'white-on-blue.jpg',
  'exif-turned.jpg',
  'over-6000-px.png',
];

const [WIDTH, HEIGHT] = [2448, 1584];
/** Blank paper near opposite corners, as fractions of the page. */
const MARKERS = [
  [0.05, 0.06],
  [0.78, 0.9],
];

/** One sheet for each file, each with its living room traced and two markers placed. */
export async function markedPlans(
  { files }: Pick<AppPorts, 'files'>,
  names: readonly string[],
  fields: Partial<Sheet> = {},
): Promise<JobContents> {
  const project = aProject();
  const floor = anItem(project, { tradeId: 'flooring', unitCost: 6.37 });
  const outlets = anItem(project, {
    name: 'Outlets',
    kind: 'count',
    tradeId: 'electrical',
  });
  const sheets = names.map((name, sortOrder) =>
    sheetS(project, {
      name,
      sortOrder,
      sourceFile: `projects/${project.id}/plan${sortOrder}`,
      sourceType: name.endsWith('.pdf') ? 'pdf' : 'image',
      password: name === 'needs-password.pdf' ? 'bidset' : null,
      widthPx: WIDTH,
      heightPx: HEIGHT,
      scaleUnitsPerPx: 1 / 36,
      ...fields,
    }),
  );
  for (const sheet of sheets) {
    await files.write(sheet.sourceFile, savedWay(sheet.name));
  }
  const inPixels = (points: number[][]) =>
    points.map(([x, y]) => [x * WIDTH, y * HEIGHT] as const);
  return {
    project,
    sheets,
    lineItems: [floor, outlets],
    measurements: sheets.flatMap(sheet => [
      drawn(floor, sheet, inPixels(truth.rooms[0].polygon)),
      drawn(outlets, sheet, inPixels(MARKERS)),
    ]),
  };
}

/** Finds the walls and the markers on an exported page, and expects both where they were on the sheet. */
export async function expectMarkupInPlace(
  pdf: PlanDocument,
  page: number,
): Promise<void> {
  const size = await pdf.pageSize(page);
  const share = ((size.height / HEIGHT) * WIDTH) / size.width;
  const drawing: Pick<PlanDocument, 'readPixels'> = {
    readPixels: (_, { region, ...pixels }) =>
      pdf.readPixels(page, {
        ...pixels,
        region: { ...region, x: region.x * share, width: region.width * share },
      }),
  };
  expect(await wallError(drawing)).toBeLessThan(0.003);

  const [SPAN, SIDE] = [0.03, 60];
  for (const [x, y] of MARKERS) {
    const { pixels } = await drawing.readPixels(0, {
      region: { x: x - SPAN / 2, y: y - SPAN / 2, width: SPAN, height: SPAN },
      width: SIDE,
      height: SIDE,
    });
    const inked = [...pixels.keys()].filter(at => pixels[at] < pixels[0] - 50);
    for (const along of [
      (at: number) => at % SIDE,
      (at: number) => Math.floor(at / SIDE),
    ]) {
      const middle =
        inked.reduce((all, at) => all + along(at) + 0.5, 0) / inked.length;
      expect(Math.abs(middle / SIDE - 0.5) * SPAN).toBeLessThan(0.001);
    }
  }
  const legend = (await pdf.readText(page)).find(run => run.text === 'Outlets');
  expect(legend?.box.x).toBeGreaterThan(share);
}
