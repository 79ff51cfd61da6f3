import Scissors from 'lucide-react-native/icons/scissors';
import Spline from 'lucide-react-native/icons/spline';
import { useState } from 'react';
import {
  shapeLength,
  type Shape,
} from '../../../../shared/domain/geometry/shape';
import {
  FEWEST_POINTS,
  metresPerPx,
  sizeOf,
  sizeOfShape,
} from '../../../../shared/domain/quantities/measure';
import { counted } from '../../../../shared/domain/words';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { showToast } from '../../../../shared/ui/kit';
import { addCutOut, addShapes } from '../../application/addShapes';
import { DraftMarks } from '../../components/marks/DraftMarks';
import { crossingOf } from '../../domain/crossing';
import {
  closesAt,
  isInArc,
  NO_DRAFT,
  shapeOf,
  trace,
  type Draft,
  type Tracing,
  type TracingEvent,
} from '../../domain/tracing';
import type { Face } from '../Face';
import { useAim } from '../useAim';
import { useChoices } from '../useChoices';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useTarget } from '../useTarget';
import { useToolState } from '../useToolState';

function nextStep({ kind, figure }: Tracing, draft: Draft): string {
  const placed = draft.points.length;
  if (figure === 'rectangle') {
    return placed === 0 ? 'Tap one corner' : 'Tap the opposite corner';
  }
  if (figure === 'circle') {
    return placed === 0 ? 'Tap the centre' : 'Tap a point on the rim';
  }
  if (placed > 0 && isInArc(draft)) {
    return draft.isBending
      ? 'Tap a point on the curve'
      : 'Tap where the curve ends';
  }
  if (placed < FEWEST_POINTS[kind]) {
    return kind === 'area'
      ? 'Tap each corner in turn'
      : 'Tap each point along the run';
  }
  return counted(placed, 'point');
}

/** Length and Area: point by point, or as a rectangle or circle. */
export function useTracing(tracing: Tracing): Face<Draft> {
  const { kind, figure } = tracing;
  const { sheet } = useOpenSheet();
  const target = useTarget(kind);
  const { quantity, distance } = useReadings();
  const choose = useChoices(choices => choices.set);
  const canCutOut = kind === 'area' && !!target.item;
  const isCuttingOut = useChoices(choices => choices.isCuttingOut) && canCutOut;
  const [draft, setDraft, draftNow] = useToolState(NO_DRAFT);
  /** With no id it was only measured, and is not saved. */
  const [last, setLast] = useState<{ shape: Shape; id?: string } | null>(null);
  const reading = (shape: Shape) =>
    quantity(kind, sizeOfShape(kind, shape, sheet));

  const save = (shape: Shape, isLeaving: boolean): boolean => {
    const told = isCuttingOut
      ? `Cut ${reading(shape)} out of ${target.name}`
      : `Added ${reading(shape)} to ${target.name}`;
    const made = target.isJustMeasuring
      ? []
      : target.add(
          isCuttingOut ? 'Cut out' : `Measure ${kind}`,
          (job, to) =>
            isCuttingOut
              ? addCutOut(job, to, shape)
              : addShapes(job, to, [shape]),
          isLeaving ? told : undefined,
        );
    if (made) {
      setLast({ shape, id: made.at(0)?.id });
    }
    return !!made;
  };
  const send = (event: TracingEvent, isLeaving = false) => {
    const { draft: next, finished } = trace(tracing, draftNow(), event);
    if (!finished || save(finished, isLeaving)) {
      setDraft(next);
    }
  };

  const { points } = draft;
  const isDrawing = points.length > 0;
  const isStraight = figure === 'points' && !isInArc(draft);
  // The first point is a neighbour too, which is what squares the last corner of a room.
  const neighbours = isStraight
    ? [...points.slice(-1), ...(points.length > 2 ? [points[0]] : [])]
    : [];
  const { aim, hands } = useAim(neighbours, ({ at, zoom }, isRepeat) =>
    send({ type: 'tap', at, zoom, isRepeat }),
  );

  const saved = useJob(job => {
    const measurement = last?.id ? job.measurement(last.id) : undefined;
    const outline = job.measurement(measurement?.cutsOutOf ?? '');
    const holes =
      outline &&
      job
        .measurementsOf(outline.lineItemId)
        .filter(({ cutsOutOf }) => cutsOutOf === outline.id);
    return {
      isThere: !!measurement,
      left: outline && sizeOf(outline, sheet, holes),
    };
  });
  const shown =
    !isDrawing && last && (saved.isThere || !last.id)
      ? last.shape
      : shapeOf(tracing, draft);
  const isCrossed = isDrawing && !!crossingOf(shown);
  const left = isDrawing ? undefined : saved.left;
  const detail =
    left !== undefined
      ? `After a cut-out of ${reading(shown)}`
      : kind === 'area' &&
        shown.points.length > 2 &&
        `Perimeter ${quantity('length', shapeLength(shown) * metresPerPx(sheet))}`;

  return {
    value: isCrossed
      ? 'Lines cross'
      : left === undefined
        ? reading(shown)
        : quantity(kind, left),
    hint: [detail, nextStep(tracing, draft)].filter(Boolean).join(' · '),
    problem: draft.problem,
    hands,
    overlay: view => {
      const isClosing = !!aim && closesAt(tracing, draft, aim.at, view.zoom);
      const next = isDrawing && !isClosing ? aim?.at : undefined;
      return (
        <DraftMarks
          view={view}
          colour={target.colour}
          shape={
            !isDrawing && last && !last.id
              ? last.shape
              : shapeOf(tracing, draft, next)
          }
          isFilled={kind === 'area' && !isCuttingOut}
          placed={points}
          aim={
            isClosing ? { at: points[0], isSnapped: true, lockedTo: [] } : aim
          }
          live={next && figure}
          distance={distance}
        />
      );
    },
    chips: [
      figure === 'points' && {
        label: 'Arc',
        icon: Spline,
        key: 'b',
        isOn: isInArc(draft),
        run: () => send({ type: 'bend' }),
      },
      canCutOut && {
        label: 'Cut-out',
        icon: Scissors,
        key: 'x',
        isOn: isCuttingOut,
        run: () => choose({ isCuttingOut: !isCuttingOut }),
      },
    ],
    done: () => send({ type: 'done' }),
    resume: (kept, move) =>
      setDraft({ ...kept, points: kept.points.map(move) }),
    ...(isDrawing && {
      draft,
      cancel() {
        setLast(null);
        send({ type: 'cancel' });
      },
      takeBack: () => send({ type: 'takeBack' }),
    }),
    isStuck: isCrossed,
    leave() {
      send({ type: 'done' }, true);
      if (isCrossed) {
        showToast(
          'Not added, as the outline crosses itself. Choose Area to finish it.',
        );
      }
    },
  };
}
