import {
  boxAround,
  transformPoint,
  type Box,
} from '../../../../shared/domain/geometry/points';
import {
  areaAnchor,
  placeLabels,
  runAnchor,
} from '../../../../shared/domain/markup/labels';
import { labelColour } from '../../../../shared/domain/markup/colours';
import { cornersOf, shapePath } from '../../../../shared/domain/markup/paths';
import type { Notation } from '../../../../shared/domain/numbers/Notation';
import type { Piece } from '../../../../shared/domain/quantities/Line';
import { fromBase } from '../../../../shared/domain/units/units';
import { clipped, LINE_BOX, textAt, widthOf } from '../print/lettering';
import { INKS, type Lettering, type Mark } from '../print/marks';
import type { PlanFrame } from './planFrame';
import type { DrawnItem, SheetTakeoff } from './sheetTakeoff';

const QUANTITY = { size: 7, bold: true };
const NAME = { size: 5.5 };
const PAD = 2;
const MARKER_ROOM = 8;

/** Labels over more of the sheet would hide the drawing, so on a crowded one the largest shapes get them. */
const MOST_COVERED = 0.08;

function labelFor(
  { line, look }: DrawnItem,
  { measurement, size }: Piece,
  { cutOuts }: SheetTakeoff,
  frame: PlanFrame,
  notation: Notation,
) {
  const { unit } = line.source;
  const repeats = measurement.repeats > 1 ? ` × ${measurement.repeats}` : '';
  const lines: [string, Lettering][] = [
    [notation.quantity(fromBase(size, unit), unit) + repeats, QUANTITY],
  ];
  const name = measurement.name || (look.sharesColour && line.item.name);
  const { width, height } = boxAround(measurement.points);
  const room = Math.min(100, Math.max(width, height) * frame.scale);
  if (name && room > 40) {
    lines.unshift([clipped(name, room, NAME)[0], NAME]);
  }
  const anchor =
    measurement.kind === 'area'
      ? areaAnchor(measurement, cutOuts.get(measurement.id))
      : runAnchor(measurement);
  return {
    lines,
    colour: labelColour(look.colour),
    anchor: transformPoint(frame.fromSheet, anchor),
    width: Math.max(...lines.map(each => widthOf(...each))) + 3 * PAD,
    height: lines.reduce(
      (all, [, letters]) => all + letters.size * LINE_BOX,
      1.5 * PAD,
    ),
  };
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
      const label = labelFor(item, piece, takeoff, frame, notation);
      room -= label.width * label.height;
      labels.push(label);
    }
  }
  return labels;
}

/** Labels with no words, which take the markers' spots first so that no real one hides a marker. */
const markerSpots = (
  { items }: SheetTakeoff,
  frame: PlanFrame,
): ReturnType<typeof labelFor>[] =>
  items
    .filter(({ line }) => line.item.kind === 'count')
    .flatMap(({ pieces }) => pieces.flatMap(piece => piece.measurement.points))
    .map(point => ({
      lines: [],
      colour: INKS.text,
      anchor: transformPoint(frame.fromSheet, point),
      width: MARKER_ROOM,
      height: MARKER_ROOM,
    }));

/** A label for each run and area, and the boxes that they take. */
export function quantityLabels(
  takeoff: SheetTakeoff,
  frame: PlanFrame,
  notation: Notation,
): { marks: Mark[]; boxes: Box[] } {
  const labels = placeLabels(
    [...markerSpots(takeoff, frame), ...wantedLabels(takeoff, frame, notation)],
    { ...frame, x: 0, y: 0 },
  ).filter(({ lines }) => lines.length > 0);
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
