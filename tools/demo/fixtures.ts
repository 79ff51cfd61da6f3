import { FIXTURES } from '../../src/features/demo/domain/fittings';
import type { Pen } from './Pen';

const THIN = { weight: 0.4 };
const SMALL = { size: 5.5 };

function kitchen(pen: Pen): void {
  // prettier-ignore
  pen.line([[132, 6], [132, 31], [31, 31], [31, 106], [6, 106]], THIN);
  const sink = pen.at(FIXTURES.sink);
  sink.box(-16, -9, 16, 10, THIN);
  for (const side of [-1, 1]) {
    sink.box(side, -5, side * 14, 8, THIN);
    sink.oval([side * 7.5, 1.5], 1, 1, THIN);
    pen.oval([19 + side * 6, 64], 4, 4, THIN);
    pen.oval([19 + side * 6, 78], 4, 4, THIN);
  }
  pen.box(7, 56, 31, 86, THIN);
  pen.box(86, 7, 110, 30, { ...THIN, dash: [2, 2] });
  pen.text('DW', [98, 23], SMALL);
  pen.box(8, 108, 37, 141, THIN);
  pen.text('REF', [22, 125], SMALL);
}

function bath(pen: Pen): void {
  const tub = pen.at(FIXTURES.tub);
  tub.box(-30, -15, 30, 15, THIN);
  tub.oval([0, 0], 26, 11.5, THIN);
  tub.oval([19, 0], 1.2, 1.2, THIN);
  const toilet = pen.at(FIXTURES.toilet, 'west');
  toilet.box(-9.5, -13, 9.5, -5, THIN);
  toilet.oval([0, 4.5], 7, 9.5, THIN);
  const basin = pen.at(FIXTURES.basin, 'west');
  basin.box(-20, -11, 26, 10, THIN);
  basin.oval([0, 0], 8.5, 6.5, THIN);
  basin.oval([0, -1], 1, 1, THIN);
}

function utility(pen: Pen): void {
  const laundry = pen.at(FIXTURES.washer);
  ['W', 'D'].forEach((letter, i) => {
    laundry.box(29 * i - 13, -14, 29 * i + 14, 14, THIN);
    laundry.text(letter, [29 * i, 6], SMALL);
  });
  pen.oval(FIXTURES.waterHeater, 11, 11, THIN);
  pen.text('WH', FIXTURES.waterHeater, SMALL);
}

export function fixtures(pen: Pen): void {
  kitchen(pen);
  bath(pen);
  utility(pen);
}
