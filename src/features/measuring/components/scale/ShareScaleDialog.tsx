import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Sheet } from '../../../../shared/domain/entities';
import { counted } from '../../../../shared/domain/words';
import { useEdit, useJob } from '../../../../shared/ui/hooks/useJob';
import { Button, Checkbox, Dialog, Note } from '../../../../shared/ui/kit';
import { canShareScale, giveScale } from '../../application/setScale';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { ScaleBadge } from './ScaleBadge';

export function ShareScaleDialog({ onClose }: { onClose(): void }) {
  const { sheet } = useOpenSheet();
  const edit = useEdit();
  const others = useJob(job =>
    job.sheets.filter(other => canShareScale(sheet, other)),
  );
  const [ids, setIds] = useState<readonly string[]>([]);
  const ticked = others.filter(({ id }) => ids.includes(id));
  const unscaled = others.filter(
    ({ scaleUnitsPerPx }) => scaleUnitsPerPx === null,
  );
  const changing = useJob(
    job =>
      giveScale(ticked, sheet).flatMap(({ id }) =>
        job.measurementsOn(id).filter(({ kind }) => kind !== 'count'),
      ).length,
  );

  const tick = (sheets: readonly Sheet[], isOn: boolean) => {
    const these = sheets.map(({ id }) => id);
    setIds([...ids.filter(id => !these.includes(id)), ...(isOn ? these : [])]);
  };
  const apply = () => {
    onClose();
    edit(
      'Apply scale',
      () => giveScale(ticked, sheet),
      `Scale applied to ${counted(ticked.length, 'sheet')}. Check each on one dimension.`,
    );
  };

  return (
    <Dialog
      title="Apply this scale to"
      content="list"
      onClose={onClose}
      footer={
        <Button
          label={`Apply to ${counted(ticked.length, 'sheet')}`}
          look="primary"
          className="grow"
          disabled={ticked.length === 0}
          onPress={apply}
        />
      }
    >
      {unscaled.length > 1 && (
        <View className="border-b border-line px-4">
          <Checkbox
            label="Every sheet with no scale"
            value={unscaled.every(({ id }) => ids.includes(id))}
            onChange={isOn => tick(unscaled, isOn)}
          />
        </View>
      )}
      <FlatList
        data={others}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item }) => (
          <Checkbox
            label={item.name}
            value={ids.includes(item.id)}
            trailing={<ScaleBadge sheet={item} />}
            onChange={isOn => tick([item], isOn)}
          />
        )}
      />
      {changing > 0 && (
        <View className="p-3">
          <Note
            warning
            message={`This changes ${counted(changing, 'measurement')} on those sheets.`}
          />
        </View>
      )}
    </Dialog>
  );
}
