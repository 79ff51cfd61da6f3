import { ScrollView, View } from 'react-native';
import { Chips } from './Chips';
import { Floating } from './Floating';
import { ActiveItem } from './items/ActiveItem';
import { Readout } from './Readout';
import { Toolbar } from './Toolbar';

/** The height that `FloatingDock` takes from the foot of the board. */
export const FLOATING_DOCK_HEIGHT = 136;

/** On an upright phone, everything is under the thumb. */
export function BottomDock() {
  return (
    <View className="border-t border-line bg-card px-3 pb-1 pt-2">
      <ActiveItem />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-3 mt-1 grow-0"
      >
        <View className="h-11 flex-row gap-1.5 px-3">
          <Chips />
        </View>
      </ScrollView>
      <Readout />
      <Toolbar />
    </View>
  );
}

/** A phone on its side has no height to spare. */
export function SideDock() {
  return (
    <View className="w-60 border-l border-line bg-card p-2">
      <ActiveItem />
      <ScrollView className="my-1 flex-1">
        <View className="flex-row flex-wrap gap-x-1.5">
          <Chips />
        </View>
      </ScrollView>
      <Readout />
    </View>
  );
}

export function FloatingDock() {
  return (
    <Floating className="w-full max-w-[760px] px-3 pt-2">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <ActiveItem isCompact />
        <Chips hasIcons />
      </View>
      <View className="pl-1">
        <Readout />
      </View>
    </Floating>
  );
}
