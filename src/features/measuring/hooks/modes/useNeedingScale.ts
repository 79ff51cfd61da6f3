import Ruler from 'lucide-react-native/icons/ruler';
import { NEEDS_SCALE } from '../../application/editParts';
import type { Face } from '../Face';
import { useChoices } from '../useChoices';

/** Stands in for Length and Area on a sheet with no scale. */
export function useNeedingScale(): Face {
  const takeTool = useChoices(choices => choices.takeTool);
  return {
    value: NEEDS_SCALE,
    hint: 'Only counts work without a scale.',
    action: {
      label: 'Set scale',
      icon: Ruler,
      run: () => takeTool('calibrate'),
    },
  };
}
