import { Path } from 'react-native-svg';
import type { Measurement } from '../../../../shared/domain/entities';
import type { Box } from '../../../../shared/domain/geometry/points';
import { edgesOf } from '../../../../shared/domain/geometry/shape';
import {
  cornersOf,
  edgePath,
  markerPath,
  shapePath,
} from '../../../../shared/domain/markup/paths';
import { boxInView, INK, type BoardView } from '../../../../shared/ui/board';
import { middleHandles } from '../../domain/grips';
import { looseEndsFor, type Vertex } from '../../domain/pointEdits';
import type { Selection } from '../../domain/selecting';
import type { Aim } from '../../domain/snap';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { AimMark, CrossingMark } from './AimMark';
import { Handles, onScreen } from './Handles';

interface Props {
  view: BoardView;
  selection: Selection;
  /** The selected shapes, as they stand in mid-drag too. */
  shapes: readonly Measurement[];
  /** The end that is waiting for another to connect to. */
  connecting: Vertex | null;
  aim?: Aim;
  box?: Box;
}

function OneShape({
  view,
  shape,
  selection: { point, edge },
}: Pick<Props, 'view' | 'selection'> & { shape: Measurement }) {
  const side =
    edge === null ? undefined : edgesOf(onScreen(view, shape)).at(edge);
  const marks = { view, colour: INK.guide };
  return (
    <>
      {side && (
        <Path
          d={edgePath(side)}
          fill="none"
          stroke={INK.guide}
          strokeWidth={6}
        />
      )}
      <Handles
        {...marks}
        points={middleHandles(shape, view.zoom).map(({ at }) => at)}
        radius={4}
        isSolid
      />
      <Handles {...marks} points={shape.points} />
      <Handles
        {...marks}
        points={shape.points.filter((_, index) => index === point)}
        radius={8}
        isSolid
      />
      {shape.kind === 'area' && <CrossingMark view={view} outline={shape} />}
    </>
  );
}

export function SelectionMarks({
  view,
  selection,
  shapes,
  connecting,
  aim,
  box,
}: Props) {
  const { shapesIn } = useOpenSheet();
  const only =
    selection.parts.length === 1
      ? shapes.find(({ id }) => id === selection.parts[0].id)
      : undefined;
  const outlines = shapes.map(shape => {
    const drawn = onScreen(view, shape);
    return shape.kind === 'count'
      ? drawn.points.map(at => markerPath('circle', at, 11)).join('')
      : shapePath(drawn);
  });
  const ends = connecting
    ? looseEndsFor(connecting, shapesIn(boxInView(view)))
    : [];
  return (
    <>
      <Path
        d={outlines.join('')}
        fill="none"
        stroke={INK.guide}
        strokeOpacity={0.25}
        strokeWidth={11}
        strokeLinejoin="round"
      />
      <Path
        d={outlines.join('')}
        fill="none"
        stroke={INK.paper}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d={outlines.join('')}
        fill="none"
        stroke={INK.guide}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {only && only.kind !== 'count' && (
        <OneShape view={view} shape={only} selection={selection} />
      )}
      <Handles
        view={view}
        points={ends.map(({ measurement, index }) => measurement.points[index])}
        colour={INK.text}
        radius={7}
      />
      {box && (
        <Path
          d={shapePath(
            onScreen(view, { points: cornersOf(box), closed: true, arcs: [] }),
          )}
          fill={INK.guide}
          fillOpacity={0.08}
          stroke={INK.guide}
          strokeDasharray={[5, 4]}
        />
      )}
      {aim && <AimMark view={view} aim={aim} />}
    </>
  );
}
