import truth from '../../../../test/fixtures/saved-ways/truth.json';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { anItem, drawn } from '../../../../test/support/builders';
import { markedPlans } from '../../../../test/support/markedPlans';
import { PLAN_RENDERER } from '../../../shared/application/ports/PlanRenderer';
import type { Services } from '../../../shared/application/token';
import { THUMBNAIL_SIDE } from '../../../shared/domain/entities';
import {
  boxAround,
  transformPoint,
  type Box,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { Job } from '../../../shared/domain/job/Job';
import { cornersOf } from '../../../shared/domain/markup/paths';
import type { GreyImage } from '../../../shared/domain/page';
import { glanceAt } from '../application/plan/glanceAt';
import { sheetMarkup } from '../domain/plan/sheetMarkup';
import { sheetTakeoffs } from '../domain/plan/sheetTakeoff';
import { snapshot } from './papers';

function overlap(a: Box, b: Box): boolean {
  const both = boxAround([a, b].flatMap(cornersOf));
  return both.width < a.width + b.width && both.height < a.height + b.height;
}

test.each([0, 90] as const)(
  'on a plan turned by %i°, no label covers a room name or a dimension',
  async turn => {
    const ports = standInPorts();
    const job = await markedPlans(ports, ['plain.pdf'], {
      turn,
      thumbnailUri: 'thumbnail.jpg',
    });
    const [[sheet], [floor]] = [job.sheets, job.lineItems];
    const wall = anItem(job.project, { kind: 'length' });
    const onSheet = ([x, y]: readonly number[]): SheetPoint => [
      x * sheet.widthPx,
      y * sheet.heightPx,
    ];
    const measurements = [
      ...truth.rooms.map(room =>
        drawn(floor, sheet, room.polygon.map(onSheet)),
      ),
      ...truth.dimensions.map(({ from, to }) =>
        drawn(wall, sheet, [from, to].map(onSheet)),
      ),
    ];
    const estimate = snapshot(
      new Job({ ...job, lineItems: [floor, wall], measurements }),
    );
    const plan = await ports.renderer.open(sheet.sourceFile);
    const words = await plan.readText(0);
    const covered = (drawing: GreyImage | null) => {
      const { faded, frame } = sheetMarkup(
        sheetTakeoffs(estimate)[0],
        estimate,
        drawing,
      );
      expect(faded).toHaveLength(measurements.length);
      return words
        .filter(({ box }) => {
          const corners = cornersOf(box).map(corner =>
            transformPoint(frame.fromSheet, onSheet(corner)),
          );
          return faded.some(label => overlap(label, boxAround(corners)));
        })
        .map(({ text }) => text);
    };
    const services = new Map<unknown, unknown>([
      [PLAN_RENDERER, ports.renderer],
    ]) as Services;

    expect(covered(await glanceAt(sheet, services))).toContain(`40'-0"`);
    await plan.renderPage(0, THUMBNAIL_SIDE, sheet.thumbnailUri);
    expect(covered(await glanceAt(sheet, services))).toEqual([]);
  },
);
