import { Path } from 'react-native-svg';
import {
  boxAround,
  type Segment,
} from '../../../../shared/domain/geometry/points';
import type { Shape } from '../../../../shared/domain/geometry/shape';
import { areaAnchor } from '../../../../shared/domain/markup/labels';
import { shapePath } from '../../../../shared/domain/markup/paths';
import { INK, toScreen, type BoardView } from '../../../../shared/ui/board';
import type { FoundRoom } from '../../../reading';
import { onScreen } from './Handles';
import { Pill, pillSize } from './Pill';

export const NOT_SURE = 'Not sure';
export const DOUBT_DASH = [7, 4];

interface Props {
  view: BoardView;
  colour: string;
  rooms: readonly FoundRoom[];
  lines: readonly Segment[];
  reading(outline: Shape): string;
}

/** Proposed rooms, each with its area, and the lines drawn to close them. */
export function RoomMarks({ view, colour, rooms, lines, reading }: Props) {
  const pathOf = (segments: readonly Segment[]) =>
    segments
      .map(points =>
        shapePath(onScreen(view, { points, arcs: [], closed: false })),
      )
      .join('');
  const doorways = rooms.flatMap(({ outline }) => outline.doorways);
  return (
    <>
      {rooms.map(({ outline, isSure }, index) => (
        <Path
          key={index}
          testID="proposed-room"
          d={shapePath(onScreen(view, outline))}
          fill={isSure ? colour : INK.doubt}
          fillOpacity={0.2}
          stroke={isSure ? colour : INK.doubt}
          strokeWidth={2.5}
          strokeDasharray={isSure ? undefined : DOUBT_DASH}
          strokeLinejoin="round"
        />
      ))}
      {doorways.length > 0 && (
        <Path
          d={pathOf(doorways)}
          stroke={INK.paper}
          strokeWidth={3}
          strokeDasharray={[3, 3]}
        />
      )}
      {lines.length > 0 && (
        <>
          {/* Paper hides the outline beneath, which would make the line look like a wall. */}
          <Path d={pathOf(lines)} stroke={INK.paper} strokeWidth={4} />
          <Path
            d={pathOf(lines)}
            stroke={INK.guide}
            strokeWidth={3}
            strokeDasharray={[1, 6]}
            strokeLinecap="round"
          />
        </>
      )}
      {rooms.map(({ outline, isSure }, index) => {
        const whole = isSure
          ? reading(outline)
          : `${NOT_SURE} · ${reading(outline)}`;
        const fits =
          pillSize(whole).width <
          boxAround(onScreen(view, outline).points).width;
        return (
          (fits || !isSure) && (
            <Pill
              key={index}
              {...toScreen(view, areaAnchor(outline))}
              text={fits ? whole : NOT_SURE}
              fill={isSure ? INK.text : INK.doubt}
            />
          )
        );
      })}
    </>
  );
}
