import type { Measurement } from '../../../shared/domain/entities';
import { distance, type Segment } from '../../../shared/domain/geometry/points';
import { edgesOf } from '../../../shared/domain/geometry/shape';
import { nearestOn, pointAlong, shareAlong } from './nearest';
import { insertPoint, withSoundDoorways } from './pointEdits';

export function withEdgeOpen(
  area: Measurement,
  edge: number,
  isOpen: boolean,
): Measurement {
  const others = area.openEdges.filter(index => index !== edge);
  return withSoundDoorways({
    ...area,
    openEdges: isOpen ? [...others, edge].sort((a, b) => a - b) : others,
  });
}

/**
 * Marks whatever part of an area's outline runs along a line, to within `slack` sheet pixels. An edge that
 * goes on beyond the line is split there. An area that the line does not border comes back as it was.
 */
export function withStretchOpen(
  area: Measurement,
  line: Segment,
  isOpen: boolean,
  slack: number,
): Measurement {
  // From the last edge back, so that a split renumbers none that is still to come.
  return edgesOf(area).reduceRight((marked, { from, to, bend }, index) => {
    const edge: Segment = [from, to];
    const [start, end] = line
      .map(point => Math.max(0, Math.min(1, shareAlong(edge, point))))
      .sort((a, b) => a - b)
      .map(share => pointAlong(edge, share));
    const runsAlong =
      distance(start, end) > 2 * slack &&
      [start, end].every(
        point => distance(point, nearestOn(line, point)) <= slack,
      );
    if (bend || !runsAlong || area.openEdges.includes(index) === isOpen) {
      return marked;
    }
    const cutAtEnd =
      distance(end, to) > slack ? insertPoint(marked, index, end) : marked;
    return distance(from, start) > slack
      ? withEdgeOpen(insertPoint(cutAtEnd, index, start), index + 1, isOpen)
      : withEdgeOpen(cutAtEnd, index, isOpen);
  }, area);
}
