import {
  boxAround,
  transformPoint,
  type Box,
} from '../../../../shared/domain/geometry/points';
import { labelColour } from '../../../../shared/domain/markup/colours';
import { cornersOf, shapePath } from '../../../../shared/domain/markup/paths';
import type { Notation } from '../../../../shared/domain/numbers/Notation';
import type { Piece } from '../../../../shared/domain/quantities/Line';
import { fromBase } from '../../../../shared/domain/units/units';
import { clipped, LINE_BOX, textAt, widthOf } from '../print/lettering';
import { INKS, type Lettering, type Mark } from '../print/marks';
import { areaSpots, runSpots } from './labelSpots';
import { placeOnPaper } from './placeOnPaper';
import type { PlanFrame } from './planFrame';
import type { DrawnItem, SheetTakeoff } from './sheetTakeoff';

type Words = [text: string, look: Lettering];

const QUANTITY = { size: 7, bold: true };
const TIGHT = { size: 5, bold: true };
const NAME = { size: 5.5 };
const PAD = 2;

/** Labels over more of the sheet would hide the drawing, so on a crowded one the largest shapes get them. */
const MOST_COVERED = 0.08;

/** With its name, then without, then small. */
function formsOf(
  { line, look }: DrawnItem,
  { measurement, size }: Piece,
  { cutOuts }: SheetTakeoff,
  frame: PlanFrame,
  notation: Notation,
) {
  const { unit } = line.source;
  const repeats = measurement.repeats > 1 ? ` × ${measurement.repeats}` : '';
  const quantity = notation.quantity(fromBase(size, unit), unit) + repeats;
  const forms: Words[][] = [[[quantity, QUANTITY]], [[quantity, TIGHT]]];
  const name = measurement.name || (look.sharesColour && line.item.name);
  const { width, height } = boxAround(measurement.points);
  const room = Math.min(100, Math.max(width, height) * frame.scale);
  if (name && room > 40) {
    forms.unshift([
      [clipped(name, room, NAME)[0], NAME],
      [quantity, QUANTITY],
    ]);
  }
  return forms.map(lines => {
    const tag = {
      width: Math.max(...lines.map(each => widthOf(...each))) + 3 * PAD,
      height: lines.reduce(
        (all, [, letters]) => all + letters.size * LINE_BOX,
        1.5 * PAD,
      ),
    };
    const spots =
      measurement.kind === 'area'
        ? areaSpots(measurement, cutOuts.get(measurement.id), tag, frame)
        : runSpots(measurement, tag, frame);
    return { ...tag, lines, spots, colour: labelColour(look.colour) };
  });
}

/** An area ranks as the wall around it would. */
const rankOf = ({ measurement, size }: Piece) =>
  measurement.kind === 'area' ? 4 * Math.sqrt(size) : size;

function wantedLabels(
  takeoff: SheetTakeoff,
  frame: PlanFrame,
  notation: Notation,
) {
  const largestFirst = takeoff.items
    .filter(({ line }) => line.item.kind !== 'count')
    .flatMap(item =>
      item.pieces.map(piece => ({ item, piece, rank: rankOf(piece) })),
    )
    .sort((a, b) => b.rank - a.rank);
  const labels = [];
  let room = MOST_COVERED * frame.width * frame.height;
  for (const { item, piece, rank } of largestFirst) {
    if (room > 0 && rank > 0) {
      const forms = formsOf(item, piece, takeoff, frame, notation);
      room -= forms[0].width * forms[0].height;
      labels.push(forms);
    }
  }
  return labels;
}

/** A label for each run and area, and the boxes that they take. */
export function quantityLabels(
  takeoff: SheetTakeoff,
  frame: PlanFrame,
  notation: Notation,
  inkUnder: (box: Box) => number,
): { marks: Mark[]; boxes: Box[] } {
  const markers = takeoff.items
    .filter(({ line }) => line.item.kind === 'count')
    .flatMap(({ pieces }) => pieces.flatMap(piece => piece.measurement.points))
    .map(point => transformPoint(frame.fromSheet, point));
  const wanted = wantedLabels(takeoff, frame, notation);
  const labels = placeOnPaper(wanted, markers, frame, inkUnder);
  const tags = new Map<string, string>();
  const words = labels.flatMap(({ box, lines, colour }) => {
    const tag = shapePath({ points: cornersOf(box), closed: true, arcs: [] });
    tags.set(colour, (tags.get(colour) ?? '') + tag);
    return lines.map(([text, letters], index) =>
      textAt(
        text,
        box.x + (box.width - widthOf(text, letters)) / 2,
        box.y + 0.75 * PAD + index * NAME.size * LINE_BOX,
        { ...letters, colour },
      ),
    );
  });
  const frames = [...tags].map(([stroke, d]): Mark => ({
    type: 'path',
    d,
    fill: INKS.paper,
    stroke,
    strokeWidth: 0.6,
  }));
  return { marks: [...frames, ...words], boxes: labels.map(({ box }) => box) };
}
