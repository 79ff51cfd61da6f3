import { useState } from 'react';
import {
  GENERAL_TRADE,
  newLineItem,
  type Kind,
  type LineItem,
} from '../../../../shared/domain/entities';
import { added } from '../../../../shared/domain/job/changes';
import {
  freshItemName,
  KIND_NAMES,
} from '../../../../shared/domain/job/itemNames';
import { parseUnitCost } from '../../../../shared/domain/numbers/parseNumber';
import { plainUnit } from '../../../../shared/domain/units/units';
import { FormButtons } from '../../../../shared/ui/forms/FormButtons';
import { useEdit, useJob } from '../../../../shared/ui/hooks/useJob';
import {
  useSettings,
  useTradeOptions,
} from '../../../../shared/ui/hooks/useServices';
import {
  Choice,
  Dialog,
  Field,
  NUMBER_KEYBOARD,
  Segmented,
  useEntry,
} from '../../../../shared/ui/kit';

const KINDS = (['length', 'area', 'count'] as const).map(value => ({
  value,
  label: KIND_NAMES[value],
}));

interface Props {
  kind: Kind;
  isKindFixed?: boolean;
  onMade(item: LineItem): void;
  onClose(): void;
}

export function NewItemDialog({
  kind: firstKind,
  isKindFixed,
  onMade,
  onClose,
}: Props) {
  const job = useJob(open => open);
  const edit = useEdit();
  const settings = useSettings();
  const trades = useTradeOptions();
  const [name, setName] = useState('');
  const [kind, setKind] = useState(firstKind);
  const [tradeId, setTradeId] = useState(GENERAL_TRADE.id);
  const cost = useEntry('', parseUnitCost);
  const usualName = freshItemName(job, kind);

  const make = () => {
    const unitCost = cost.check();
    const item =
      unitCost.ok &&
      newLineItem(job, settings, {
        name: name.trim() || usualName,
        kind,
        tradeId,
        unitCost: unitCost.value,
      });
    if (item && edit('Add item', () => [added('lineItems', item)])) {
      onMade(item);
      onClose();
    }
  };

  return (
    <Dialog
      title="New item"
      onClose={onClose}
      footer={
        <FormButtons action="Create item" onPress={make} onCancel={onClose} />
      }
    >
      <Field
        label="Name"
        autoFocus
        maxLength={200}
        placeholder={usualName}
        value={name}
        onChangeText={setName}
        onSubmitEditing={make}
      />
      {!isKindFixed && (
        <Segmented
          label="Measured by"
          options={KINDS}
          value={kind}
          onChange={setKind}
        />
      )}
      <Choice
        label="Trade"
        options={trades}
        value={tradeId}
        onChange={setTradeId}
      />
      <Field
        label="Unit cost"
        hint="You can price it later."
        suffix={`/ ${plainUnit(kind, job.project.unitSystem)}`}
        onSubmitEditing={make}
        {...NUMBER_KEYBOARD}
        {...cost.field}
      />
    </Dialog>
  );
}
