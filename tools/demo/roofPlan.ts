import {
  DEPTH,
  EAVES,
  HIPS,
  outline,
  RIDGE,
  ROOF_RISE,
  VENT_PIPES,
  WIDTH,
  type Facing,
} from '../../src/features/demo/domain/house';
import type { Spot } from '../../src/features/demo/domain/planSet';
import { arrow, callout, dimensions } from './annotations';
import type { NotesColumn } from './NotesColumn';
import type { Pen } from './Pen';

const WALL_BELOW = { dash: [6, 3] };

const SLOPES: Record<Facing, Spot> = {
  north: [WIDTH / 2, 80],
  east: [WIDTH - 70, DEPTH / 2],
  south: [WIDTH / 2, DEPTH - 60],
  west: [70, DEPTH / 2],
};

function ventPipe(pen: Pen): void {
  pen.box(-4.5, -4.5, 4.5, 4.5, { fill: 1 });
  pen.oval([0, 0], 2);
}

export function roofPlan(pen: Pen, column: NotesColumn): void {
  const [[left, top], , [right, bottom]] = EAVES;
  const [[ridgeStart, middle], [ridgeEnd]] = RIDGE;
  pen.shape(EAVES, { weight: 1.5, fill: 0.96 });
  pen.shape(outline(), WALL_BELOW);
  [RIDGE, ...HIPS].forEach(line => pen.line(line, { weight: 1.1 }));
  pen.box(ridgeStart + 6, middle - 4, ridgeEnd - 6, middle + 4, {
    weight: 0.4,
  });
  VENT_PIPES.forEach(at => ventPipe(pen.at(at)));
  for (const faces of Object.keys(SLOPES) as Facing[]) {
    const slope = pen.at(SLOPES[faces], faces);
    arrow(slope, [0, -12], [0, 24]);
    slope.text(`${ROOF_RISE}:12`, [0, -22], { size: 10, bold: true });
  }

  callout(pen, [262, middle + 4], [274, 182], 'RIDGE VENT');
  callout(pen, [300, DEPTH], [314, 288], 'FACE OF WALL BELOW');
  callout(pen, [70, 242], [98, 262], 'HIP CAP, TYP.');
  callout(pen, [89, 31], [112, 40], 'PLUMBING VENT, TYP.');
  dimensions(pen, 'x', top, -40, [left, right]);
  dimensions(pen, 'y', left, -40, [top, bottom]);
  dimensions(pen, 'x', top, -25, [left, ridgeStart, ridgeEnd, right]);
  dimensions(pen, 'y', left, -25, [top, middle, bottom]);
  dimensions(pen, 'x', DEPTH, bottom + 24, [0, WIDTH]);

  column.notes('ROOF NOTES', [
    'ARCHITECTURAL ASPHALT SHINGLES ON\nSYNTHETIC UNDERLAYMENT.',
    '5/8" OSB ON 2x8 RAFTERS AT 24" O.C.,\nWITH 2x6 CEILING JOISTS.',
    'ICE AND WATER SHIELD AND METAL DRIP\nEDGE AT ALL EAVES.',
    `EAVES OVERHANG ${-left}", WITH VENTED SOFFIT.`,
    'DIMENSIONS ARE ON PLAN, NOT ALONG\nTHE SLOPE.',
  ]);
  column.heading('LEGEND');
  column.symbol('SLOPE DOWN', key => arrow(key, [-10, 0], [12, 0]));
  column.symbol('VENT WITH PIPE FLASHING', ventPipe);
  column.symbol('WALL BELOW', key => key.rule(-10, 0, 12, 0, WALL_BELOW));
}
