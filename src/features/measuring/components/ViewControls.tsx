import Magnet from 'lucide-react-native/icons/magnet';
import { ZoomButtons } from '../../../shared/ui/board';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useSnapSwitch } from '../hooks/useSwitches';
import { Floating } from './Floating';
import { IconSwitch } from './IconSwitch';

export function ViewControls({ isRow }: { isRow: boolean }) {
  const { camera } = useOpenSheet();
  const [isSnapping, flipSnap] = useSnapSwitch();
  return (
    <Floating className={isRow ? 'flex-row' : 'flex-col'}>
      <IconSwitch
        label="Snap"
        icon={Magnet}
        tone={isSnapping ? 'primary' : 'soft'}
        className={isSnapping ? 'bg-selected' : 'bg-card'}
        isOn={isSnapping}
        onFlip={flipSnap}
      />
      <ZoomButtons camera={camera} />
    </Floating>
  );
}
