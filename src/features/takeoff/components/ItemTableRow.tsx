import { memo } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '../../../shared/ui/kit';
import { useIsRoomy } from '../hooks/useIsRoomy';
import { useItemRow } from '../hooks/useItemRow';
import { UnitCostField, WasteField } from './PriceFields';
import { ExtendedCost, indented, RowFlags } from './RowParts';

const COLUMNS = {
  Measured: 'w-[13%] pl-2',
  Waste: 'ml-3 w-20',
  'With waste': 'w-[13%] min-w-24 pl-2',
  'Unit cost': 'ml-3 w-28',
  Extended: 'w-36 pl-2 pr-4',
};

const IN_CELL = {
  dense: true,
  hideLabel: true,
  alignRight: true,
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

export function TableHead() {
  const columns = Object.entries(COLUMNS).slice(useIsRoomy() ? 0 : 1);
  return (
    <View className="min-h-10 flex-row items-center rounded-t-2xl border border-line bg-card">
      <Text variant="label" className="flex-1 pl-4">
        Item
      </Text>
      {columns.map(([title, column]) => (
        <Text key={title} variant="label" className={`text-right ${column}`}>
          {title}
        </Text>
      ))}
    </View>
  );
}

/** An item in the wide table. Waste and cost edit in place, and the rest of the row opens the editor. */
export const ItemTableRow = memo(function TableRow({
  itemId,
  depth,
}: {
  itemId: string;
  depth: number;
}) {
  const isRoomy = useIsRoomy();
  const row = useItemRow(itemId);
  if (!row) {
    return null;
  }
  const { line } = row;
  const { item } = line;
  // Only the name is a stop for the keyboard, so Tab moves on from field to field.
  const opens = { role: 'none', tabIndex: -1, onPress: row.open } as const;
  const figure = (text: string, column: string) => (
    <Tappable {...opens} className={`justify-center ${column}`}>
      <Text figures className="text-right">
        {text}
      </Text>
    </Tappable>
  );
  return (
    <View
      testID="takeoff-row"
      className="min-h-14 flex-row border-x border-b border-line bg-card"
    >
      <Tappable
        aria-label={item.name}
        onPress={row.open}
        className="flex-1 justify-center py-2"
        style={indented(depth)}
      >
        <Text variant="row" weight="regular" numberOfLines={3}>
          {item.name}{' '}
          {row.follows ? (
            <Text variant="caption" tone="soft">
              {row.follows}
            </Text>
          ) : null}
        </Text>
        {!isRoomy && !item.measureOnly && (
          <Text variant="caption" tone="soft" figures>
            {row.measured} measured
          </Text>
        )}
        <RowFlags line={line} alternate={row.alternate} />
      </Tappable>
      {item.measureOnly ? (
        <>
          {figure(row.measured, 'pl-2')}
          {figure('', COLUMNS['Unit cost'])}
        </>
      ) : (
        <>
          {isRoomy && figure(row.measured, COLUMNS.Measured)}
          <WasteField
            item={item}
            label={`Waste for ${item.name}`}
            className={`justify-center py-2 ${COLUMNS.Waste}`}
            {...IN_CELL}
          />
          {figure(row.quantity, COLUMNS['With waste'])}
          <UnitCostField
            item={item}
            label={`Unit cost for ${item.name}`}
            className={`justify-center py-2 ${COLUMNS['Unit cost']}`}
            {...IN_CELL}
          />
        </>
      )}
      <Tappable
        {...opens}
        className={`items-end justify-center ${COLUMNS.Extended}`}
      >
        <ExtendedCost line={line} currency={row.currency} />
      </Tappable>
    </View>
  );
});
