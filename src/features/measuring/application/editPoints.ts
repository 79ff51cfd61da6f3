import type { Measurement } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { edgesOf } from '../../../shared/domain/geometry/shape';
import {
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { removeMeasurements } from '../../../shared/domain/job/removals';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import { CROSSES_ITSELF, crossingOf } from '../domain/crossing';
import { joined, type Vertex } from '../domain/pointEdits';
import { withEdgeOpen, withStretchOpen } from '../domain/walls';

/** In metres. Two finishes this close meet; the thinnest partition keeps them further apart. */
const MEETING_GAP = 0.05;

/** Stores a measurement whose points were edited, which ends any doubt of it. It goes with its last point. */
export function reshape(job: JobView, edited: Measurement): ChangeSet {
  const stored = job.measurement(edited.id);
  if (!stored || edited.points.length === 0) {
    return removeMeasurements(job, [edited.id]);
  }
  if (edited.kind === 'area' && crossingOf(edited)) {
    throw new Refusal(CROSSES_ITSELF);
  }
  const { points, arcs, openEdges, doorways } = edited;
  return [
    updated('measurements', stored, {
      points,
      arcs,
      openEdges,
      doorways,
      isDoubtful: false,
    }),
  ];
}

/** Joins two runs into the first. The two ends of one run close it into a loop. */
export function connectRuns(kept: Vertex, other: Vertex): ChangeSet {
  if (kept.measurement.id === other.measurement.id) {
    return [updated('measurements', kept.measurement, { closed: true })];
  }
  if (kept.measurement.repeats !== other.measurement.repeats) {
    throw new Refusal(
      'These runs repeat a different number of times, so they cannot be connected.',
    );
  }
  const openings = [
    ...kept.measurement.openings,
    ...other.measurement.openings,
  ];
  return [
    updated('measurements', kept.measurement, {
      ...joined(kept, other),
      openings,
    }),
    removed('measurements', other.measurement),
  ];
}

/** Marks an edge as having no wall, or a wall again, along with the edge of any finish that meets it there. */
export function toggleWall(
  job: JobView,
  area: Measurement,
  edge: number,
): ChangeSet {
  const isOpen = !area.openEdges.includes(edge);
  const { from, to, bend } = edgesOf(area)[edge];
  const scale = metresPerPx(job.sheet(area.sheetId ?? ''));
  const others = bend || scale === 0 ? [] : job.measurementsOn(area.sheetId);
  return [
    updated('measurements', area, withEdgeOpen(area, edge, isOpen)),
    ...others
      .filter(
        other =>
          other.kind === 'area' && !other.cutsOutOf && other.id !== area.id,
      )
      .flatMap(other => {
        const marked = withStretchOpen(
          other,
          [from, to],
          isOpen,
          MEETING_GAP / scale,
        );
        return marked === other ? [] : updated('measurements', other, marked);
      }),
  ];
}
