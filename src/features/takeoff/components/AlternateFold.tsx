import { useState } from 'react';
import type { LineItem } from '../../../shared/domain/entities';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { Choice, Fold, NameDialog, Segmented } from '../../../shared/ui/kit';
import { joinAlternate } from '../application/itemEdits';
import { useItemEdit } from '../hooks/useItemEdit';

const NEW = Symbol('a new alternate');

const ROLES = [
  { value: 'add', label: 'Adds this item' },
  { value: 'deduct', label: 'Deducts this item' },
] as const;

const EFFECTS = {
  add: 'Left out of the base bid, and added if the client takes the alternate.',
  deduct: 'In the base bid, and taken off if the client takes the alternate.',
};

export function AlternateFold({ item }: { item: LineItem }) {
  const alternates = useJob(job => job.project.alternates);
  const change = useItemEdit(item.id);
  const edit = useEdit();
  const [isNaming, setNaming] = useState(false);
  const { alternate } = item;

  return (
    <Fold
      title="Alternate"
      summary={
        alternates.find(({ id }) => id === alternate?.id)?.name ??
        'Offer it as an option to add or deduct'
      }
      startOpen={alternate !== null}
    >
      <Choice<string | null | typeof NEW>
        label="Part of"
        options={[
          { value: null, label: 'Base bid only' },
          ...alternates.map(({ id, name }) => ({ value: id, label: name })),
          { value: NEW, label: 'New alternate' },
        ]}
        value={alternate?.id ?? null}
        onChange={id =>
          id === NEW
            ? setNaming(true)
            : change({
                alternate:
                  id === null ? null : { id, role: alternate?.role ?? 'add' },
              })
        }
      />
      {alternate && (
        <Segmented
          label="The alternate"
          hint={EFFECTS[alternate.role]}
          options={ROLES}
          value={alternate.role}
          onChange={role => change({ alternate: { ...alternate, role } })}
        />
      )}
      {isNaming && (
        <NameDialog
          title="New alternate"
          onSave={name =>
            edit('Add alternate', job => joinAlternate(job, item, name))
          }
          onClose={() => setNaming(false)}
        />
      )}
    </Fold>
  );
}
