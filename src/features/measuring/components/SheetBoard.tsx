import { useState } from 'react';
import { Board, BoardLayer, type BoardView } from '../../../shared/ui/board';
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
    <BoardLayer view={view}>
      <OfferedDimension view={view} />
      {overlay?.(view)}
    </BoardLayer>
  );
}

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
        hands={() => faces.getState().hands}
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
