import {
  newId,
  timestamp,
  type LineItem,
  type Measurement,
} from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import {
  boxAround,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import {
  added,
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import { withEachPoint } from '../domain/pointEdits';
import type { Part } from '../domain/selecting';

export const NEEDS_SCALE = 'Calibrate this sheet first';

/** A measurement that a selection reaches. `markers` are the chosen ones, of a count that is only partly chosen. */
interface Reached {
  readonly measurement: Measurement;
  readonly markers?: ReadonlySet<number | null>;
}

/** An area brings its cut-outs. */
function reachedBy(job: JobView, parts: readonly Part[]): Reached[] {
  const chosen = new Map<string | null, Set<number | null>>();
  parts.forEach(({ id, marker }) =>
    chosen.set(id, (chosen.get(id) ?? new Set()).add(marker)),
  );
  const itemIds = new Set(
    parts.flatMap(({ id }) => job.measurement(id)?.lineItemId ?? []),
  );
  return [...itemIds]
    .flatMap(itemId => job.measurementsOf(itemId))
    .filter(({ id, cutsOutOf }) => chosen.has(id) || chosen.has(cutsOutOf))
    .map(measurement => {
      const markers = chosen.get(measurement.id);
      const isPartly =
        measurement.kind === 'count' &&
        markers?.size !== measurement.points.length;
      return isPartly ? { measurement, markers } : { measurement };
    });
}

const chosenOf = ({ measurement, markers }: Reached): Measurement =>
  markers
    ? {
        ...measurement,
        points: measurement.points.filter((_, i) => markers.has(i)),
      }
    : measurement;

const takenOut = ({ measurement, markers }: Reached) =>
  markers
    ? updated('measurements', measurement, {
        points: measurement.points.filter((_, i) => !markers.has(i)),
      })
    : removed('measurements', measurement);

/** The selected shapes on their own, as the clipboard holds them. Any that are `moving` stand for the stored ones. */
export const copyParts = (
  job: JobView,
  parts: readonly Part[],
  moving?: ReadonlyMap<string, Measurement>,
): Measurement[] =>
  reachedBy(job, parts).map(({ measurement, markers }) =>
    chosenOf({
      measurement: moving?.get(measurement.id) ?? measurement,
      markers,
    }),
  );

export const removeParts = (job: JobView, parts: readonly Part[]): ChangeSet =>
  reachedBy(job, parts).map(takenOut);

/** The user has looked these over, and they are right. */
export const confirmParts = (job: JobView, parts: readonly Part[]): ChangeSet =>
  reachedBy(job, parts).map(({ measurement }) =>
    updated('measurements', measurement, { isDoubtful: false }),
  );

export function moveParts(
  job: JobView,
  parts: readonly Part[],
  [dx, dy]: SheetPoint,
): ChangeSet {
  const shift = ([x, y]: SheetPoint): SheetPoint => [x + dx, y + dy];
  return reachedBy(job, parts).map(({ measurement, markers }) =>
    updated(
      'measurements',
      measurement,
      markers
        ? {
            points: measurement.points.map((point, i) =>
              markers.has(i) ? shift(point) : point,
            ),
          }
        : withEachPoint(measurement, shift),
    ),
  );
}

export function middleOfAll(shapes: readonly Measurement[]): SheetPoint {
  const { x, y, width, height } = boxAround(
    shapes.flatMap(({ points }) => points),
  );
  return [x + width / 2, y + height / 2];
}

/** Lays copies around a point. On a sheet of another scale they keep their real size. */
export function pasteShapes(
  job: JobView,
  shapes: readonly Measurement[],
  sheetId: string,
  [toX, toY]: SheetPoint,
): ChangeSet {
  const [was, now] = [shapes[0].sheetId ?? '', sheetId].map(id =>
    metresPerPx(job.sheet(id)),
  );
  if (now === 0 && shapes.some(({ kind }) => kind !== 'count')) {
    throw new Refusal(NEEDS_SCALE);
  }
  const ids = new Map<string | null, string>(
    shapes.map(({ id }) => [id, newId()]),
  );
  const isStranded = ({ lineItemId, cutsOutOf, sheetId: from }: Measurement) =>
    !job.item(lineItemId) ||
    !job.sheet(from ?? '') ||
    (cutsOutOf &&
      !ids.has(cutsOutOf) &&
      job.measurement(cutsOutOf)?.sheetId !== sheetId);
  if (shapes.some(isStranded)) {
    throw new Refusal(
      'What was copied belongs to an item, sheet or area that is not here.',
    );
  }
  const [fromX, fromY] = middleOfAll(shapes);
  const size = was && now ? was / now : 1;
  return shapes.map(shape =>
    added('measurements', {
      ...withEachPoint(shape, ([x, y]) => [
        toX + (x - fromX) * size,
        toY + (y - fromY) * size,
      ]),
      id: ids.get(shape.id) ?? newId(),
      sheetId,
      createdAt: timestamp(),
      cutsOutOf: ids.get(shape.cutsOutOf) ?? shape.cutsOutOf,
    }),
  );
}

export function movePartsToItem(
  job: JobView,
  parts: readonly Part[],
  item: LineItem,
): ChangeSet {
  const reached = reachedBy(job, parts).filter(
    ({ measurement }) => measurement.lineItemId !== item.id,
  );
  const ids = new Set(reached.map(({ measurement }) => measurement.id));
  if (
    reached.some(
      ({ measurement: { cutsOutOf } }) => cutsOutOf && !ids.has(cutsOutOf),
    )
  ) {
    throw new Refusal(
      'A cut-out stays with its area. Select the area to move both.',
    );
  }
  return reached.flatMap((each): ChangeSet =>
    each.markers
      ? [
          takenOut(each),
          added('measurements', {
            ...chosenOf(each),
            id: newId(),
            lineItemId: item.id,
          }),
        ]
      : [updated('measurements', each.measurement, { lineItemId: item.id })],
  );
}
