import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Kind, LineItem } from '../../../../shared/domain/entities';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { Button, Dialog } from '../../../../shared/ui/kit';
import { takesShapes } from '../../domain/activeItem';
import { ItemList } from './ItemList';
import { NewItemDialog } from './NewItemDialog';

export function MoveToItemDialog({
  kind,
  fromId,
  onPick,
  onClose,
}: {
  kind: Kind;
  /** The item that they leave, which is not offered. */
  fromId?: LineItem['id'];
  onPick(item: LineItem): void;
  onClose(): void;
}) {
  const items = useJob(job =>
    job.items.filter(
      item => item.id !== fromId && item.kind === kind && takesShapes(item),
    ),
  );
  const [isMaking, setMaking] = useState(false);
  const pick = (item: LineItem) => {
    onClose();
    onPick(item);
  };
  return (
    <Dialog
      title="Move to item"
      content="list"
      onClose={onClose}
      footer={
        <Button
          label="New item"
          icon={Plus}
          className="grow"
          onPress={() => setMaking(true)}
        />
      }
    >
      <ItemList
        items={items}
        whenEmpty={`No other item is measured by ${kind}.`}
        onPick={pick}
      />
      {isMaking && (
        <NewItemDialog
          kind={kind}
          isKindFixed
          onMade={pick}
          onClose={() => setMaking(false)}
        />
      )}
    </Dialog>
  );
}
