import { useState } from 'react';
import { newId, type Alternate } from '../../../shared/domain/entities';
import { itemsGoingWith } from '../../../shared/domain/job/removals';
import {
  priceAlternates,
  type PricedAlternate,
} from '../../../shared/domain/pricing/alternates';
import { counted } from '../../../shared/domain/words';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { afterClosing, ask } from '../../../shared/ui/kit';
import { removeAlternate, saveAlternate } from '../application/alternateEdits';

type Step = 'menu' | 'name' | 'items';

export function useAlternates() {
  const desk = useDesk();
  const edit = useEdit();
  const { lines, project } = useJob(job => ({
    lines: job.lines,
    project: job.project,
  }));
  const [open, setOpen] = useState<{ step: Step; alternate: Alternate } | null>(
    null,
  );
  const alternates = priceAlternates(lines, project);
  const show = (step: Step, { id, name }: Alternate) =>
    setOpen({ step, alternate: { id, name } });

  const askAboutAdditions = ({ name, adds }: PricedAlternate) => {
    const going = itemsGoingWith(
      desk.job,
      adds.map(line => line.item.id),
    );
    return ask<'keep' | 'delete'>({
      title: `Delete ${name}?`,
      message: `It adds ${counted(adds.length, 'item')}. Any that you keep join the base bid and raise its total.`,
      answers: [
        { label: 'Keep in the bid', value: 'keep', look: 'outline' },
        {
          label: `Delete ${counted(going.length, 'item')}`,
          value: 'delete',
          look: 'danger',
        },
      ],
    });
  };

  return {
    alternates,
    currency: project.currency,
    open,
    show,
    close: (step: Step) => setOpen(now => (now?.step === step ? null : now)),
    add: () => show('name', { id: newId(), name: '' }),
    name(alternate: Alternate, name: string) {
      const named = { ...alternate, name };
      if (
        edit('Name alternate', job => saveAlternate(job, named)) &&
        !alternate.name
      ) {
        afterClosing(() => show('items', named));
      }
    },
    async remove({ id, name }: Alternate) {
      const priced = alternates.find(each => each.id === id);
      const additions = priced?.adds.length
        ? await askAboutAdditions(priced)
        : 'keep';
      if (additions) {
        edit(
          'Delete alternate',
          job => removeAlternate(job, id, additions),
          `Deleted ${name}`,
        );
      }
    },
  };
}
