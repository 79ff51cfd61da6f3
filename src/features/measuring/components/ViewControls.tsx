import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { IconButton } from '../../../shared/ui/kit';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useSnapSwitch } from '../hooks/useSwitches';
import { ZOOM_STEP } from '../hooks/useViewerKeys';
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
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        onPress={() => camera.zoomBy(ZOOM_STEP)}
      />
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton label="Fit to screen" icon={Scan} onPress={camera.fit} />
    </Floating>
  );
}
