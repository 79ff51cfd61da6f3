import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import type { Price } from '../../../shared/domain/entities';
import { ITEM_UNITS } from '../../../shared/domain/units/units';
import {
  Choice,
  Field,
  Segmented,
  Text,
  type FieldProps,
  type Option,
} from '../../../shared/ui/kit';
import type { UnitMap } from '../domain/unknownUnits';

const UNITS: Option<string>[] = ITEM_UNITS.map(({ code, name, plural }) => ({
  value: code,
  label: code,
  detail: plural ? undefined : name,
}));

/** Our units, after `own` if that is none of them. */
export const unitOptions = (own: string): Option<string>[] =>
  UNITS.some(({ value }) => value === own)
    ? UNITS
    : [{ value: own, label: own, detail: "the supplier's label" }, ...UNITS];

export function SearchField(props: Omit<FieldProps, 'label'>) {
  return (
    <Field
      label="Search prices"
      hideLabel
      placeholder="Search name, code or section"
      icon={Search}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      {...props}
    />
  );
}

const BASES = [
  { value: 'material', label: 'Material' },
  { value: 'installed', label: 'Installed' },
] as const;

const EFFECTS = {
  material: "Replaces only an item's material. Its labour stays.",
  installed: "Replaces an item's whole unit cost, labour included.",
};

export function BasisField(props: {
  value: Price['basis'];
  onChange(basis: Price['basis']): void;
}) {
  return (
    <Segmented
      label="Priced as"
      hint={EFFECTS[props.value]}
      options={BASES}
      {...props}
    />
  );
}

/** More labels than this mean that the column is not one of units. */
const MOST_LABELS = 40;

export function UnitMapFields({
  labels,
  onMap,
}: {
  labels: UnitMap;
  onMap(label: string, unit: string | null): void;
}) {
  return (
    <>
      <Text tone="soft">
        Where a label is another word for a unit, choose the unit. For a pack,
        keep the label: you say what one covers when you link it to an item.
      </Text>
      {[...labels].slice(0, MOST_LABELS).map(([label, unit]) => (
        <View key={label} className="flex-row items-center gap-3">
          <Text
            variant="row"
            weight="medium"
            numberOfLines={2}
            className="flex-1"
          >
            {label}
          </Text>
          <Choice<string | null>
            label={`Unit for “${label}”`}
            hideLabel
            className="w-44"
            options={[{ value: null, label: 'Keep the label' }, ...UNITS]}
            value={unit}
            onChange={chosen => onMap(label, chosen)}
          />
        </View>
      ))}
    </>
  );
}
