import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { View } from 'react-native';
import type { Sheet } from '../../../shared/domain/entities';
import {
  Button,
  IconButton,
  NUMBER_KEYBOARD,
  ValueField,
} from '../../../shared/ui/kit';
import type { Proposal } from '../application/Revisions';
import { parsePlaceAmong } from '../domain/parsePlace';
import { useReplacement } from '../hooks/useReplacement';
import { ChangesView } from './ChangesView';
import { LiningUpView } from './LiningUpView';

export function ReplacementView({
  sheet,
  proposal,
}: {
  sheet: Sheet;
  proposal: Proposal;
}) {
  const { pair, measurements, liningUp, page, turnTo, accept } = useReplacement(
    sheet,
    proposal,
  );
  const count = proposal.pages.length;
  if (liningUp.step) {
    return (
      <LiningUpView
        step={liningUp.step}
        measurements={measurements}
        turn={sheet.turn}
      />
    );
  }
  const isApart = !!pair && !pair.isLinedUp && !proposal.isLost;
  const actions = (
    <>
      <Button
        label="Line up"
        icon={Crosshair}
        look={isApart ? 'primary' : 'outline'}
        className="grow"
        onPress={liningUp.begin}
      />
      <Button
        label="Replace drawing"
        look={isApart ? 'outline' : 'primary'}
        busy={!pair}
        className="grow"
        onPress={accept}
      />
    </>
  );
  return (
    <ChangesView
      drawing={proposal.pages[page]}
      pair={pair}
      isApart={isApart}
      turn={sheet.turn}
      measurements={measurements}
      movedBy={pair?.toNew}
      actions={actions}
    >
      {count > 1 && (
        <View className="flex-row gap-2">
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <ValueField
            label="Page of the new file"
            hideLabel
            prefix="Page"
            suffix={`of ${count}`}
            className="flex-1"
            text={String(page + 1)}
            parse={parsePlaceAmong(count)}
            onCommit={place => turnTo(place - 1)}
            {...NUMBER_KEYBOARD}
          />
          <IconButton
            label="Next page"
            icon={ChevronRight}
            disabled={page === count - 1}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
    </ChangesView>
  );
}
