import { Button, Dialog, Progress } from '../../../shared/ui/kit';

export interface FileWork {
  readonly title: string;
  readonly label: string;
  readonly fraction: number;
  cancel(): void;
}

export function FileProgress({ title, label, fraction, cancel }: FileWork) {
  return (
    <Dialog
      title={title}
      onClose={cancel}
      footer={<Button label="Cancel" onPress={cancel} />}
    >
      <Progress label={label} fraction={fraction} />
    </Dialog>
  );
}
