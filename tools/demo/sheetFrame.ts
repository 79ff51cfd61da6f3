import {
  HOUSE_NAME,
  PAGE,
  PLAN_SET,
  POINTS_PER_INCH,
} from '../../src/features/demo/domain/planSet';
import type { Pen } from './Pen';

const SCALE = `1/4" = 1'-0"`;
const MARGIN = 18;
const STRIP = 1084;
const RIGHT = PAGE.width - MARGIN;
const FOOT = PAGE.height - MARGIN;

function titleBlock(pen: Pen, index: number): void {
  const { number, title } = PLAN_SET[index];
  const write = (words: string, y: number, size = 7, bold = false) =>
    pen.text(words, [STRIP + 8, y], { align: 'left', size, bold });
  const cell = (label: string, y: number) => {
    pen.rule(STRIP, y, RIGHT, y, { weight: 0.7 });
    write(label, y + 9, 5.5);
  };
  const middle = (STRIP + RIGHT) / 2;

  pen.text(HOUSE_NAME.toUpperCase(), [middle - 9, 190], {
    size: 20,
    bold: true,
    upward: true,
  });
  pen.text('NEW SINGLE-FAMILY DWELLING', [middle + 16, 190], {
    size: 10,
    upward: true,
  });
  cell('DRAWINGS IN THIS SET', 362);
  PLAN_SET.forEach((sheet, i) =>
    write(`${i + 1}.  ${sheet.title.toUpperCase()}`, 386 + 11 * i, 6.5),
  );
  cell('ISSUED FOR', 436);
  write('PERMIT', 460, 9, true);
  cell('REVISIONS', 476);
  [494, 510, 526, 542].forEach(y =>
    pen.rule(STRIP, y, RIGHT, y, { weight: 0.25 }),
  );
  pen.rule(STRIP + 20, 494, STRIP + 20, 558, { weight: 0.25 });
  cell('STATUS', 558);
  write('TALLYROD DEMO SET', 582);
  write('NOT FOR CONSTRUCTION', 593);
  cell('SCALE', 610);
  write(SCALE, 634, 9);
  cell('SHEET TITLE', 650);
  write(title.toUpperCase(), 680, 10.5, true);
  cell('SHEET NUMBER', 704);
  write(number, 744, 32, true);
}

function northArrow(pen: Pen): void {
  pen.oval([0, 0], 17, 17, { weight: 0.8 });
  [-7, 7].forEach(side =>
    pen.shape(
      [
        [0, -17],
        [side, 13],
        [0, 6],
      ],
      { fill: side < 0 ? 0 : 1 },
    ),
  );
  pen.text('N', [0, -26], { size: 11, bold: true });
}

function scaleBar(pen: Pen): void {
  const foot = 12 * POINTS_PER_INCH;
  [0, 1, 2, 4, 8].forEach((feet, i, all) => {
    pen.text(feet === 8 ? '8 FT' : String(feet), [feet * foot, 12], {
      size: 6,
    });
    if (i > 0) {
      pen.box(all[i - 1] * foot, 0, feet * foot, 4, { fill: (i + 1) % 2 });
    }
  });
}

/** The border, title block, view title, scale and north arrow that every sheet has. */
export function sheetFrame(pen: Pen, index: number): void {
  pen.box(MARGIN, MARGIN, RIGHT, FOOT, { weight: 1.6 });
  pen.rule(STRIP, MARGIN, STRIP, FOOT, { weight: 1.2 });
  titleBlock(pen, index);
  pen.oval([122, 724], 14, 14, { weight: 1 });
  pen.text('1', [122, 724], { size: 13, bold: true });
  pen.rule(136, 724, 350, 724, { weight: 1.4 });
  pen.text(PLAN_SET[index].title.toUpperCase(), [144, 713], {
    size: 14,
    bold: true,
    align: 'left',
  });
  pen.text(`SCALE: ${SCALE}`, [144, 734], { size: 8.5, align: 'left' });
  scaleBar(pen.at([590, 722]));
  northArrow(pen.at([808, 726]));
}
