import { useRef } from 'react';
import type { Measurement } from '../../../../shared/domain/entities';
import {
  boxAround,
  distance,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Hands, Pointer } from '../../../../shared/ui/board';
import { useDesk, useEdit, useJob } from '../../../../shared/ui/hooks/useJob';
import { measurementsAfter } from '../../application/addShapes';
import { moveParts } from '../../application/editParts';
import { reshape } from '../../application/editPoints';
import { crossingOf } from '../../domain/crossing';
import { gripAt, neighboursOf, REACH, type Grip } from '../../domain/grips';
import { movePoint } from '../../domain/pointEdits';
import {
  partOf,
  type SelectingEvent,
  type Selection,
} from '../../domain/selecting';
import { boxAbout, liesWithin } from '../../domain/ShapeIndex';
import type { Aim } from '../../domain/snap';
import { useSnap } from '../useAim';
import { useOpenSheet } from '../useOpenSheet';
import { useToolState } from '../useToolState';

/** A drag as it stands. Nothing is stored until it is dropped. */
interface Drag {
  readonly shapes: readonly Measurement[];
  readonly aim?: Aim;
  readonly box?: Box;
}

const shiftOf = (from: Pointer, to: Pointer): SheetPoint => [
  to.at[0] - from.at[0],
  to.at[1] - from.at[1],
];

interface Options {
  selectionNow(): Selection;
  send(event: SelectingEvent): void;
  /** A drag over bare plan draws a box, rather than moving the sheet. */
  isBoxing(): boolean;
  onTap(pointer: Pointer): void;
}

/** Drags a point, the selected shapes or a box, with the totals following. */
export function useDragging({ selectionNow, send, isBoxing, onTap }: Options): {
  drag: Drag | null;
  hands: Hands;
  letGo(): void;
} {
  const desk = useDesk();
  const job = useJob(open => open);
  const edit = useEdit();
  const snapped = useSnap();
  const { shapesIn } = useOpenSheet();
  const held = useRef<Grip | null>(null);
  const [drag, setDrag, dragNow] = useToolState<Drag | null>(null);

  const dragged = (grip: Grip, from: Pointer, to: Pointer): Drag => {
    const [dx, dy] = shiftOf(from, to);
    if (grip.type === 'box') {
      return { shapes: [], box: boxAround([from.at, to.at]) };
    }
    if (grip.type === 'parts') {
      return {
        shapes: measurementsAfter(
          moveParts(job, grip.selection.parts, [dx, dy]),
        ),
      };
    }
    const [x, y] = grip.measurement.points[grip.index];
    const aim = snapped(
      { ...to, at: [x + dx, y + dy] },
      neighboursOf(grip),
      grip.measurement.id,
    );
    return { shapes: [movePoint(grip.measurement, grip.index, aim.at)], aim };
  };
  const letGo = () => {
    held.current = null;
    if (dragNow()) {
      setDrag(null);
      desk.preview([]);
    }
  };

  const hands: Hands = {
    grabs({ at, zoom, device }) {
      const near = shapesIn(boxAbout(at, REACH[device] / zoom));
      const grip = gripAt(
        near,
        selectionNow(),
        { at, zoom, device },
        isBoxing(),
      );
      held.current = grip;
      return !!grip;
    },
    onDrag(from, to) {
      const grip = held.current;
      if (!grip) {
        return;
      }
      if (!dragNow() && grip.type !== 'box') {
        send({ type: 'tap', hit: grip.selection, isAdding: false });
      }
      const now = dragged(grip, from, to);
      setDrag(now);
      desk.preview(
        now.aim && now.shapes[0].kind === 'area' && crossingOf(now.shapes[0])
          ? []
          : now.shapes,
      );
      const [only, ...others] =
        grip.type === 'parts' ? grip.selection.parts : [];
      return only && only.marker !== null && others.length === 0
        ? now.shapes[0].points[only.marker]
        : now.aim?.at;
    },
    onDrop(from, to) {
      const grip = held.current;
      const { shapes = [], box } = dragNow() ?? {};
      letGo();
      // A finger that meant to pan can catch a point, so it is told what happened.
      const toast = to.device === 'finger' ? 'Moved' : undefined;
      if (distance(from.at, to.at) * to.zoom < 1) {
        onTap(from);
      } else if (box) {
        send({
          type: 'add',
          parts: shapesIn(box)
            .filter(entry => liesWithin(entry, box))
            .map(partOf),
        });
      } else if (grip?.type === 'parts') {
        edit(
          'Move',
          () => moveParts(job, grip.selection.parts, shiftOf(from, to)),
          toast,
        );
      } else if (grip) {
        edit(
          'Move point',
          () => reshape(job, shapes[0]),
          toast && 'Moved a point',
        );
      }
    },
    onDragCancel: letGo,
  };
  return { drag, hands, letGo };
}
