import { TAPE_UNITS } from '../../../../shared/domain/units/units';
import {
  Button,
  Dialog,
  Field,
  LENGTH_KEYBOARD,
  Note,
  Segmented,
} from '../../../../shared/ui/kit';
import {
  useKnownDistance,
  type KnownDistanceOptions,
} from '../../hooks/useKnownDistance';

const UNITS = TAPE_UNITS.map(value => ({ value, label: value }));

export function KnownDistanceDialog({
  onClose,
  ...options
}: KnownDistanceOptions & { onClose(): void }) {
  const { field, unit, setUnit, echo, advice, effect, query, save } =
    useKnownDistance(options);
  const isCheck = options.purpose !== 'calibrate';
  const answers = query?.answers ?? [
    { label: isCheck ? 'Check scale' : 'Save scale', run: save },
  ];
  const footer = answers.map(({ label, run }, index) => (
    <Button
      key={label}
      label={label}
      look={index === answers.length - 1 ? 'primary' : 'outline'}
      className="max-w-full grow"
      onPress={run}
    />
  ));
  return (
    <Dialog title="How long is that?" footer={footer} onClose={onClose}>
      <Field
        label="Known distance"
        autoFocus
        hint={echo ?? 'As the plan prints it, such as 24\'-6" or 3600 mm'}
        blurOnSubmit={false}
        onSubmitEditing={save}
        {...LENGTH_KEYBOARD}
        {...field}
      />
      <Segmented
        label="Unit, if you type none"
        options={UNITS}
        value={unit}
        onChange={setUnit}
      />
      {query && <Note warning message={query.message} />}
      {effect ? (
        <Note
          warning
          message={`This changes what is measured here: ${effect}.`}
        />
      ) : null}
      {advice ? <Note message={advice} /> : null}
    </Dialog>
  );
}
