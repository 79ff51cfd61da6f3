import { Button } from '../kit';

/** The footer of a dialog that has one thing to do. */
export function FormButtons({
  action,
  onPress,
  onCancel,
}: {
  action: string;
  onPress(): void;
  onCancel(): void;
}) {
  return (
    <>
      <Button label="Cancel" className="grow" onPress={onCancel} />
      <Button
        label={action}
        look="primary"
        className="grow"
        onPress={onPress}
      />
    </>
  );
}
