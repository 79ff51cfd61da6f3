import { useEffect } from 'react';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { Hands, Pointer } from '../../../shared/ui/board';
import { useService } from '../../../shared/ui/hooks/useServices';
import { DRAWING_SNAPS } from '../../reading';
import { closest } from '../domain/nearest';
import { boxAbout } from '../domain/ShapeIndex';
import { freeAim, snap, type Aim, type SnapSource } from '../domain/snap';
import { useOpenSheet } from './useOpenSheet';
import { useSnapSwitch } from './useSwitches';
import { useToolState } from './useToolState';

/** How far, in screen pixels, a pointer may slip as it presses and still place the point that was shown. */
const SLIP = 2;

/** Gives where a pointer's point would go, next to `neighbours`. It never snaps to the shape being edited. */
export function useSnap(): (
  pointer: Pointer,
  neighbours: readonly SheetPoint[],
  editedId?: string,
) => Aim {
  const { sheet, shapesIn } = useOpenSheet();
  const snaps = useService(DRAWING_SNAPS);
  const [isOn] = useSnapSwitch();
  return ({ at, zoom }, neighbours, editedId) => {
    const measuredPoints: SnapSource = (near, reach) =>
      closest(
        shapesIn(boxAbout(near, reach))
          .filter(({ measurement }) => measurement.id !== editedId)
          .flatMap(({ measurement: { points }, marker }) =>
            marker === null ? points : [points[marker]],
          ),
        point => distance(point, near),
        reach,
      );
    const drawing: SnapSource = (near, reach) =>
      snaps.nearest(sheet, near, reach);
    return isOn
      ? snap(at, zoom, [measuredPoints, drawing], neighbours)
      : freeAim(at);
  };
}

/** Hands that place points. A snap applies only once it has been shown, so a quick tap of a finger lands where it fell. */
export function useAim(
  neighbours: readonly SheetPoint[],
  place: (pointer: Pointer, isRepeat: boolean) => void,
): { aim: Aim | null; hands: Hands } {
  const snapped = useSnap();
  const [shown, show, shownNow] = useToolState<{
    aim: Aim;
    pointer: Pointer;
  } | null>(null);
  const snaps = useService(DRAWING_SNAPS);
  // The drawing under a resting pointer may be read only after it came to rest.
  useEffect(() =>
    snaps.subscribe(() => {
      const last = shownNow();
      const aim = last && snapped(last.pointer, neighbours);
      if (aim && distance(aim.at, last.aim.at) > 0) {
        show({ ...last, aim });
      }
    }),
  );
  return {
    aim: shown?.aim ?? null,
    hands: {
      onAim(pointer) {
        const aim = snapped(pointer, neighbours);
        show({ aim, pointer });
        return aim.at;
      },
      onAimEnd: () => show(null),
      onTap(pointer, isRepeat) {
        const last = shownNow();
        const wasShown =
          last?.pointer.zoom === pointer.zoom &&
          distance(last.pointer.at, pointer.at) * pointer.zoom <= SLIP;
        place(wasShown ? { ...pointer, at: last.aim.at } : pointer, isRepeat);
      },
    },
  };
}
