import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';
import { afterClosing } from './afterClosing';
import { Row } from './Card';
import { DialogFrame, type DialogProps } from './DialogFrame';
import type { Glyph } from './Icon';
import { NoticeLayer } from './NoticeLayer';
import { askFirst } from './notices';
import { UnsavedTextContext } from './typing';

/** Open for as long as it is rendered. Escape and Android's Back close it. */
export function Dialog(props: DialogProps) {
  const hasText = useRef(false);
  const noteText = useCallback(() => (hasText.current = true), []);

  // Back also puts the keyboard away, so one press too many is easy.
  async function onBack() {
    const mustAsk =
      Platform.OS === 'android' && !!props.footer && hasText.current;
    if (
      !mustAsk ||
      (await askFirst({
        title: 'Discard what you typed?',
        action: 'Discard',
        danger: true,
      }))
    ) {
      props.onClose();
    }
  }

  return (
    <UnsavedTextContext value={noteText}>
      <DialogFrame {...props} onBack={onBack} above={<NoticeLayer />} />
    </UnsavedTextContext>
  );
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
