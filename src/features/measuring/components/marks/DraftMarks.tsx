import { Path } from 'react-native-svg';
import {
  boxAround,
  distance as between,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import {
  edgeLength,
  edgesOf,
  type Shape,
} from '../../../../shared/domain/geometry/shape';
import { shapePath } from '../../../../shared/domain/markup/paths';
import { toScreen, type BoardView } from '../../../../shared/ui/board';
import type { Aim } from '../../domain/snap';
import type { Tracing } from '../../domain/tracing';
import { AimMark, CrossingMark } from './AimMark';
import { Handles, onScreen } from './Handles';
import { Pill, pillSize } from './Pill';

interface Props {
  view: BoardView;
  colour: string;
  /** With the point that is being aimed, while `live` says what figure that draws. */
  shape: Shape;
  live: Tracing['figure'] | undefined;
  isFilled?: boolean;
  placed: readonly SheetPoint[];
  aim: Aim | null;
  distance(pixels: number): string;
}

function liveSize({ shape, live, placed, distance }: Props): string {
  if (live === 'rectangle') {
    const { width, height } = boxAround(shape.points);
    return `${distance(width)} × ${distance(height)}`;
  }
  if (live === 'circle') {
    return `Radius ${distance(between(placed[0], shape.points[0]))}`;
  }
  const isArc = shape.arcs.includes(shape.points.length - 2);
  const edges = edgesOf({ ...shape, closed: false }).slice(isArc ? -2 : -1);
  return distance(edges.reduce((sum, edge) => sum + edgeLength(edge), 0));
}

/** Beside the pointer and inside the board, clear of the finger and of the loupe above it. */
function LiveSize({
  view,
  at,
  text,
}: {
  view: BoardView;
  at: SheetPoint;
  text: string;
}) {
  const { x, y } = toScreen(view, at);
  const aside = pillSize(text).width / 2 + 14;
  const isCramped = view.width < 4 * aside;
  return isCramped ? null : (
    <Pill
      text={text}
      x={x + 2 * aside > view.width ? x - aside : x + aside}
      y={Math.max(14, y - 32)}
    />
  );
}

/** The shape being drawn. */
export function DraftMarks(props: Props) {
  const { view, colour, shape, live, isFilled, placed, aim } = props;
  const drawn = onScreen(view, shape);
  const isOpenEnded = placed.length > 0 && (live ?? 'points') === 'points';
  return (
    <>
      {shape.closed && (
        <Path
          d={shapePath(drawn)}
          fill={isFilled ? colour : 'none'}
          fillOpacity={0.14}
          stroke={colour}
          strokeWidth={1.5}
          strokeDasharray={[5, 4]}
        />
      )}
      <Path
        d={shapePath({ ...drawn, closed: shape.closed && !isOpenEnded })}
        fill="none"
        stroke={colour}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Handles view={view} points={placed} colour={colour} />
      {shape.closed && (
        <CrossingMark view={view} outline={{ ...shape, points: placed }} />
      )}
      {aim && <AimMark view={view} aim={aim} />}
      {aim && live && (
        <LiveSize view={view} at={aim.at} text={liveSize(props)} />
      )}
    </>
  );
}
