import { View } from 'react-native';
import { Dialog, Text } from '../../../shared/ui/kit';

const SHORTCUTS: Record<
  string,
  readonly (readonly [action: string, ...keys: string[]])[]
> = {
  Tools: [
    ['Select', 'V'],
    ['Calibrate', 'K'],
    ['Length', 'L'],
    ['Area', 'A'],
    ['Count', 'C'],
  ],
  Drawing: [
    ['Finish', 'Enter', 'Double-click'],
    ['Discard', 'Escape'],
    ['Take back the last point', 'Backspace'],
    ['Room, rectangle, circle', 'W', 'R', 'O'],
    ['Arc, cut-out', 'B', 'X'],
    ['Find matches', 'M'],
    ['Snap on or off', 'S'],
  ],
  Editing: [
    ['Undo, redo', 'Ctrl Z', 'Ctrl Shift Z'],
    ['Copy, cut, paste', 'Ctrl C', 'Ctrl X', 'Ctrl V'],
    ['Duplicate', 'Ctrl D'],
    ['Select several, or all', 'Shift', 'Ctrl A'],
    ['Nudge, further with Shift', 'Arrows'],
    ['Connect an end', 'J'],
    ['Delete', 'Delete'],
  ],
  Looking: [
    ['Pan', 'Drag', 'Space', 'Middle button'],
    ['Zoom', 'Wheel', '+', '−'],
    ['Fit to screen', 'F'],
    ['Turn the sheet', 'T'],
    ['Previous sheet', '[', 'Page Up'],
    ['Next sheet', ']', 'Page Down'],
    ['This list', '?'],
  ],
};

export function ShortcutsDialog({ onClose }: { onClose(): void }) {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      {Object.entries(SHORTCUTS).map(([group, rows]) => (
        <View key={group} tabIndex={0} className="gap-1.5">
          <Text variant="label" role="heading">
            {group}
          </Text>
          {rows.map(([action, ...keys]) => (
            <View key={action} className="flex-row items-center gap-1">
              <Text className="flex-1">{action}</Text>
              {keys.map(key => (
                <View
                  key={key}
                  className="min-w-6 items-center rounded-md bg-quiet px-1.5 py-1"
                >
                  <Text variant="caption" weight="semibold" tone="on-quiet">
                    {key}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
      <Text tone="soft">On a Mac, Cmd does the work of Ctrl.</Text>
    </Dialog>
  );
}
