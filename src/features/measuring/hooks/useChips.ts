import Undo from 'lucide-react-native/icons/undo-dot';
import type { Action, Face } from './Face';
import { TOOL_MODES } from './modes';
import { useChoices } from './useChoices';
import { useOpenSheet } from './useOpenSheet';

/** Only a missing scale stops Length and Area. */
export function useIsBlocked(): boolean {
  const needsScale = useChoices(
    ({ tool }) => tool === 'length' || tool === 'area',
  );
  return useOpenSheet().sheet.scaleUnitsPerPx === null && needsScale;
}

/** Gives the chips for a face: the tool's modes, then its own. Other modes keep out of the way of work in hand. */
export function useChips(): (face: Face) => Action[] {
  const { tool, mode, choose } = useChoices(choices => ({
    tool: choices.tool,
    mode: choices.mode,
    choose: choices.set,
  }));
  const modes = useIsBlocked() ? [] : TOOL_MODES[tool].modes;
  return ({ cancel, takeBack, chips = [] }) =>
    [
      ...modes.map(
        ({ label, icon, key }) =>
          (!cancel || label === mode) && {
            label,
            icon,
            key,
            isOn: label === mode,
            run: () => choose({ mode: label === mode ? null : label }),
          },
      ),
      ...chips,
      takeBack && { label: 'Take back', icon: Undo, run: takeBack },
    ].flatMap<Action>(chip => chip || []);
}
