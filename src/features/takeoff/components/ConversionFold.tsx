import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { Line } from '../../../shared/domain/quantities/Line';
import { describeStep } from '../../../shared/domain/quantities/working';
import { fromBase } from '../../../shared/domain/units/units';
import { listed } from '../../../shared/domain/words';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { askFirst, Button, Fold, Menu } from '../../../shared/ui/kit';
import { reshaped } from '../application/reshapeItem';
import { stepOffers, stepTitle, type StepPlace } from '../domain/stepOffers';
import { useItemEdit } from '../hooks/useItemEdit';
import { EntryRow } from './EntryRow';
import { StepDialog } from './StepDialog';

const EXAMPLES = {
  length: 'Wall height, spacing, drops, sticks',
  area: 'Depth, roof pitch, coats, sheets',
  count: 'Drops, spares, boxes',
};

export function ConversionFold({ line }: { line: Line }) {
  const { item, source, conversions } = line;
  const { job } = useDesk();
  const system = job.project.unitSystem;
  const notation = useNotation();
  const change = useItemEdit(item.id);
  const [isChoosing, setChoosing] = useState(false);
  const [place, setPlace] = useState<StepPlace | null>(null);

  const remove = async (index: number) => {
    const steps = item.steps.filter((_, i) => i !== index);
    const lost = steps.slice(reshaped(job, item, { steps }).steps.length);
    if (
      lost.length === 0 ||
      (await askFirst({
        title: `Remove “${stepTitle(item.steps[index])}”?`,
        message: `What builds on it goes too: ${listed(lost.map(step => `“${stepTitle(step)}”`))}.`,
        action: 'Remove',
        danger: true,
      }))
    ) {
      change((now, current) => reshaped(now, current, { steps }));
    }
  };

  return (
    <Fold
      title="Conversions"
      summary={item.steps.map(stepTitle).join(', ') || EXAMPLES[item.kind]}
      startOpen={item.steps.length > 0}
    >
      {item.steps.map((step, index) => {
        const title = stepTitle(step);
        const [before, after] = [
          conversions[index - 1] ?? source,
          conversions.at(index),
        ];
        return (
          <EntryRow
            key={index}
            title={title}
            detail={
              after
                ? `${describeStep(step, before, after, system, notation)} = ${notation.quantity(fromBase(after.total, after.unit), after.unit)}`
                : 'Does not fit what comes before it'
            }
            disabled={!after}
            onPress={() =>
              setPlace({ title, step, index, from: before.unit, isNew: false })
            }
            action={{
              label: `Remove ${title}`,
              icon: X,
              onPress: () => remove(index),
            }}
          />
        );
      })}
      <Button
        label="Add a conversion"
        icon={Plus}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Menu
          title="Add a conversion"
          onClose={() => setChoosing(false)}
          entries={stepOffers(item, source.unit, system).map(offer => ({
            title: offer.title,
            detail: offer.detail,
            onPress: () => setPlace(offer),
          }))}
        />
      )}
      {place && (
        <StepDialog line={line} place={place} onClose={() => setPlace(null)} />
      )}
    </Fold>
  );
}
