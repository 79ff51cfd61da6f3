import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { IconButton } from '../kit';
import type { Camera } from './Camera';

export const ZOOM_STEP = 2;

export function ZoomButtons({ camera }: { camera: Camera }) {
  return (
    <>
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
    </>
  );
}
