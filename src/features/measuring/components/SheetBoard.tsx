import { useState } from 'react';
import type { Drawing } from '../../../shared/domain/entities';
import {
  Board,
  BoardLayer,
  type BoardView,
  type Hands,
} from '../../../shared/ui/board';
import { useChoices } from '../hooks/useChoices';
import { useFace, useOpenSheet } from '../hooks/useOpenSheet';
import { useLabelSwitch } from '../hooks/useSwitches';
import { FinishedShapes } from './marks/FinishedShapes';
import { PlanStatus } from './PlanStatus';
import { OfferedDimension } from './scale/OfferedDimension';

/** The only layer that follows the pointer. */
function ToolLayer({ view }: { view: BoardView }) {
  const overlay = useFace(face => face.overlay);
  return (
    <BoardLayer view={view} isLive>
      <OfferedDimension view={view} />
      {overlay?.(view)}
    </BoardLayer>
  );
}

/** How far off the page, in screen pixels, a tap still counts as on its edge. */
const OFF_PAGE = 12;

/** A stray tap on the table beside the page must not count as an outlet. */
const onPageOnly = (
  hands: Hands | undefined,
  { widthPx, heightPx }: Drawing,
): Hands => ({
  ...hands,
  onTap(pointer, isRepeat) {
    const [x, y] = pointer.at;
    if (
      Math.max(-x, -y, x - widthPx, y - heightPx) * pointer.zoom <=
      OFF_PAGE
    ) {
      hands?.onTap?.(pointer, isRepeat);
    }
  },
});

export function SheetBoard() {
  const { sheet, camera, faces } = useOpenSheet();
  const isAiming = useChoices(({ tool }) => tool !== 'select');
  const [hasLabels] = useLabelSwitch();
  const [tries, setTries] = useState(0);
  return (
    <>
      {/* A new board asks for its pictures afresh. */}
      <Board
        key={`${tries} ${sheet.password}`}
        camera={camera}
        drawing={sheet}
        hands={() =>
          isAiming
            ? onPageOnly(faces.getState().hands, sheet)
            : faces.getState().hands
        }
        isAiming={isAiming}
      >
        {(view, isLoupe) => (
          <>
            <FinishedShapes view={view} hasLabels={hasLabels && !isLoupe} />
            <ToolLayer view={view} />
          </>
        )}
      </Board>
      <PlanStatus onRetry={() => setTries(tries + 1)} />
    </>
  );
}
