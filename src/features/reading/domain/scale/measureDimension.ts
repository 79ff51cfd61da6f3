import type {
  Box,
  Segment,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { type Lettering } from '../Lettering';
import { median } from '../median';
import type { Patch } from '../Patch';
import type { Work } from '../Work';
import { findMarks, type Mark } from './lineMarks';

/** A stretch of line that a printed length could be the length of. */
export interface Span {
  readonly line: Segment;
  /** Both of its ends have a tick, dot or arrow. */
  readonly hasEnds: boolean;
}

/** The pixels along a dimension, addressed as if it ran across the sheet. */
interface Strip {
  readonly length: number;
  tone(along: number, row: number): number;
}

/** A dimension's line lies within this many letter heights of its text. */
const FURTHEST_LINE = 1.4;
const FAINTEST_LINE = 35;
const MOST_SPANS = 4;

/** The part of the sheet to read for a dimension: right across it, since its length is not yet known. */
export function stripFor(
  { box, size, upright }: Lettering,
  longest: number,
): Box {
  const side = (FURTHEST_LINE + 1.1) * size;
  return upright
    ? { x: box.x - side, y: 0, width: size + 2 * side, height: longest }
    : { x: 0, y: box.y - side, width: longest, height: size + 2 * side };
}

const range = (from: number, to: number) =>
  Array.from(
    { length: Math.round(to) - Math.round(from) + 1 },
    (_, i) => Math.round(from) + i,
  );

/** Of these rows, the first with a thin line all along these places, and the tone under which ink begins. */
function firstLine(strip: Strip, rows: number[], places: number[]) {
  const toneOf = (row: number) => median(places.map(x => strip.tone(x, row)));
  for (const row of rows) {
    const tone = toneOf(row);
    if (tone < 255 - FAINTEST_LINE) {
      const paper = Math.min(toneOf(row - 3), toneOf(row + 3));
      const inkUnder = paper - 0.35 * (paper - tone);
      const inked = places.filter(x => strip.tone(x, row) < inkUnder);
      if (
        paper - tone > FAINTEST_LINE &&
        tone <= Math.min(toneOf(row - 1), toneOf(row + 1)) &&
        inked.length > 0.85 * places.length
      ) {
        return [{ row, inkUnder }];
      }
    }
  }
  return [];
}

/** Follows a line to its end, over short breaks and a scan's drift, and notes its row at each place. */
function trace(
  strip: Strip,
  rows: Int16Array,
  inkUnder: number,
  start: number,
  way: 1 | -1,
  widestBreak: number,
): number {
  let row = rows[start];
  let end = start;
  const holds = (at: number, on: number) => strip.tone(at, on) < inkUnder;
  const goesOn = (at: number, on: number) =>
    [0, 4, 8, 12].every(ahead => holds(at + way * ahead, on));
  for (
    let at = start;
    at >= 0 && at < strip.length && Math.abs(at - end) < widestBreak;
    at += way
  ) {
    if (!holds(at, row) && Math.abs(at - end) < 3) {
      row += Number(goesOn(at, row + 1)) - Number(goesOn(at, row - 1));
    }
    rows[at] = row;
    end = holds(at, row) ? at : end;
  }
  return end;
}

/** Text stands midway between its two ends, unless it was moved, when they are the nearest with ticks. */
function pairUp(marks: readonly Mark[], middle: number, size: number) {
  const before = marks.filter(({ at }) => at < middle - size).reverse();
  const after = marks.filter(({ at }) => at > middle + size);
  const centred = before.flatMap(first =>
    after
      .filter(({ at }) => Math.abs((first.at + at) / 2 - middle) < 0.4 * size)
      .map(second => [first, second]),
  );
  const [ticked] = centred.filter(pair => pair.every(mark => mark.isEnd));
  if (ticked) {
    // Going on past its own ticks would take three equal bays for one. A wall beside a dot may have been taken for it, though.
    return centred
      .filter(([{ at }]) => Math.abs(at - ticked[0].at) < size)
      .slice(0, MOST_SPANS);
  }
  const ends = [before, after].flatMap(side => side.find(m => m.isEnd) ?? []);
  return [...(ends.length === 2 ? [ends] : []), ...centred].slice(
    0,
    MOST_SPANS,
  );
}

/** Finds the line under, over or on both sides of a printed length, and the stretches of it that could be meant. */
export function* measureDimension(given: {
  patch: Patch;
  text: Lettering;
}): Work<Span[]> {
  const { image, zoom, box: covered } = given.patch;
  const { box, upright } = given.text;
  const { width, height, pixels } = image;
  const [length, depth] = upright ? [height, width] : [width, height];
  const strip: Strip = {
    length,
    tone: (along, row) =>
      along < 0 || along >= length || row < 0 || row >= depth
        ? 255
        : pixels[upright ? along * width + row : row * width + along],
  };
  const corner = [box.x - covered.x, box.y - covered.y].map(
    at => at * zoom - 0.5,
  );
  const [left, top] = upright ? corner.reverse() : corner;
  const size = given.text.size * zoom;
  const right = left + Math.max(box.width, box.height) * zoom;
  const bottom = top + size;
  const onSheet = (along: number, row: number): SheetPoint => [
    covered.x + ((upright ? row : along) + 0.5) / zoom,
    covered.y + ((upright ? along : row) + 0.5) / zoom,
  ];

  const under = range(left, right);
  const flanks = [
    ...range(left - 2.8 * size, left - 1.8 * size),
    ...range(right + 1.8 * size, right + 2.8 * size),
  ];
  const far = FURTHEST_LINE * size;
  const spans: Span[] = [];
  const traced: number[] = [];
  for (const [tried, places] of [
    [range(bottom - 1, bottom + far), under],
    [range(top - far, top + 1).reverse(), under],
    // Text may break its line, or blank it out with its own background.
    [range(top - size / 2, bottom + size / 2), flanks],
  ]) {
    for (const { row, inkUnder } of firstLine(strip, tried, places)) {
      if (traced.some(other => Math.abs(other - row) < 2)) {
        continue;
      }
      traced.push(row);
      const rows = new Int16Array(length).fill(row);
      const first = Math.max(0, places[0]);
      const last = Math.min(length - 1, places[places.length - 1]);
      const from = trace(strip, rows, inkUnder, first, -1, 0.8 * size);
      const to = trace(strip, rows, inkUnder, last, 1, 0.8 * size);
      yield;
      const marks = findMarks(
        (at, aside) => strip.tone(at, rows[at] + aside) < inkUnder,
        from,
        to,
        size,
      ).filter(({ at }) => at < left - size / 3 || at > right + size / 3);
      for (const [a, b] of pairUp(marks, (left + right) / 2, size)) {
        spans.push({
          line: [
            onSheet(a.at, rows[Math.round(a.at)]),
            onSheet(b.at, rows[Math.floor(b.at)]),
          ],
          hasEnds: a.isEnd && b.isEnd,
        });
      }
    }
    yield;
  }
  return spans;
}
