import Circle from 'lucide-react-native/icons/circle';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Square from 'lucide-react-native/icons/square';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { Tool } from '../../domain/ToolInHand';
import type { Action, Face } from '../Face';
import { useCalibrating } from './useCalibrating';
import { useCounting } from './useCounting';
import { useMatching } from './useMatching';
import { useRooms } from './useRooms';
import { useSelecting } from './useSelecting';
import { useTracing } from './useTracing';

/** A way of using a tool, offered as a chip while that tool is in hand. */
interface Mode extends Pick<Action, 'label' | 'icon' | 'key'> {
  useFace(): Face;
}

const figures = (kind: 'length' | 'area'): Mode[] => [
  {
    label: 'Rectangle',
    icon: Square,
    key: 'r',
    useFace: () => useTracing({ kind, figure: 'rectangle' }),
  },
  {
    label: 'Circle',
    icon: Circle,
    key: 'o',
    useFace: () => useTracing({ kind, figure: 'circle' }),
  },
];

/** Each tool's usual face, and its other modes. */
export const TOOL_MODES: Record<
  Tool,
  { useFace(): Face; readonly modes: readonly Mode[] }
> = {
  select: { useFace: useSelecting, modes: [] },
  calibrate: { useFace: useCalibrating, modes: [] },
  length: {
    useFace: () => useTracing({ kind: 'length', figure: 'points' }),
    modes: figures('length'),
  },
  area: {
    useFace: () => useTracing({ kind: 'area', figure: 'points' }),
    modes: [
      { label: 'Room', icon: WandSparkles, key: 'w', useFace: useRooms },
      ...figures('area'),
    ],
  },
  count: {
    useFace: useCounting,
    modes: [
      {
        label: 'Find matches',
        icon: ScanSearch,
        key: 'm',
        useFace: useMatching,
      },
    ],
  },
};
