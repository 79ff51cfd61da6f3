import RBush, { type BBox } from 'rbush';
import type {
  Box,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { boundsOf } from '../../../../shared/domain/markup/labels';
import type { Size, Spot } from './labelSpots';

const MARKER = { width: 8, height: 8 };
/** On the scale of `inkUnder`. */
const SHORTER_FORM_COST = 3;

const boxAt = (
  [x, y]: SheetPoint,
  { width, height }: Size,
  frame: Size,
): Box => ({
  x: Math.max(0, Math.min(x - width / 2, frame.width - width)),
  y: Math.max(0, Math.min(y - height / 2, frame.height - height)),
  width,
  height,
});

/**
 * Puts each label, in one of its forms, over the least of the drawing and over no marker or earlier
 * label. One with no such spot is left out.
 */
export function placeOnPaper<Form extends Size & { spots: readonly Spot[] }>(
  labels: readonly (readonly Form[])[],
  markers: readonly SheetPoint[],
  frame: Size,
  inkUnder: (box: Box) => number,
): (Form & { box: Box })[] {
  const taken = new RBush<BBox>().load(
    markers.map(marker => boundsOf(boxAt(marker, MARKER, frame))),
  );
  return labels.flatMap(forms => {
    let best: (Form & { box: Box }) | undefined;
    let least = Infinity;
    for (const [index, form] of forms.entries()) {
      for (const spot of form.spots) {
        let cost = spot.cost + index * SHORTER_FORM_COST;
        const box = cost < least && boxAt(spot.at, form, frame);
        if (box && !taken.collides(boundsOf(box))) {
          cost += inkUnder(box);
          best = cost < least ? { ...form, box } : best;
          least = Math.min(least, cost);
        }
      }
    }
    if (!best) {
      return [];
    }
    taken.insert(boundsOf(best.box));
    return [best];
  });
}
