import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import type { LineItem, Measurement } from '../../domain/entities';
import {
  overrideSlots,
  readingSlots,
} from '../../domain/forms/measurementSlots';
import { numberSlot, wordsSlot, type Slot } from '../../domain/forms/slots';
import { updated } from '../../domain/job/changes';
import { locationNamed } from '../../domain/job/locations';
import { opensTooMuch, takesOpenings } from '../../domain/job/reach';
import { removeMeasurements } from '../../domain/job/removals';
import { parseWholeNumber } from '../../domain/numbers/parseNumber';
import { FormButtons } from '../forms/FormButtons';
import {
  OpeningFields,
  openingsRefusal,
  useOpeningRows,
} from '../forms/OpeningFields';
import { OpenSides } from '../forms/OpenSides';
import { SlotField } from '../forms/SlotField';
import { useSlots } from '../forms/useSlots';
import { useDesk, useEdit, useJob } from '../hooks/useJob';
import { counted } from '../../domain/words';
import { Button, Dialog, Note } from '../kit';

interface Props {
  /** Off where the screen behind has its own way to delete. */
  canDelete?: boolean;
  onClose(): void;
}

function DetailsForm({
  measurement,
  item,
  canDelete,
  onClose,
}: Props & { measurement: Measurement; item: LineItem }) {
  const { job } = useDesk();
  const edit = useEdit();
  const form = useSlots();
  const openings = useOpeningRows(measurement.openings);
  const [openEdges, setOpenEdges] = useState(measurement.openEdges);
  const [{ overrides, hasOpenings }] = useState(() => ({
    overrides: overrideSlots(job, item, measurement),
    hasOpenings: measurement.openings.length > 0 || takesOpenings(job, item),
  }));
  const reading =
    measurement.typed &&
    readingSlots(measurement.typed, item, job.project.unitSystem);
  const name = wordsSlot('Measurement name', measurement.name, {
    caption: 'Name',
    placeholder: 'Such as Kitchen',
  });
  const location = wordsSlot('Location', measurement.location ?? '', {
    placeholder: 'Such as Level 2',
  });
  const repeats = numberSlot('Repeats', measurement.repeats, parseWholeNumber);

  const save = () => {
    const changes = form.read(take => {
      const fields = {
        name: take(name),
        typed: reading && reading.build(take),
        overrides: overrides.build(take),
        location: locationNamed(job, take(location), measurement.id),
        repeats: take(repeats),
        openings: openings.build(take),
        openEdges,
      };
      const wanted = [updated('measurements', measurement, fields)];
      if (fields.openings.length > 0 && opensTooMuch(job, item, wanted)) {
        throw openingsRefusal();
      }
      return wanted;
    });
    if (changes && edit('Edit measurement', () => changes)) {
      onClose();
    }
  };
  const remove = () => {
    onClose();
    edit(
      'Delete measurement',
      now => removeMeasurements(now, [measurement.id]),
      `Deleted ${measurement.name || 'a measurement'} from ${item.name}`,
    );
  };
  const field = (slot: Slot, className?: string, prefix?: string) => (
    <SlotField
      key={slot.name}
      form={form}
      slot={slot}
      className={className}
      prefix={prefix}
      onSubmitEditing={save}
    />
  );

  return (
    <Dialog
      title="Measurement details"
      onClose={onClose}
      footer={<FormButtons action="Save" onPress={save} onCancel={onClose} />}
    >
      {field(name)}
      {reading && (
        <View className="flex-row gap-3">
          {reading.slots.map(slot => field(slot, 'flex-1'))}
        </View>
      )}
      {overrides.slots.map(slot => field(slot))}
      {measurement.typed?.type === 'rectangle' && (
        <OpenSides value={openEdges} onChange={setOpenEdges} />
      )}
      <View className="flex-row gap-3">
        {field(location, 'flex-1')}
        {field(repeats, 'w-24', '×')}
      </View>
      {hasOpenings && measurement.doorways.length > 0 && (
        <Note
          message={`The base leaves out ${counted(measurement.doorways.length, 'doorway')} found on the drawing. If you list doors here, it leaves out those instead.`}
        />
      )}
      {hasOpenings && <OpeningFields form={form} openings={openings} />}
      {canDelete && (
        <Button
          label="Delete measurement"
          icon={Trash2}
          look="danger-outline"
          onPress={remove}
        />
      )}
    </Dialog>
  );
}

/** Edits all of a measurement but its points. A cut-out has no details of its own, so it gives its area's. */
export function MeasurementDetails({
  measurementId,
  ...props
}: Props & { measurementId: string }) {
  const [measurement, item] = useJob(job => {
    const found = job.measurement(
      job.measurement(measurementId)?.cutsOutOf ?? measurementId,
    );
    return [found, found && job.item(found.lineItemId)] as const;
  });
  return measurement && item ? (
    <DetailsForm
      key={measurement.id}
      measurement={measurement}
      item={item}
      {...props}
    />
  ) : null;
}
