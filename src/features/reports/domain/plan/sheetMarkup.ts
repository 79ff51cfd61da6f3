import type { Kind, Sheet } from '../../../../shared/domain/entities';
import type { Box } from '../../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../../shared/domain/page';
import type { Estimate } from '../Estimate';
import { SMALL } from '../print/blocks';
import { figureAt } from '../print/lettering';
import { box, INKS, type Mark, type PageSize } from '../print/marks';
import { inkUnder } from './inkUnder';
import {
  LEGEND_MARGIN,
  LEGEND_WIDTH,
  legendOf,
  type LegendEntry,
} from './legend';
import { frameOf, type PlanFrame } from './planFrame';
import { quantityLabels } from './quantityLabels';
import { shapeMarks } from './shapeMarks';
import type { SheetTakeoff } from './sheetTakeoff';

const COLUMNS_BESIDE = 2;
const LEAST_HEIGHT = 320;
const BOTTOM_UP: readonly Kind[] = ['area', 'length', 'count'];

/** All that is printed for one sheet, apart from its drawing. */
export interface SheetMarkup {
  readonly sheet: Sheet;
  readonly frame: PlanFrame;
  /** The frame, and the legend's strip to its right. */
  readonly size: PageSize;
  /** The first lies over the drawing. Any others hold the rest of a long legend. */
  readonly pages: readonly Mark[][];
  /** Where the drawing is paler still, so that it and a label can both be read. */
  readonly faded: readonly Box[];
}

function inColumns(entries: readonly LegendEntry[], heightPt: number) {
  const columns: { entry: LegendEntry; y: number }[][] = [];
  let y = Infinity;
  for (const entry of entries) {
    if (y + entry.height > heightPt - 2 * LEGEND_MARGIN) {
      columns.push([]);
      y = LEGEND_MARGIN + 4;
    }
    columns.at(-1)?.push({ entry, y });
    y += entry.height;
  }
  return columns;
}

export function sheetMarkup(
  takeoff: SheetTakeoff,
  estimate: Estimate,
  drawing: GreyImage | null,
): SheetMarkup {
  const { sheet, items, cutOuts } = takeoff;
  const frame = frameOf(sheet);
  const heightPt = Math.max(Math.ceil(frame.height), LEAST_HEIGHT);
  const columns = inColumns(legendOf(takeoff, estimate), heightPt);
  const edge = Math.ceil(frame.width);
  const widthPt =
    edge + Math.min(columns.length, COLUMNS_BESIDE) * LEGEND_WIDTH;
  const nextColumns = (count: number, left: number) =>
    columns
      .splice(0, count)
      .flatMap((column, index) =>
        column.flatMap(({ entry, y }) =>
          entry.marksAt(left + index * LEGEND_WIDTH + LEGEND_MARGIN, y),
        ),
      );

  const shapes = BOTTOM_UP.flatMap(kind =>
    items
      .filter(({ line }) => line.item.kind === kind)
      .flatMap(({ pieces, look }) =>
        shapeMarks(
          kind,
          pieces.map(({ measurement: shape }) => ({
            shape,
            cutOuts: cutOuts.get(shape.id),
          })),
          look,
          frame.scale,
          frame.fromSheet,
        ),
      ),
  );
  const labels = quantityLabels(takeoff, frame, estimate.notation, spot =>
    drawing ? inkUnder(spot, drawing, sheet, frame) : 0,
  );
  const pages = [
    [
      ...shapes,
      ...labels.marks,
      // A shape may stray past the sheet's edge.
      box(edge, 0, widthPt - edge, heightPt, INKS.paper),
      box(edge, 0, 0.75, heightPt, INKS.rule),
      ...nextColumns(COLUMNS_BESIDE, edge),
    ],
  ];
  while (columns.length > 0) {
    pages.push(nextColumns(Math.floor(widthPt / LEGEND_WIDTH), 0));
  }
  return {
    sheet,
    frame,
    size: { widthPt, heightPt },
    pages,
    faded: labels.boxes,
  };
}

export const pageNumber = (
  index: number,
  count: number,
  size: PageSize,
): Mark =>
  figureAt(
    `Page ${index + 1} of ${count}`,
    size.widthPt - LEGEND_MARGIN,
    size.heightPt - LEGEND_MARGIN - 10,
    SMALL,
  );
