import { useMemo, useRef } from 'react';
import { PLAN_SHELF } from '../../../../shared/application/PlanShelf';
import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import {
  useServices,
  useWatched,
} from '../../../../shared/ui/hooks/useServices';
import { BACKGROUND_WORK, RoomFinder } from '../../../reading';
import { requestsFor, RoomProposal } from '../../application/RoomProposal';
import { useOpenSheet } from '../useOpenSheet';

/** The rooms proposed on the open sheet. A new drawing or scale starts afresh. */
export function useRoomProposal() {
  const services = useServices();
  const { sheet } = useOpenSheet();
  const read = useRef(sheet);
  if (
    (
      [
        'sourceFile',
        'pageIndex',
        'password',
        'scaleUnitsPerPx',
        'scaleUnit',
      ] as const
    ).some(key => read.current[key] !== sheet[key])
  ) {
    read.current = sheet;
  }
  const drawing = read.current;
  const { proposal, lookAhead } = useMemo(() => {
    const finder = new RoomFinder(drawing);
    const [shelf, work] = [
      services.get(PLAN_SHELF),
      services.get(BACKGROUND_WORK),
    ];
    return {
      proposal: new RoomProposal((...asked) =>
        shelf.use(drawing, document =>
          finder.find({ document, work }, ...asked),
        ),
      ),
      lookAhead: (at: SheetPoint) =>
        // The board says so when a plan cannot be opened.
        shelf
          .use(drawing, document => finder.lookAhead({ document, work }, at))
          .catch(() => {}),
    };
  }, [drawing, services]);
  const { current, waiting, ...state } = useWatched(proposal, now => ({
    current: now.current,
    waiting: now.waiting,
    isBusy: now.isBusy,
    problem: now.problem,
  }));
  const requests = useMemo(
    () => requestsFor(current, waiting),
    [current, waiting],
  );
  return { proposal, lookAhead, requests, ...current, ...state };
}
