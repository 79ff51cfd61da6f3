import type { ComponentProps } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Column } from '../../../shared/ui/kit';
import { useIsShort } from '../../../shared/ui/theme';
import { SheetTile } from './SheetTile';

interface Props extends Omit<
  ComponentProps<typeof SheetTile>,
  'sheetId' | 'isSelected'
> {
  sheetIds: readonly string[];
  selected: ReadonlySet<string> | null;
}

export function SheetGrid({ sheetIds, selected, ...tile }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const isShort = useIsShort();
  const room = width / fontScale;
  const columns =
    room >= 1200 || (isShort && room >= 600)
      ? 4
      : room >= 600
        ? 3
        : room >= 280
          ? 2
          : 1;
  const rows = Array.from(
    { length: Math.ceil(sheetIds.length / columns) },
    (_, row) => sheetIds.slice(row * columns, (row + 1) * columns),
  );
  return (
    <FlatList
      data={rows}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 24 }}
      renderItem={({ item: ids }) => (
        <Column width="table">
          <View className="-mx-1.5 flex-row">
            {ids.map(id => (
              <View
                key={id}
                className="p-1.5"
                style={{ width: `${100 / columns}%` }}
              >
                <SheetTile
                  sheetId={id}
                  isSelected={selected?.has(id)}
                  {...tile}
                />
              </View>
            ))}
          </View>
        </Column>
      )}
    />
  );
}
