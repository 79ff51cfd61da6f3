import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Sheet } from '../../../../shared/domain/entities';
import { counted } from '../../../../shared/domain/words';
import { Button, Checkbox, Dialog } from '../../../../shared/ui/kit';

export function SearchSheetsDialog({
  sheets,
  onSearch,
  onClose,
}: {
  sheets: readonly Sheet[];
  onSearch(sheets: readonly Sheet[]): void;
  onClose(): void;
}) {
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const ticked = sheets.filter(({ id }) => !leftOut.includes(id));
  return (
    <Dialog
      title="Find it on other sheets"
      content="list"
      onClose={onClose}
      footer={
        <Button
          label={`Search ${counted(ticked.length, 'sheet')}`}
          look="primary"
          className="grow"
          disabled={ticked.length === 0}
          onPress={() => {
            onClose();
            onSearch(ticked);
          }}
        />
      }
    >
      {sheets.length > 1 && (
        <View className="border-b border-line px-4">
          <Checkbox
            label="All of them"
            value={leftOut.length === 0}
            onChange={isOn =>
              setLeftOut(isOn ? [] : sheets.map(({ id }) => id))
            }
          />
        </View>
      )}
      <FlatList
        data={sheets}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item: { id, name } }) => (
          <Checkbox
            label={name}
            value={!leftOut.includes(id)}
            onChange={isOn =>
              setLeftOut(
                isOn ? leftOut.filter(other => other !== id) : [...leftOut, id],
              )
            }
          />
        )}
      />
    </Dialog>
  );
}
