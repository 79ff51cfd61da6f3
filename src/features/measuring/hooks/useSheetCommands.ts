import type { Sheet } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useRoutes } from '../../../shared/ui/routes';
import { useOpenSheet } from './useOpenSheet';

const NEXT_TURN: Record<Sheet['turn'], Sheet['turn']> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

export function useSheetCommands() {
  const { sheet } = useOpenSheet();
  const desk = useDesk();
  const routes = useRoutes();
  const open = (sheetId: string) => routes.setParams({ sheetId });
  return {
    open,
    step(by: 1 | -1) {
      const { sheets } = desk.job;
      open(
        (sheets[sheets.findIndex(({ id }) => id === sheet.id) + by] ?? sheet)
          .id,
      );
    },
    turn: () =>
      desk.note([updated('sheets', sheet, { turn: NEXT_TURN[sheet.turn] })]),
  };
}
