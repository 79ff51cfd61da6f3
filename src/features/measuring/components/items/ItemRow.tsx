import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import Link2 from 'lucide-react-native/icons/link-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';
import type { LineItem } from '../../../../shared/domain/entities';
import type { ItemLook } from '../../../../shared/domain/markup/looks';
import { isUnpriced } from '../../../../shared/domain/quantities/Line';
import { measuredText } from '../../../../shared/domain/quantities/working';
import { unitOf } from '../../../../shared/domain/units/units';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { useNotation, useTrade } from '../../../../shared/ui/hooks/useServices';
import {
  Dot,
  Icon,
  IconButton,
  onSpace,
  Tappable,
  Text,
} from '../../../../shared/ui/kit';
import { useVisibility } from '../../hooks/useVisibility';
import { IconSwitch } from '../IconSwitch';
import { Swatch } from './Swatch';

/** On its own, so that only this text is drawn again while a drag moves it. */
function Figures({ itemId }: { itemId: string }) {
  const notation = useNotation();
  return useJob(job => {
    const line = job.line(itemId);
    if (!line) {
      return '';
    }
    const { item, quantity, extended } = line;
    const measured = measuredText(line, notation);
    if (extended === null) {
      return isUnpriced(item) ? `${measured} · Unpriced` : measured;
    }
    // The cost is that of the quantity with waste and in whole packs, so that one stands beside it.
    const bought = notation.quantity(quantity, item.unit);
    const priced = `${bought} · ${notation.money(extended, job.project.currency)}`;
    return bought === measured
      ? priced
      : `${notation.number(line.measured, unitOf(item.unit).whole ? 0 : 2, 2)} → ${priced}`;
  });
}

interface Props {
  item: LineItem;
  /** How many leaders it stands under. */
  depth: number;
  height: number;
  look: ItemLook;
  isActive: boolean;
  onPick(item: LineItem): void;
  /** Without it, the row only picks. */
  onEdit?(item: LineItem): void;
}

export const ItemRow = memo(
  ({ item, depth, height, look, isActive, onPick, onEdit }: Props) => {
    const { isShown, toggle, isolate } = useVisibility(item.id);
    const onlyFollows =
      useJob(job => job.measurementsOf(item.id).length === 0) &&
      item.follows.length > 0;
    const trade = useTrade(item.tradeId);
    // They leave less width, and a name may be cut short where a price may not.
    const hasButtons = !!onEdit && isActive;
    const pick = () => onPick(item);
    return (
      <View
        style={{ height }}
        className={`flex-row items-center border-b border-line pr-1 ${isActive ? 'bg-selected' : 'bg-card'}`}
      >
        <Tappable
          role="radio"
          aria-label={item.name}
          aria-checked={isActive}
          className="h-full flex-1 flex-row items-center gap-2.5"
          style={{ paddingLeft: 14 + 18 * Math.min(depth, 2) }}
          onPress={pick}
          {...onSpace(pick)}
        >
          <View className="w-5 items-center">
            {onlyFollows ? (
              <Dot colour={trade.color} />
            ) : (
              <Swatch kind={item.kind} look={look} />
            )}
          </View>
          <View className="flex-1">
            <Text
              weight="semibold"
              tone={isShown ? 'ink' : 'on-quiet'}
              numberOfLines={hasButtons ? 1 : 2}
            >
              {item.name}
            </Text>
            <Text
              variant="caption"
              tone={isActive ? 'on-selected' : 'soft'}
              figures
              numberOfLines={hasButtons ? 2 : 1}
            >
              <Figures itemId={item.id} />
            </Text>
          </View>
        </Tappable>
        {hasButtons && (
          <>
            <IconButton
              label="Edit item"
              icon={Pencil}
              tone="soft"
              onPress={() => onEdit(item)}
            />
            <IconButton
              label="Isolate"
              accessibilityHint="Hides every other item"
              icon={Focus}
              tone="soft"
              onPress={isolate}
            />
          </>
        )}
        {onEdit &&
          (onlyFollows ? (
            <View className="w-11 items-center">
              <Icon glyph={Link2} tone="soft" size={18} />
            </View>
          ) : (
            <IconSwitch
              label={`Show ${item.name}`}
              icon={isShown ? Eye : EyeOff}
              tone="soft"
              isOn={isShown}
              onFlip={toggle}
            />
          ))}
      </View>
    );
  },
);
