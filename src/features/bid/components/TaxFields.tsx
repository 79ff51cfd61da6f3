import { View } from 'react-native';
import type { Tax } from '../../../shared/domain/entities';
import { parsePercent } from '../../../shared/domain/numbers/parseNumber';
import {
  baseLines,
  costMakeup,
} from '../../../shared/domain/pricing/breakdown';
import { counted } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  Note,
  NUMBER_KEYBOARD,
  parseName,
  Segmented,
  ValueField,
  type Option,
} from '../../../shared/ui/kit';
import { taxOn } from '../domain/taxOn';
import { useProjectEdit } from '../hooks/useProjectEdit';

const BASES: Option<Tax['on'] | null>[] = [
  { value: null, label: 'No tax' },
  {
    value: 'materials',
    label: 'Materials',
    detail: 'A cost to you, so it is marked up with the rest.',
  },
  {
    value: 'price',
    label: 'Selling price',
    detail: 'Added last and shown to the client, as VAT and GST are.',
  },
];

export function TaxFields() {
  const notation = useNotation();
  const change = useProjectEdit();
  const { tax, lines } = useJob(job => ({
    tax: job.project.tax,
    lines: job.lines,
  }));
  const amend = (fields: Partial<Tax>) =>
    change('Change tax', now => ({
      tax: now.tax && { ...now.tax, ...fields },
    }));
  const unsplit =
    tax?.on === 'materials' ? costMakeup(baseLines(lines)).unsplitItems : 0;
  return (
    <>
      <Segmented
        label="Charged on"
        options={BASES}
        value={tax?.on ?? null}
        hint={BASES.find(({ value }) => value === tax?.on)?.detail}
        onChange={on => change('Change tax', now => ({ tax: taxOn(on, now) }))}
      />
      {tax && (
        <View className="flex-row gap-3">
          <ValueField
            label="Tax name"
            className="flex-1"
            text={tax.name}
            parse={parseName}
            onCommit={name => amend({ name })}
          />
          <ValueField
            label="Tax rate"
            className="flex-1"
            suffix="%"
            text={notation.editable(tax.pct)}
            parse={parsePercent}
            onCommit={pct => amend({ pct })}
            {...NUMBER_KEYBOARD}
          />
        </View>
      )}
      {unsplit > 0 && (
        <Note
          warning
          message={`The whole cost is taxed on ${counted(unsplit, 'item')} with no material share. The unit cost calculator splits a price.`}
        />
      )}
    </>
  );
}
