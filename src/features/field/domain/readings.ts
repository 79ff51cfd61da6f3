import type {
  Kind,
  LineItem,
  Measurement,
  TapeReading,
} from '../../../shared/domain/entities';
import {
  firstFreeName,
  freshItemName,
} from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { unitOf, type Amount } from '../../../shared/domain/units/units';

export type ReadingMode = 'room' | Kind;

/** What the user typed for one measurement. */
export interface Reading {
  readonly name: string;
  readonly location: string;
  readonly typed: TapeReading;
  /** Only a whole room has one. */
  readonly height: Amount | null;
  readonly openEdges: readonly number[];
}

export const kindFor = (mode: ReadingMode): Kind =>
  mode === 'room' ? 'area' : mode;

export const modeOf = ({ kind, overrides }: Measurement): ReadingMode =>
  kind === 'area' && overrides.height ? 'room' : kind;

/** The typed measurements, newest first, without those that stand behind a budget, a lump sum or a length of time. */
export function readingsOf(job: JobView): Measurement[] {
  return job
    .measurementsOn(null)
    .filter(({ lineItemId }) => {
      const item = job.item(lineItemId);
      return (
        item &&
        !item.isBudget &&
        (item.kind !== 'count' ||
          item.steps.length > 0 ||
          unitOf(item.unit).whole)
      );
    })
    .reverse();
}

/** The items that a reading can go on. */
export const itemsFor = (job: JobView, mode: ReadingMode): LineItem[] =>
  job.items.filter(
    ({ kind, follows, isBudget }) =>
      kind === kindFor(mode) && follows.length === 0 && !isBudget,
  );

/** The items that the readings give a quantity to, followers included. */
export function itemsRead(job: JobView): string[] {
  const readings = new Set(readingsOf(job));
  return job.lines
    .filter(({ source }) =>
      source.pieces.some(piece => readings.has(piece.measurement)),
    )
    .map(line => line.item.id);
}

/** The latest reading's item that has no price, or else the latest reading's. */
export function nextToPrice(job: JobView): LineItem | undefined {
  const read = readingsOf(job).flatMap(
    ({ lineItemId }) => job.item(lineItemId) ?? [],
  );
  return read.find(isUnpriced) ?? read.at(0);
}

/** "Floor", "Floor 2", "Length 1": the name of an item that the user leaves unnamed. */
export const spareName = (job: JobView, mode: ReadingMode): string =>
  mode === 'room'
    ? firstFreeName(job.items, n => (n === 1 ? 'Floor' : `Floor ${n}`))
    : freshItemName(job, mode);
