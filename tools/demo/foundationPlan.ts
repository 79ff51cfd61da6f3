import { FIXTURES } from '../../src/features/demo/domain/fittings';
import {
  DEPTH,
  FOOTING_WIDTH,
  OUTER_WALL,
  outline,
  STOOP,
  WIDTH,
} from '../../src/features/demo/domain/house';
import { callout, dimensions, overallDimensions } from './annotations';
import type { NotesColumn } from './NotesColumn';
import type { Pen } from './Pen';

const JOINT = { weight: 0.4, dash: [12, 3, 2, 3] };

/** A foot from each corner, and no more than 6 ft apart. */
function boltsAlong(length: number): number[] {
  const gaps = Math.ceil((length - 24) / 72);
  return Array.from(
    { length: gaps + 1 },
    (_, i) => 12 + (i * (length - 24)) / gaps,
  );
}

function footingSection(pen: Pen): void {
  const inches = pen.through(([x, y]) => [12 + 2 * x, 30 + 2 * y]);
  inches.box(16, 4, 44, 8, { weight: 0.3, fill: 0.95 });
  // prettier-ignore
  inches.shape([[0, 0], [44, 0], [44, 4], [16, 4], [16, 16], [0, 16]], { weight: 1, fill: 0.82 });
  inches.box(0, -1.5, 5.5, 0);
  inches.box(0, -14, 5.5, -1.5);
  inches.rule(2.75, -3, 2.75, 7, { weight: 1 });
  inches.rule(2.75, 7, 5, 7, { weight: 1 });
  inches.rule(5, 2, 44, 2, { dash: [3, 2] });
  inches.rule(-6, 4, 0, 4, { weight: 1.4 });
  [4.5, 11.5].forEach(x => inches.oval([x, 12.5], 0.5, 0.5, { fill: 0 }));
  callout(pen, [19, 26], [38, 6], '1/2" ANCHOR BOLT');
  callout(pen, [50, 34], [58, 19], 'WIRE MESH');
  callout(pen, [58, 43], [64, 55], 'GRAVEL BASE');
  callout(pen, [36, 56], [50, 70], '(2) #4 CONTINUOUS');
  pen.text('NOT TO SCALE', [0, 82], { size: 6, align: 'left' });
}

export function foundationPlan(pen: Pen, column: NotesColumn): void {
  pen.shape(STOOP, { weight: 0.8 });
  pen.shape(outline(), { weight: 1.5, fill: 0.9 });
  pen.shape(outline(FOOTING_WIDTH), { weight: 0.7, dash: [6, 3], fill: 1 });
  const thirds = [WIDTH / 3, (2 * WIDTH) / 3];
  thirds.forEach(x => pen.rule(x, 0, x, DEPTH, JOINT));
  pen.rule(0, DEPTH / 2, WIDTH, DEPTH / 2, JOINT);

  const bolt = (key: Pen) => key.oval([0, 0], 1, 1, { fill: 0 });
  const stub = (key: Pen) =>
    [3, 1.6].forEach(radius => key.oval([0, 0], radius));
  const sill = OUTER_WALL / 2;
  boltsAlong(WIDTH).forEach(x =>
    [sill, DEPTH - sill].forEach(y => bolt(pen.at([x, y]))),
  );
  boltsAlong(DEPTH).forEach(y =>
    [sill, WIDTH - sill].forEach(x => bolt(pen.at([x, y]))),
  );
  Object.values(FIXTURES).forEach(at => stub(pen.at(at)));

  pen.text('4" CONCRETE SLAB', [240, 204], { size: 11, bold: true });
  pen.text('6x6 WIRE MESH, ON 10 MIL VAPOUR BARRIER', [240, 214]);
  pen.text('AND 4" COMPACTED GRAVEL', [240, 221]);
  callout(
    pen,
    [16, 250],
    [44, 232],
    '16" WIDE x 12" DEEP',
    'CONTINUOUS FOOTING',
  );
  callout(pen, [366, 156], [384, 134], 'SAWN CONTROL JOINT');
  callout(pen, [328, 57], [356, 72], 'PLUMBING STUB-UP, TYP.');
  callout(pen, [208, 328], [236, 336], 'STOOP BY OTHERS');

  overallDimensions(pen);
  dimensions(pen, 'x', 0, -22, [0, ...thirds, WIDTH]);
  dimensions(pen, 'y', 0, -22, [0, DEPTH / 2, DEPTH]);
  dimensions(pen, 'x', DEPTH, DEPTH + 52, [0, STOOP[0][0], STOOP[1][0], WIDTH]);

  column.notes('FOUNDATION NOTES', [
    'CONCRETE AT 28 DAYS: 3,000 PSI IN\nFOOTINGS, 3,500 PSI IN THE SLAB.',
    'FOOTINGS BEAR ON UNDISTURBED SOIL,\nASSUMED GOOD FOR 1,500 PSF.',
    'REBAR IS GRADE 60, WITH 24" LAPS\nAND 3" OF COVER AGAINST EARTH.',
    'ANCHOR BOLTS AT 6 FT O.C. AT MOST,\nAND WITHIN 12" OF EACH CORNER.',
  ]);
  column.heading('LEGEND');
  column.symbol('ANCHOR BOLT', bolt);
  column.symbol('PLUMBING STUB-UP', stub);
  column.symbol('CONTROL JOINT', key => key.rule(-10, 0, 12, 0, JOINT));
  footingSection(column.figure('TYPICAL FOOTING', 140));
}
