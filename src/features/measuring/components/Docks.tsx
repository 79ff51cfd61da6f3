import { ScrollView, View } from 'react-native';
import { useOfferMoment } from '../hooks/useScaleOffer';
import { Chips } from './Chips';
import { Floating } from './Floating';
import { ActiveItem } from './items/ActiveItem';
import { Readout } from './Readout';
import { ScaleOfferRow } from './scale/ScaleOfferRow';
import { Toolbar } from './Toolbar';

/** The height that `FloatingDock` takes from the foot of the board. */
export const FLOATING_DOCK_HEIGHT = 136;

/** On an upright phone, everything is under the thumb. */
export function BottomDock() {
  const offer = useOfferMoment();
  return (
    <View className="border-t border-line bg-card px-3 pb-1 pt-2">
      {offer === 'blocked' && (
        <ScaleOfferRow lines={4} className="min-h-[92px]" />
      )}
      {offer === 'calibrating' && <ScaleOfferRow lines={1} />}
      {(!offer || offer === 'idle') && <ActiveItem />}
      {(!offer || offer === 'calibrating') && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-3 mt-1 grow-0"
        >
          <View className="h-11 flex-row gap-1.5 px-3">
            <Chips />
          </View>
        </ScrollView>
      )}
      {offer === 'idle' ? (
        <ScaleOfferRow lines={5} className="min-h-28" />
      ) : (
        <Readout />
      )}
      <Toolbar />
    </View>
  );
}

/** A phone on its side has no height to spare. */
export function SideDock() {
  const offer = useOfferMoment();
  return (
    <View className="w-60 border-l border-line bg-card p-2">
      <ActiveItem isCompact />
      <ScrollView className="my-1 flex-1">
        {offer && <ScaleOfferRow className="py-1" />}
        <View className="flex-row flex-wrap gap-x-1.5">
          <Chips />
        </View>
      </ScrollView>
      <Readout />
    </View>
  );
}

export function FloatingDock() {
  const offer = useOfferMoment();
  return (
    <Floating className="w-full max-w-[780px] px-3 pt-2">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <ActiveItem isCompact />
        <Chips hasIcons />
        {offer && offer !== 'idle' && (
          <ScaleOfferRow lines={1} className="ml-2 min-w-72 flex-1" />
        )}
      </View>
      <View className="pl-1">
        {offer === 'idle' ? (
          <ScaleOfferRow lines={2} className="min-h-16" />
        ) : (
          <Readout />
        )}
      </View>
    </Floating>
  );
}
