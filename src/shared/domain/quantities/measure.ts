import type { Kind, Measurement, SheetScale, TapeReading } from '../entities';
import { coveredArea } from '../geometry/overlap';
import { distance } from '../geometry/points';
import { shapeArea, shapeLength, type Shape } from '../geometry/shape';
import { settle } from '../numbers/decimal';
import { fromBase, plainUnit, toBase, unitOf } from '../units/units';

/** 0 on a sheet with no scale, where lengths and areas are worth nothing yet. */
export function metresPerPx(sheet: SheetScale | undefined): number {
  return sheet?.scaleUnitsPerPx && sheet.scaleUnit
    ? toBase({ value: sheet.scaleUnitsPerPx, unit: sheet.scaleUnit })
    : 0;
}

export const FEWEST_POINTS: Record<Kind, number> = {
  count: 1,
  length: 2,
  area: 3,
};

export const isIncomplete = (measurement: Measurement): boolean =>
  !measurement.typed &&
  measurement.points.length < FEWEST_POINTS[measurement.kind];

/** A drawn shape in metres, square metres or markers. */
export function sizeOfShape(
  kind: Kind,
  shape: Shape,
  sheet: SheetScale | undefined,
): number {
  if (kind === 'count') {
    return shape.points.length;
  }
  const scale = metresPerPx(sheet);
  return kind === 'length'
    ? shapeLength(shape) * scale
    : shapeArea(shape) * scale ** 2;
}

/** A shape and the metres in one of its units: a typed rectangle is drawn at full size. */
export function outlineOf(
  measurement: Measurement,
  sheet: SheetScale | undefined,
): { shape: Shape; scale: number } {
  if (measurement.typed?.type !== 'rectangle') {
    return { shape: measurement, scale: metresPerPx(sheet) };
  }
  const [x, y] = [
    toBase(measurement.typed.length),
    toBase(measurement.typed.width),
  ];
  return {
    shape: {
      points: [
        [0, 0],
        [x, 0],
        [x, y],
        [0, y],
      ],
      closed: true,
      arcs: [],
    },
    scale: 1,
  };
}

/** Metres of wall around an area. */
export function perimeterOf(
  measurement: Measurement,
  sheet: SheetScale | undefined,
): number {
  const { shape, scale } = outlineOf(measurement, sheet);
  return isIncomplete(measurement)
    ? 0
    : shapeLength(shape, measurement.openEdges) * scale;
}

/** Metres of doorway in that wall. Doors that the user listed replace those found on the drawing. */
export function doorwaysOf(
  measurement: Measurement,
  sheet: SheetScale | undefined,
): number {
  const doors = measurement.openings.filter(({ type }) => type === 'door');
  return doors.length > 0
    ? doors.reduce((total, door) => total + door.count * toBase(door.width), 0)
    : measurement.doorways.reduce(
        (total, [from, to]) => total + distance(from, to),
        0,
      ) * metresPerPx(sheet);
}

// Clipping is the one slow step, and records never change in place, so it is done once per outline and holes.
const clipped = new WeakMap<
  Measurement,
  { cutOuts: readonly Measurement[]; area: number }
>();

function cutOutArea(
  outline: Measurement,
  cutOuts: readonly Measurement[],
): number {
  let known = clipped.get(outline);
  if (
    known?.cutOuts.length !== cutOuts.length ||
    known.cutOuts.some((hole, i) => hole !== cutOuts[i])
  ) {
    known = { cutOuts, area: coveredArea(outline, cutOuts) };
    clipped.set(outline, known);
  }
  return known.area;
}

/** A measurement in metres, square metres or markers, less its cut-outs. */
export function sizeOf(
  measurement: Measurement,
  sheet: SheetScale | undefined,
  cutOuts: readonly Measurement[] = [],
): number {
  const { typed, kind } = measurement;
  if (typed?.type === 'amount') {
    return toBase(typed.amount);
  }
  if (typed) {
    return kind === 'length'
      ? perimeterOf(measurement, sheet)
      : toBase(typed.length) * toBase(typed.width);
  }
  const whole = sizeOfShape(kind, measurement, sheet);
  if (cutOuts.length === 0) {
    return whole;
  }
  const left =
    whole - cutOutArea(measurement, cutOuts) * metresPerPx(sheet) ** 2;
  return left > whole * 1e-9 ? left : 0;
}

const unitTyped = (reading: TapeReading) =>
  (reading.type === 'amount' ? reading.amount : reading.length).unit;

/** What `Measurement.value` holds. */
export function storedValueOf(
  measurement: Measurement,
  sheet: SheetScale | undefined,
): number {
  const unit = measurement.typed
    ? unitTyped(measurement.typed)
    : (sheet?.scaleUnit ?? 'm');
  const system = unitOf(unit).system ?? 'metric';
  return settle(
    fromBase(sizeOf(measurement, sheet), plainUnit(measurement.kind, system)),
  );
}

/** By the id of the area that they are cut out of. */
export function cutOutsAmong(
  measurements: readonly Measurement[],
): ReadonlyMap<string, readonly Measurement[]> {
  const cutOuts = new Map<string, Measurement[]>();
  for (const hole of measurements) {
    if (hole.cutsOutOf) {
      cutOuts.set(hole.cutsOutOf, [
        ...(cutOuts.get(hole.cutsOutOf) ?? []),
        hole,
      ]);
    }
  }
  return cutOuts;
}
