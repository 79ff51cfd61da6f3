import type { Kind } from '../../../../shared/domain/entities';
import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../../../../shared/domain/markup/paths';
import { fromBase } from '../../../../shared/domain/units/units';
import type { Estimate } from '../Estimate';
import { LABEL, leading, SMALL } from '../print/blocks';
import { clipped, textAt } from '../print/lettering';
import { INKS, type Lettering, type Mark } from '../print/marks';
import { shapeMarks } from './shapeMarks';
import type { DrawnItem, SheetTakeoff } from './sheetTakeoff';

export const LEGEND_WIDTH = 190;
export const LEGEND_MARGIN = 16;
const ROOM = LEGEND_WIDTH - LEGEND_MARGIN - 4;
const INDENT = 30;

/** A part of the legend that stays in one column. */
export interface LegendEntry {
  readonly height: number;
  marksAt(x: number, y: number): Mark[];
}

type Words = readonly [text: string | false, look: Lettering];

function wordsEntry(
  parts: readonly Words[],
  indent: number,
  after: number,
): LegendEntry {
  let height = 0;
  const lines = parts.flatMap(([text, look]) =>
    (text ? clipped(text, ROOM - indent, look, 3) : []).map(line => {
      height += leading(look);
      return textAt(line, indent, height - leading(look), look);
    }),
  );
  return {
    height: height && height + after,
    marksAt: (x, y) =>
      lines.map(line => ({ ...line, x: line.x + x, y: line.y + y })),
  };
}

function sampleOf(kind: Kind, x: number, y: number) {
  const points: Record<Kind, SheetPoint[]> = {
    area: cornersOf({ x, y: y + 2, width: 22, height: 16 }),
    length: [
      [x, y + 10],
      [x + 24, y + 10],
    ],
    count: [[x + 11, y + 10]],
  };
  return { shape: { points: points[kind], closed: kind === 'area', arcs: [] } };
}

function itemEntry(
  { line, look, pieces, tradeName }: DrawnItem,
  startsTrade: boolean,
  sheetRepeats: number,
  { notation }: Estimate,
): LegendEntry {
  const { unit } = line.source;
  const { name, kind } = line.item;
  const show = (base: number) => notation.quantity(fromBase(base, unit), unit);
  const total = pieces.reduce(
    (all, piece) => all + piece.size * piece.repeats,
    0,
  );
  const quantity =
    sheetRepeats > 1
      ? `${show(total / sheetRepeats)} × ${sheetRepeats} = ${show(total)}`
      : show(total);
  const repeats = [
    ...new Set(pieces.map(piece => piece.measurement.repeats)),
  ].filter(times => times > 1);
  const trade = wordsEntry(
    [[startsTrade && tradeName.toUpperCase(), LABEL]],
    0,
    4,
  );
  const words = wordsEntry(
    [
      [name, { size: 8 }],
      [quantity, { size: 8, bold: true }],
      [repeats.length > 0 && `With repeats × ${repeats.join(', × ')}`, SMALL],
    ],
    INDENT,
    6,
  );
  const above = startsTrade ? 5 : 0;
  const top = above + trade.height;
  return {
    height: top + words.height,
    marksAt: (x, y) => [
      ...trade.marksAt(x, y + above),
      ...shapeMarks(kind, [sampleOf(kind, x, y + top)], look),
      ...words.marksAt(x, y + top),
    ],
  };
}

/** What the sheet is, then each item's look and its quantity on this sheet, as drawn. No prices. */
export function legendOf(
  { sheet, items }: SheetTakeoff,
  estimate: Estimate,
): LegendEntry[] {
  const { project, settings, notation, today } = estimate;
  const caution = { size: 8, bold: true, colour: INKS.caution };
  return [
    wordsEntry(
      [
        [sheet.name, { size: 12, bold: true }],
        [project.name, { size: 9 }],
        [settings.company.name, SMALL],
        [`Takeoff of ${notation.date(today)}`, SMALL],
        [
          items.length > 0
            ? 'Quantities as drawn, before waste'
            : 'Nothing is measured on this sheet',
          SMALL,
        ],
        [sheet.repeats > 1 && `Repeats × ${sheet.repeats}`, caution],
      ],
      0,
      8,
    ),
    ...items.map((item, index) =>
      itemEntry(
        item,
        items[index - 1]?.tradeName !== item.tradeName,
        sheet.repeats,
        estimate,
      ),
    ),
  ];
}
