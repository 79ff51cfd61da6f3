import { newLineItem } from '../../../shared/domain/entities';
import { choiceSlot } from '../../../shared/domain/forms/slots';
import { added } from '../../../shared/domain/job/changes';
import { KIND_NAMES, KINDS } from '../../../shared/domain/job/itemNames';
import { plainUnit } from '../../../shared/domain/units/units';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { SlotField } from '../../../shared/ui/forms/SlotField';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useDesk, useEdit } from '../../../shared/ui/hooks/useJob';
import { useSettings } from '../../../shared/ui/hooks/useServices';
import { afterClosing, Dialog } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useNameAndTrade } from '../hooks/useNameAndTrade';

interface Props {
  tradeId?: string;
  onAdded(): void;
  onClose(): void;
}

/** Asks only what an item cannot do without, then opens its editor. */
export function NewItemDialog({ tradeId, onAdded, onClose }: Props) {
  const { job } = useDesk();
  const settings = useSettings();
  const routes = useRoutes();
  const edit = useEdit();
  const form = useSlots();
  const { name, trade } = useNameAndTrade('Such as Baseboard', tradeId);
  const kind = choiceSlot(
    'Measured by',
    undefined,
    KINDS.map(value => ({
      value,
      label: `${KIND_NAMES[value]} (${plainUnit(value, job.project.unitSystem)})`,
    })),
  );

  const create = () => {
    const item = form.read(take =>
      newLineItem(job, settings, {
        name: take(name),
        tradeId: take(trade),
        kind: take(kind),
      }),
    );
    if (item && edit('Add item', () => [added('lineItems', item)])) {
      onAdded();
      afterClosing(() =>
        routes.navigate('Item', { projectId: item.projectId, itemId: item.id }),
      );
    }
  };

  return (
    <Dialog
      title="New item"
      onClose={onClose}
      footer={
        <FormButtons action="Create item" onPress={create} onCancel={onClose} />
      }
    >
      <SlotField
        form={form}
        slot={name}
        autoFocus
        maxLength={200}
        onSubmitEditing={create}
      />
      <SlotField form={form} slot={kind} />
      <SlotField form={form} slot={trade} />
    </Dialog>
  );
}
