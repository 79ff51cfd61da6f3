import SeparatorVertical from 'lucide-react-native/icons/separator-vertical';
import { useState } from 'react';
import {
  distance,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Shape } from '../../../../shared/domain/geometry/shape';
import { sizeOfShape } from '../../../../shared/domain/quantities/measure';
import { counted, listed } from '../../../../shared/domain/words';
import { INK } from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import type { FoundRoom } from '../../../reading';
import { addShapes } from '../../application/addShapes';
import { liesIn, type RoomRequest } from '../../application/RoomProposal';
import { AimMark } from '../../components/marks/AimMark';
import { Handles } from '../../components/marks/Handles';
import { RoomMarks } from '../../components/marks/RoomMarks';
import { boxAbout } from '../../domain/ShapeIndex';
import type { Face } from '../Face';
import { useAim } from '../useAim';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useTarget } from '../useTarget';
import { useToolState } from '../useToolState';
import { useRoomProposal } from './useRoomProposal';

/** In screen pixels. */
const SHORTEST_LINE = 4;

function summaryOf(rooms: readonly FoundRoom[]): string {
  const doubts = rooms.filter(({ isSure }) => !isSure).length;
  if (doubts > 0) {
    return `Not sure of ${rooms.length === 1 ? 'this room' : counted(doubts, 'room')}. Check the dashed outline.`;
  }
  const what =
    (rooms.length === 1 && rooms[0].outline.name) ||
    counted(rooms.length, 'room');
  return `${what} · Tap more rooms, or Done`;
}

/** Area by the room: a tap outlines one, and Done accepts all that are outlined. */
export function useRooms(): Face<readonly RoomRequest[]> {
  const { sheet, shapesIn } = useOpenSheet();
  const target = useTarget('area');
  const { quantity } = useReadings();
  const { proposal, lookAhead, requests, rooms, lines, isBusy, problem } =
    useRoomProposal();
  /** The ends placed so far of a line that closes a space; null while rooms are being tapped. */
  const [ends, setEnds, endsNow] = useToolState<SheetPoint[] | null>(null);
  const [addedIds, setAddedIds] = useState<readonly string[]>([]);
  const added = useJob(job =>
    addedIds.flatMap(id => job.measurement(id) ?? []),
  );
  const reading = (...outlines: readonly Shape[]) =>
    quantity(
      'area',
      outlines.reduce(
        (total, outline) => total + sizeOfShape('area', outline, sheet),
        0,
      ),
    );

  const { aim, hands: lineHands } = useAim(ends ?? [], ({ at, zoom }) => {
    const [start] = endsNow() ?? [];
    if (!start) {
      setEnds([at]);
    } else if (distance(start, at) * zoom > SHORTEST_LINE) {
      proposal.drawLine([start, at]);
      setEnds(null);
    }
  });

  const tapRoom = (at: SheetPoint) => {
    const isMeasured = shapesIn(boxAbout(at, 0)).filter(
      ({ measurement }) =>
        measurement.lineItemId === target.item?.id &&
        liesIn(at, measurement.points),
    );
    if (
      isMeasured.length > 0 &&
      isMeasured.every(({ measurement }) => !measurement.cutsOutOf)
    ) {
      proposal.refuse(`That floor is already in ${target.name}.`);
    } else {
      proposal.tap(at);
    }
  };

  const accept = (isLeaving: boolean) =>
    proposal.accept(found => {
      const outlines = found.map(({ outline, isSure }) => ({
        ...outline,
        isDoubtful: !isSure,
      }));
      // A room can be accepted before its mark was ever on screen.
      const doubted = found
        .filter(({ isSure }) => !isSure)
        .map(({ outline }) => outline.name || `the ${reading(outline)} room`);
      const warning =
        doubted.length > 0 ? `. Not sure of ${listed(doubted)}.` : '';
      const made = target.isJustMeasuring
        ? []
        : target.add(
            `Measure ${counted(found.length, 'room')}`,
            (job, to) => addShapes(job, to, outlines),
            isLeaving || warning
              ? `Added ${reading(...outlines)} to ${target.name}${warning}`
              : undefined,
          );
      setAddedIds(made?.map(({ id }) => id) ?? []);
      return !!made;
    });

  const hintNow = () => {
    if (ends) {
      return ends.length === 0
        ? 'Tap one side of the opening'
        : 'Tap the other side. The line counts as no wall.';
    }
    if (isBusy) {
      return 'Finding the walls…';
    }
    if (rooms.length > 0) {
      return summaryOf(rooms);
    }
    return added.length > 0
      ? `Added ${counted(added.length, 'room')} · Tap inside the next`
      : 'Tap inside a room';
  };

  return {
    value: reading(
      ...(rooms.length > 0 || isBusy
        ? rooms.map(({ outline }) => outline)
        : added),
    ),
    hint: hintNow(),
    problem: ends ? null : problem,
    hands: ends
      ? lineHands
      : {
          onTap: ({ at }, isRepeat) => !isRepeat && tapRoom(at),
          onAim({ at }) {
            lookAhead(at);
            return at;
          },
        },
    overlay: view => (
      <>
        <RoomMarks
          view={view}
          colour={target.colour}
          rooms={rooms}
          lines={ends?.[0] && aim ? [...lines, [ends[0], aim.at]] : lines}
          reading={reading}
        />
        {ends && <Handles view={view} points={ends} colour={INK.guide} />}
        {ends && aim && <AimMark view={view} aim={aim} />}
      </>
    ),
    chips: [
      {
        label: 'Draw a line',
        icon: SeparatorVertical,
        isOn: !!ends,
        run: () => setEnds(endsNow() ? null : []),
      },
    ],
    done() {
      setEnds(null);
      accept(false);
    },
    draft: requests.length > 0 ? requests : undefined,
    resume: (kept, move) =>
      kept.forEach(request =>
        'tap' in request
          ? proposal.tap(move(request.tap))
          : proposal.drawLine([move(request.line[0]), move(request.line[1])]),
      ),
    leave: () => accept(true),
    ...((ends || isBusy || rooms.length + lines.length > 0) && {
      cancel: () => (endsNow() ? setEnds(null) : proposal.clear()),
      takeBack: () => (endsNow() ? setEnds(null) : proposal.takeBack()),
    }),
  };
}
