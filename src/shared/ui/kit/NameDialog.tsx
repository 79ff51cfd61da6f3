import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { parseName, useEntry } from './ValueField';

/** Asks for one name. */
export function NameDialog({
  title,
  name = '',
  onSave,
  onClose,
}: {
  title: string;
  name?: string;
  onSave(name: string): void;
  onClose(): void;
}) {
  const entry = useEntry(name, parseName);
  const save = () => {
    const parsed = entry.check();
    if (parsed.ok) {
      onSave(parsed.value);
      onClose();
    }
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Button label="Save" look="primary" className="grow" onPress={save} />
      }
    >
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        maxLength={200}
        onSubmitEditing={save}
        {...entry.field}
      />
    </Dialog>
  );
}
