import ChevronDown from 'lucide-react-native/icons/chevron-down';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  afterClosing,
  Button,
  Dialog,
  Dot,
  Icon,
  Tappable,
  Text,
} from '../../../../shared/ui/kit';
import { useChoices } from '../../hooks/useChoices';
import { useItemPicking } from '../../hooks/useItemPicking';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { useActiveItem, useSoFar } from '../../hooks/useTarget';
import { ItemList } from './ItemList';
import { NO_ITEMS } from './ItemPanel';
import { JustMeasureRow } from './JustMeasureRow';
import { NewItemDialog } from './NewItemDialog';
import { Swatch } from './Swatch';

function ItemPicker({ onClose }: { onClose(): void }) {
  const picking = useItemPicking(useOpenSheet().sheet.id);
  const [isMaking, setMaking] = useState(false);
  const closing =
    <Given extends unknown[]>(action: (...given: Given) => void) =>
    (...given: Given) => {
      onClose();
      afterClosing(() => action(...given));
    };
  const footer = (
    <>
      <Button
        label="New item"
        icon={Plus}
        className="grow"
        onPress={() => setMaking(true)}
      />
      <Button
        label="Add from cost kit"
        icon={PackagePlus}
        className="grow"
        onPress={closing(picking.addKit)}
      />
    </>
  );
  return (
    <Dialog
      title="Measure for"
      content="list"
      footer={footer}
      onClose={onClose}
    >
      <JustMeasureRow
        isOn={picking.isJustMeasuring}
        onPress={closing(picking.justMeasure)}
      />
      <ItemList
        items={picking.items}
        activeId={picking.activeId}
        whenEmpty={NO_ITEMS}
        onPick={closing(picking.pick)}
        onEdit={closing(picking.edit)}
      />
      {isMaking && (
        <NewItemDialog
          kind={picking.kind}
          onMade={closing(picking.pick)}
          onClose={() => setMaking(false)}
        />
      )}
    </Dialog>
  );
}

/** Says which item the next shape goes to, and opens the picker. */
export function ActiveItem({ isCompact }: { isCompact?: boolean }) {
  const kind = useChoices(choices => choices.kind);
  const isMeasuring = useChoices(choices => choices.tool === kind);
  const { item, look, colour, isJustMeasuring, ...active } =
    useActiveItem(kind);
  // "Length 1" means something only once the tool that would make it is in hand.
  const isChosen = !!item || isJustMeasuring || isMeasuring;
  const name = isChosen ? active.name : 'No item chosen';
  const soFar = useSoFar(isCompact ? undefined : item?.id);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`Active item: ${name}`}
        className={`h-11 flex-row items-center gap-2 rounded-xl border border-line px-3 ${isCompact ? 'max-w-56' : ''}`}
        onPress={() => setOpen(true)}
      >
        {look ? (
          <Swatch kind={kind} look={look} />
        ) : (
          isChosen && <Dot colour={colour} />
        )}
        <Text weight="semibold" numberOfLines={1} className="shrink grow">
          {name}
        </Text>
        {!isCompact && isChosen && (
          <Text variant="caption" tone="soft" figures className="shrink-0">
            {soFar
              ? `${soFar} so far`
              : isJustMeasuring
                ? 'Saves nothing'
                : 'New'}
          </Text>
        )}
        <Icon glyph={ChevronDown} size={18} />
      </Tappable>
      {isOpen && <ItemPicker onClose={() => setOpen(false)} />}
    </>
  );
}
