import { View } from 'react-native';
import { Chip, Labelled } from '../kit';

/** In the order of a typed rectangle's edges. */
const SIDES = ['Length 1', 'Width 1', 'Length 2', 'Width 2'];

/** Picks the sides of a typed room that are left out of its perimeter. */
export function OpenSides({
  value,
  onChange,
}: {
  value: readonly number[];
  onChange(edges: readonly number[]): void;
}) {
  return (
    <Labelled label="Sides with no wall">
      <View className="flex-row flex-wrap gap-x-2">
        {SIDES.map((side, edge) => (
          <Chip
            key={side}
            label={side.split(' ')[0]}
            aria-label={`No wall on ${side.toLowerCase()}`}
            selected={value.includes(edge)}
            onPress={() =>
              onChange(
                value.includes(edge)
                  ? value.filter(other => other !== edge)
                  : [...value, edge],
              )
            }
          />
        ))}
      </View>
    </Labelled>
  );
}
