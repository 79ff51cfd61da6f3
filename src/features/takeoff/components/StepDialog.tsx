import { useState } from 'react';
import { View } from 'react-native';
import type {
  ConversionStep,
  Overrides,
} from '../../../shared/domain/entities';
import { usualOpening } from '../../../shared/domain/forms/measurementSlots';
import type { SlotGroup, Take } from '../../../shared/domain/forms/slots';
import { overridable } from '../../../shared/domain/job/reach';
import { OPENINGS_TOO_LARGE } from '../../../shared/domain/quantities/figureLine';
import type { Line } from '../../../shared/domain/quantities/Line';
import { workingOf } from '../../../shared/domain/quantities/working';
import { counted, listed } from '../../../shared/domain/words';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import {
  OpeningFields,
  openingsRefusal,
  useOpeningRows,
} from '../../../shared/ui/forms/OpeningFields';
import { SlotField } from '../../../shared/ui/forms/SlotField';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Checkbox, Chip, Dialog, Note } from '../../../shared/ui/kit';
import { reshaped, trialLine } from '../application/reshapeItem';
import { slopedParts } from '../domain/slopedParts';
import { stepForm } from '../domain/stepForms';
import type { StepPlace } from '../domain/stepOffers';
import { stepPresets } from '../domain/stepPresets';
import { useItemEdit } from '../hooks/useItemEdit';

function countOverriding(
  { source }: Line,
  step: ConversionStep | undefined,
): number {
  const keys = Object.keys(
    step ? overridable(step) : {},
  ) as (keyof Overrides)[];
  return source.pieces.filter(({ overrides }) =>
    keys.some(key => overrides[key] !== undefined),
  ).length;
}

/** Edits one conversion step, and shows the working that it would give. */
export function StepDialog({
  line,
  place: { title, index, from, isNew, step: first },
  onClose,
}: {
  line: Line;
  place: StepPlace;
  onClose(): void;
}) {
  const { item } = line;
  const { job } = useDesk();
  const system = job.project.unitSystem;
  const notation = useNotation();
  const change = useItemEdit(item.id);
  const form = useSlots();
  const [draft, setDraft] = useState(first);
  const [takesParts, setTakesParts] = useState<boolean>();
  const openings = useOpeningRows(
    first.type === 'openings'
      ? (first.openings ?? [usualOpening('door', system)])
      : [],
  );

  const { slots, build }: SlotGroup<ConversionStep> =
    draft.type === 'openings'
      ? {
          slots: [],
          build: take => ({ type: 'openings', openings: openings.build(take) }),
        }
      : stepForm(draft, from, system);
  const lineFrom = (take: Take) => {
    const steps = [...item.steps];
    steps.splice(index, isNew ? 0 : 1, build(take));
    const next = trialLine(job, reshaped(job, item, { steps }));
    if (
      draft.type === 'openings' &&
      next.problems.includes(OPENINGS_TOO_LARGE)
    ) {
      throw openingsRefusal();
    }
    return next;
  };
  const partsFor = (next?: Line | null) => {
    const { parts, isOnlyRoof } = slopedParts(
      job.items,
      item,
      next?.item ?? item,
    );
    return { parts, areTaken: takesParts ?? isOnlyRoof };
  };
  const save = () => {
    const next = form.read(lineFrom);
    const sloped = partsFor(next);
    if (next && change(next.item, sloped.areTaken ? sloped.parts : [])) {
      onClose();
    }
  };

  const presets = stepPresets(first, from, system);
  const trial = form.peek(lineFrom);
  const { parts, areTaken } = partsFor(trial);
  const overriding = countOverriding(line, trial?.item.steps.at(index));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<FormButtons action="Save" onPress={save} onCancel={onClose} />}
    >
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {presets.map(([label, preset]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => {
                setDraft(Object.assign({}, form.peek(build), preset));
                form.clear();
              }}
            />
          ))}
        </View>
      )}
      {slots.map((slot, i) => (
        <SlotField
          key={slot.name}
          form={form}
          slot={slot}
          autoFocus={i === 0 && isNew && presets.length === 0}
          onSubmitEditing={save}
        />
      ))}
      {draft.type === 'openings' && (
        <OpeningFields form={form} openings={openings} hideLabel />
      )}
      {parts.length > 0 && (
        <Checkbox
          label="Give these the same pitch"
          detail={listed(parts.map(({ name }) => name))}
          value={areTaken}
          onChange={setTakesParts}
        />
      )}
      {trial && trial.source.total > 0 && (
        <Note message={workingOf(trial, system, notation)} />
      )}
      {overriding > 0 && (
        <Note
          warning
          message={`${counted(overriding, 'measurement keeps its', 'measurements keep their')} own figure instead of this one.`}
        />
      )}
      {trial?.item.unitCost === null && item.unitCost !== null && (
        <Note
          warning
          message={`The price per ${item.unit} will be cleared, for you to enter one per ${trial.item.unit}.`}
        />
      )}
    </Dialog>
  );
}
