import { updated } from '../../domain/job/changes';
import { parseAboveZero } from '../../domain/numbers/parseNumber';
import { KIT_CURRENCY, kitRateOf } from '../../domain/pricing/kitRate';
import { useEdit, useJob } from '../hooks/useJob';
import { useNotation } from '../hooks/useServices';
import { Button, Dialog, Field, NUMBER_KEYBOARD, Text, useEntry } from '../kit';

/** What a starting price is multiplied by in this project; null until `KitRateDialog` has been answered. */
export const useKitRate = (): number | null =>
  useJob(job => kitRateOf(job.project));

interface RateDialogProps {
  /** The currency that the prices are in now. */
  from: string;
  rate: number | null;
  message: string;
  onRate(rate: number): void;
  onCancel(): void;
}

/** Asks what one of another currency is worth in the project's. */
export function RateDialog({
  from,
  rate,
  message,
  onRate,
  onCancel,
}: RateDialogProps) {
  const notation = useNotation();
  const currency = useJob(job => job.project.currency);
  const entry = useEntry(rate ? notation.editable(rate) : '', parseAboveZero);
  const save = () => {
    const parsed = entry.check();
    if (parsed.ok) {
      onRate(parsed.value);
    }
  };
  return (
    <Dialog
      title={`Prices in ${currency}`}
      onClose={onCancel}
      footer={<Button label="Use this rate" look="primary" onPress={save} />}
    >
      <Text tone="soft">{message}</Text>
      <Field
        label="Exchange rate"
        prefix={`1 ${from} =`}
        suffix={currency}
        hint={
          entry.parsed.ok
            ? `${notation.money(100, from)} becomes ${notation.money(100 * entry.parsed.value, currency)}.`
            : 'Enter 1 to keep the figures as they are.'
        }
        autoFocus
        onSubmitEditing={save}
        {...NUMBER_KEYBOARD}
        {...entry.field}
      />
    </Dialog>
  );
}

/** Stores the project's rate for starting prices. Items that it already has keep theirs. */
export function KitRateDialog({
  onSaved,
  onCancel,
}: {
  onSaved?(): void;
  onCancel(): void;
}) {
  const edit = useEdit();
  return (
    <RateDialog
      from={KIT_CURRENCY}
      rate={useKitRate()}
      message="Starting prices are in US dollars. Give a rate once, and all that you add to this project arrive converted."
      onCancel={onCancel}
      onRate={kitRate => {
        if (
          edit('Set exchange rate', job => [
            updated('projects', job.project, { kitRate }),
          ])
        ) {
          onSaved?.();
        }
      }}
    />
  );
}
