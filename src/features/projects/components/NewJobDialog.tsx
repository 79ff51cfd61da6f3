import { useState } from 'react';
import { useSettings } from '../../../shared/ui/hooks/useServices';
import {
  Button,
  Dialog,
  Field,
  parseName,
  useEntry,
} from '../../../shared/ui/kit';
import {
  CurrencyField,
  UnitSystemField,
} from '../../../shared/ui/RegionFields';
import type { Beginning, JobParticulars } from '../hooks/useStart';

const TITLES: Record<Beginning, string> = {
  plan: 'New project',
  field: 'New field measurement job',
  budget: 'New quick budget',
};

export function NewJobDialog({
  beginning,
  onCreate,
  onClose,
}: {
  beginning: Beginning;
  onCreate(job: JobParticulars): void;
  onClose(): void;
}) {
  const settings = useSettings();
  const name = useEntry('', parseName);
  const [client, setClient] = useState('');
  const [unitSystem, setUnitSystem] = useState(settings.unitSystem);
  const [currency, setCurrency] = useState(settings.currency);

  const create = () => {
    const parsed = name.check();
    if (parsed.ok) {
      onCreate({
        name: parsed.value,
        client: client.trim() || null,
        unitSystem,
        currency,
      });
    }
  };

  return (
    <Dialog
      title={TITLES[beginning]}
      onClose={onClose}
      footer={
        <Button
          label="Create project"
          look="primary"
          className="grow"
          onPress={create}
        />
      }
    >
      <Field
        label="Name"
        autoFocus
        maxLength={200}
        onSubmitEditing={create}
        {...name.field}
      />
      <Field
        label="Client"
        placeholder="Optional"
        maxLength={200}
        value={client}
        onChangeText={setClient}
        onSubmitEditing={create}
      />
      <UnitSystemField value={unitSystem} onChange={setUnitSystem} />
      <CurrencyField value={currency} onChange={setCurrency} />
    </Dialog>
  );
}
