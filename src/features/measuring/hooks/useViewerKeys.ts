import { ZOOM_STEP } from '../../../shared/ui/board';
import { useKeys } from '../../../shared/ui/hooks/useKeys';
import type { Tool } from '../domain/ToolInHand';
import { ARROWS } from './arrowKeys';
import { useChips } from './useChips';
import { useChoices } from './useChoices';
import { useOpenSheet } from './useOpenSheet';
import { useSheetCommands } from './useSheetCommands';
import { useSnapSwitch } from './useSwitches';

const PAN_STEP = 80;

const TOOL_KEYS: Partial<Record<string, Tool>> = {
  v: 'select',
  k: 'calibrate',
  l: 'length',
  a: 'area',
  c: 'count',
};

/** The keys that `ShortcutsDialog` lists. */
export function useViewerKeys(showShortcuts: () => void): void {
  const { camera, faces } = useOpenSheet();
  const takeTool = useChoices(choices => choices.takeTool);
  const chipsOf = useChips();
  const sheets = useSheetCommands();
  const [, flipSnap] = useSnapSwitch();

  const actionFor = (key: string) => {
    const face = faces.getState();
    const [tool, arrow] = [TOOL_KEYS[key], ARROWS[key]];
    if (tool) {
      return () => takeTool(tool);
    }
    if (arrow) {
      return () =>
        camera.slideBy({ x: -arrow.x * PAN_STEP, y: -arrow.y * PAN_STEP });
    }
    const actions: Partial<Record<string, () => void>> = {
      Enter: face.done,
      Escape: face.cancel ?? (() => takeTool('select')),
      Backspace: face.takeBack,
      // It is held to pan, and must not press the button that was clicked last.
      Space: camera.settle,
      s: flipSnap,
      f: camera.fit,
      t: sheets.turn,
      '+': () => camera.zoomBy(ZOOM_STEP),
      '=': () => camera.zoomBy(ZOOM_STEP),
      '-': () => camera.zoomBy(1 / ZOOM_STEP),
      ']': () => sheets.step(1),
      '[': () => sheets.step(-1),
      PageDown: () => sheets.step(1),
      PageUp: () => sheets.step(-1),
      '?': showShortcuts,
    };
    return actions[key] ?? chipsOf(face).find(chip => chip.key === key)?.run;
  };

  useKeys(press => {
    const { onKey, takeBack } = faces.getState();
    if (onKey?.(press)) {
      return true;
    }
    const isUndo = press.key === 'z' && !press.shift;
    const action = press.command
      ? isUndo
        ? takeBack
        : undefined
      : actionFor(press.key);
    action?.();
    return !!action;
  });
}
