import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Chip } from '../../../shared/ui/kit';
import { useChips } from '../hooks/useChips';
import { useChoices } from '../hooks/useChoices';
import { useFace, useOpenSheet } from '../hooks/useOpenSheet';
import { LocationDialog } from './LocationDialog';

/** The modes and actions of the tool in hand, after any setting that must not be forgotten. */
export function Chips({ hasIcons }: { hasIcons?: boolean }) {
  const { faces } = useOpenSheet();
  const chipsOf = useChips();
  const chipsNow = () => chipsOf(faces.getState());
  // A face is new at every move of the pointer, and its chips seldom are.
  useFace(face =>
    chipsOf(face)
      .map(({ label, isOn }) => `${label} ${isOn}`)
      .join(),
  );
  const { location, isAnyHidden, choose } = useChoices(choices => ({
    location: choices.tool === choices.kind && choices.location,
    isAnyHidden: choices.hiddenItemIds.size > 0,
    choose: choices.set,
  }));
  const [isLocating, setLocating] = useState(false);
  return (
    <>
      {location ? (
        <Chip
          label={location}
          aria-label={`Location: ${location}`}
          icon={MapPin}
          selected
          onPress={() => setLocating(true)}
        />
      ) : null}
      {isAnyHidden && (
        <Chip
          label="Show all items"
          icon={Eye}
          onPress={() => choose({ hiddenItemIds: new Set() })}
        />
      )}
      {chipsNow().map(({ label, icon, isOn }) => (
        <Chip
          key={label}
          label={label}
          icon={hasIcons ? icon : undefined}
          selected={isOn}
          onPress={() =>
            chipsNow()
              .find(chip => chip.label === label)
              ?.run()
          }
        />
      ))}
      {isLocating && <LocationDialog onClose={() => setLocating(false)} />}
    </>
  );
}
