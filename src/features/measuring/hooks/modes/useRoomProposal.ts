import { useMemo, useRef } from 'react';
import { PLAN_SHELF } from '../../../../shared/application/PlanShelf';
import {
  useServices,
  useWatched,
} from '../../../../shared/ui/hooks/useServices';
import { BACKGROUND_WORK, RoomFinder } from '../../../reading';
import { RoomProposal } from '../../application/RoomProposal';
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
  const proposal = useMemo(() => {
    const finder = new RoomFinder(drawing);
    const work = services.get(BACKGROUND_WORK);
    return new RoomProposal((...asked) =>
      services
        .get(PLAN_SHELF)
        .use(drawing, document => finder.find({ document, work }, ...asked)),
    );
  }, [drawing, services]);
  return {
    proposal,
    ...useWatched(proposal, ({ current, isBusy, problem }) => ({
      ...current,
      isBusy,
      problem,
    })),
  };
}
