import { useWindowDimensions, View } from 'react-native';
import type { Sheet } from '../../../shared/domain/entities';
import { ToastSpot, touches } from '../../../shared/ui/kit';
import type { Routes } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { useArrival } from '../hooks/useArrival';
import { OpenSheetContext, useFace } from '../hooks/useOpenSheet';
import { useSheetOnBoard } from '../hooks/useSheetOnBoard';
import {
  BottomDock,
  FLOATING_DOCK_HEIGHT,
  FloatingDock,
  SideDock,
} from './Docks';
import { ModeHost } from './ModeHost';
import { SheetBoard } from './SheetBoard';
import { Toolbar } from './Toolbar';
import { ViewControls } from './ViewControls';
import { ViewerTopBar } from './ViewerTopBar';

/** What floats over the foot of the board in each layout. */
const FOOTROOM = { wide: FLOATING_DOCK_HEIGHT, upright: 50, sideways: 0 };

const ModePanel = () => useFace(face => face.panel);

/** One sheet with the tools around it. */
export function SheetTable({
  sheet,
  params,
}: {
  sheet: Sheet;
  params: Routes['Viewer'];
}) {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const layout = isWide
    ? 'wide'
    : width > Math.max(height, 560)
      ? 'sideways'
      : 'upright';
  const open = useSheetOnBoard(sheet, FOOTROOM[layout]);
  useArrival(params, open);

  return (
    <OpenSheetContext value={open}>
      <View className="flex-1">
        <ViewerTopBar />
        <View className="flex-1 flex-row">
          {layout !== 'upright' && <Toolbar isRail />}
          <View className="flex-1">
            <SheetBoard />
            <View
              className={`absolute inset-3 items-end gap-2 ${layout === 'upright' ? 'flex-col-reverse' : 'flex-row'}`}
              style={touches.childrenOnly}
            >
              <View
                className={`items-center gap-2 ${layout === 'upright' ? 'w-full' : 'flex-1'}`}
                style={touches.childrenOnly}
              >
                <ModePanel />
                {isWide && <FloatingDock />}
              </View>
              <ViewControls isRow={layout === 'upright'} />
            </View>
            <ToastSpot at="plan" />
          </View>
          {layout === 'sideways' && <SideDock />}
        </View>
        {layout === 'upright' && <BottomDock />}
      </View>
      <ModeHost />
    </OpenSheetContext>
  );
}
