import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Dialog,
  Icon,
  Tappable,
  Text,
} from '../../../../shared/ui/kit';
import { evidenceFor } from '../../domain/scaleReasons';
import { useScaleOffer } from '../../hooks/useScaleOffer';

/** Stands in the dock, in the place of rows that are no use yet, so that it neither covers the plan nor moves it. */
export function ScaleOfferRow({
  lines,
  className = '',
}: {
  /** How many lines of its reason there is room for. */
  lines?: number;
  className?: string;
}) {
  const offered = useScaleOffer();
  const [isChoosing, setChoosing] = useState(false);
  if (!offered) {
    return null;
  }
  const { offer, offers, reason, isPlain, pick, accept } = offered;
  const words = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon
          glyph={isPlain ? CircleCheck : TriangleAlert}
          tone={isPlain ? 'primary' : 'caution'}
          size={18}
        />
        <Text variant="row" numberOfLines={1} className="shrink">
          {offer.name}
        </Text>
        {offers.length > 1 && <Icon glyph={ChevronDown} size={18} />}
      </View>
      <Text variant="caption" tone="soft" numberOfLines={lines}>
        {reason}
      </Text>
    </>
  );
  return (
    <View
      testID="scale-offer"
      aria-live="polite"
      className={`flex-row flex-wrap content-center items-center gap-2 ${className}`}
    >
      {offers.length > 1 ? (
        <Tappable
          aria-label={`Choose a scale: ${offer.name}`}
          className="min-h-11 min-w-36 flex-1 justify-center"
          onPress={() => setChoosing(true)}
        >
          {words}
        </Tappable>
      ) : (
        <View className="min-w-36 flex-1">{words}</View>
      )}
      <Button label="Use this scale" look="primary" onPress={accept} />
      {isChoosing && (
        <Dialog title="Scales on this sheet" onClose={() => setChoosing(false)}>
          <Text tone="soft">
            Choose the scale of the view that you will measure. For another
            view, duplicate the sheet.
          </Text>
          <View className="gap-2">
            {offers.map(one => (
              <Tappable
                key={one.name}
                className={`rounded-xl border px-4 py-2 ${one === offer ? 'border-primary' : 'border-line'}`}
                onPress={() => {
                  setChoosing(false);
                  pick(one);
                }}
              >
                <Text variant="row">{one.name}</Text>
                <Text tone="soft">{evidenceFor(one)}</Text>
              </Tappable>
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}
