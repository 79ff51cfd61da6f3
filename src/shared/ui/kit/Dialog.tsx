import { afterClosing } from './afterClosing';
import { Row } from './Card';
import { DialogFrame, type DialogProps } from './DialogFrame';
import type { Glyph } from './Icon';
import { NoticeLayer } from './NoticeLayer';

/** Open for as long as it is rendered. Escape and Android's Back close it. */
export function Dialog(props: DialogProps) {
  return <DialogFrame {...props} above={<NoticeLayer />} />;
}

export interface MenuEntry {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: Glyph;
  readonly danger?: boolean;
  readonly disabled?: boolean;
  onPress(): void;
}

export function Menu({
  title,
  entries,
  onClose,
}: {
  title: string;
  entries: readonly (MenuEntry | false | null)[];
  onClose(): void;
}) {
  return (
    <Dialog title={title} onClose={onClose} content="rows">
      {entries.map(
        (entry, index) =>
          entry && (
            <Row
              key={index}
              {...entry}
              trailing={null}
              onPress={() => {
                onClose();
                afterClosing(entry.onPress);
              }}
            />
          ),
      )}
    </Dialog>
  );
}
