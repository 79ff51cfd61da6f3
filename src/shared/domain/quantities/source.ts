import type { Follow, LineItem, Measurement, Sheet } from '../entities';
import { plainUnit, unitOf, type UnitSystem } from '../units/units';
import { less } from './convert';
import { resized, stageOf, type Line, type Piece, type Stage } from './Line';
import { cutOutsAmong, doorwaysOf, perimeterOf, sizeOf } from './measure';

/** What the pipeline needs to know around an item. */
export interface Surroundings {
  readonly system: UnitSystem;
  measurementsOf(itemId: string): readonly Measurement[];
  sheet(sheetId: string): Sheet | undefined;
  leader(itemId: string): Line | undefined;
}

function ownPieces(item: LineItem, around: Surroundings): Piece[] {
  const measurements = around.measurementsOf(item.id);
  const cutOuts = cutOutsAmong(measurements);
  return measurements
    .filter(measurement => !measurement.cutsOutOf)
    .map(measurement => {
      const sheet = measurement.sheetId
        ? around.sheet(measurement.sheetId)
        : undefined;
      const size = sizeOf(measurement, sheet, cutOuts.get(measurement.id));
      return {
        measurement,
        sheet,
        repeats: measurement.repeats * (sheet?.repeats ?? 1),
        overrides: measurement.overrides,
        isAsMeasured: true,
        size,
      };
    });
}

/** What a follower gets from its leader, or null when the leader has no such thing. */
export function takenFrom(
  leader: Line,
  takes: Follow['takes'],
  system: UnitSystem,
): Stage | null {
  const { source } = leader;
  const { dimension } = unitOf(source.unit);
  switch (takes) {
    case 'measured':
      return source;
    case 'converted':
      return leader.result;
    case 'count':
      return dimension === 'count'
        ? source
        : resized(source, 'EA', piece => Number(piece.size > 0));
    default: {
      if (dimension !== 'area') {
        return null;
      }
      const doorwaysIn = ({ measurement, sheet }: Piece) =>
        takes === 'base' ? doorwaysOf(measurement, sheet) : 0;
      return {
        ...resized(source, plainUnit('length', system), piece =>
          less(perimeterOf(piece.measurement, piece.sheet), doorwaysIn(piece)),
        ),
        doorways: source.pieces.reduce(
          (total, piece) => total + doorwaysIn(piece),
          0,
        ),
      };
    }
  }
}

export const hasDepth = (item: LineItem): boolean =>
  item.steps.some(({ type }) => type === 'depth' || type === 'section');

/** A thicker slab does not make the gravel under it deeper, where a taller wall does need more paint. */
const withoutDepths = (stage: Stage): Stage => ({
  ...stage,
  pieces: stage.pieces.map(piece =>
    piece.overrides.depth
      ? { ...piece, overrides: { ...piece.overrides, depth: undefined } }
      : piece,
  ),
});

/** An item's own measurements, and what it takes from those it follows. */
export function sourceOf(
  item: LineItem,
  around: Surroundings,
  problems: Set<string>,
): Stage {
  const own = stageOf(
    ownPieces(item, around),
    plainUnit(item.kind, around.system),
  );
  const stages = own.pieces.length > 0 ? [own] : [];
  for (const { itemId, takes } of item.follows) {
    const leader = around.leader(itemId);
    const taken = leader && takenFrom(leader, takes, around.system);
    if (
      !taken ||
      unitOf(taken.unit).dimension !==
        unitOf((stages[0] ?? taken).unit).dimension
    ) {
      problems.add(
        `cannot follow ${leader?.item.name ?? 'an item that is gone'}`,
      );
      continue;
    }
    if (
      (takes === 'perimeter' || takes === 'base') &&
      taken.pieces.some(piece => piece.measurement.typed?.type === 'amount')
    ) {
      problems.add(
        `gets no perimeter from an area of ${leader.item.name} typed without its sides`,
      );
    }
    stages.push(hasDepth(leader.item) ? withoutDepths(taken) : taken);
  }
  return stages.length > 1
    ? {
        ...stageOf(
          stages.flatMap(stage => stage.pieces),
          stages[0].unit,
        ),
        doorways: stages.reduce(
          (total, stage) => total + (stage.doorways ?? 0),
          0,
        ),
      }
    : (stages[0] ?? own);
}
