import { useState } from 'react';
import { View } from 'react-native';
import { locationNamed } from '../../../shared/domain/job/locations';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { Button, Chip, Dialog, Field } from '../../../shared/ui/kit';
import { useChoices } from '../hooks/useChoices';

const MOST_OFFERED = 24;

/** Sets the location that every new measurement takes, until it is changed. */
export function LocationDialog({ onClose }: { onClose(): void }) {
  const job = useJob(open => open);
  const { location, choose } = useChoices(choices => ({
    location: choices.location,
    choose: choices.set,
  }));
  const [text, setText] = useState(location ?? '');
  const [known] = useState(() =>
    [
      ...new Set(
        job.contents.measurements.flatMap(each => each.location ?? []),
      ),
    ].slice(-MOST_OFFERED),
  );
  const take = (typed: string) => {
    choose({ location: locationNamed(job, typed.trim()) });
    onClose();
  };
  const footer = (
    <>
      {location !== null && (
        <Button label="No location" className="grow" onPress={() => take('')} />
      )}
      <Button
        label="Save"
        look="primary"
        className="grow"
        onPress={() => take(text)}
      />
    </>
  );
  return (
    <Dialog title="Where are you measuring?" footer={footer} onClose={onClose}>
      <Field
        label="Location"
        hint="A phase, floor or room. New measurements take it, and the bid can total by it."
        placeholder="Such as Level 2"
        autoFocus
        maxLength={100}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => take(text)}
      />
      {known.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {known.map(name => (
            <Chip
              key={name}
              label={name}
              selected={name === location}
              onPress={() => take(name)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}
