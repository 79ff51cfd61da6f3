import { useMemo, useState } from 'react';
import { timestamp, type OwnKit } from '../../../shared/domain/entities';
import {
  parsePercent,
  parseUnitCost,
  type Parser,
} from '../../../shared/domain/numbers/parseNumber';
import { pricedAt } from '../../../shared/domain/pricing/unitCost';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { askFirst, parseName, showToast } from '../../../shared/ui/kit';
import { blankItem, originsIn } from '../domain/newKitItems';
import type { OwnItem } from '../domain/ownKits';
import { tickable, withoutUnticked } from '../domain/ticking';
import { useOwnKits } from './useOwnKits';
import { useTicks } from './useTicks';

/** A draft of one of the user's kits: its name, each item's name, price, waste and tick, and new items. */
export function useKitEditor(kit: OwnKit, onClose: () => void) {
  const notation = useNotation();
  const own = useOwnKits();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [extras, setExtras] = useState<readonly OwnItem[]>([]);
  const origins = useMemo(() => originsIn(kit), [kit]);
  const drafted = [...kit.items, ...extras];
  const choices = tickable(drafted);
  const ticks = useTicks(choices);

  /** `typed` is undefined until the text has changed, so that an untouched price keeps its parts. */
  const entry = <T>(key: string, stored: string, parse: Parser<T>) => {
    const value = texts[key] ?? stored;
    const parsed = parse(value, notation.decimalMark);
    return {
      typed: parsed.ok && value !== stored ? parsed.value : undefined,
      isWrong: !parsed.ok,
      field: {
        value,
        problem: parsed.ok || !(key in texts) ? null : parsed.problem,
        onChangeText: (text: string) =>
          setTexts(now => ({ ...now, [key]: text })),
      },
    };
  };

  const kitName = entry('name', kit.name, parseName);
  const rows = choices.map(item => ({
    item,
    isNew: extras.includes(item),
    name: entry(`${item.id} name`, item.name, parseName),
    cost: entry(
      `${item.id} cost`,
      item.unitCost === null ? '' : notation.editable(item.unitCost, 2),
      parseUnitCost,
    ),
    waste: entry(
      `${item.id} waste`,
      notation.editable(item.wastePct),
      parsePercent,
    ),
  }));

  const save = () => {
    const wrong = rows.find(
      ({ item, name, cost, waste }) =>
        !ticks.unticked.has(item.id) &&
        [name, cost, waste].some(({ isWrong }) => isWrong),
    );
    if (wrong || kitName.isWrong) {
      showToast(
        wrong
          ? wrong.name.field.value.trim()
            ? `Check “${wrong.name.field.value}” first.`
            : 'Give each item a name first.'
          : 'Give the kit a name first.',
      );
      return;
    }
    const items = drafted.map(item => {
      const row = rows.find(each => each.item === item);
      return {
        ...item,
        name: row?.name.typed ?? item.name,
        wastePct: row?.waste.typed ?? item.wastePct,
        ...(row?.cost.typed !== undefined && pricedAt(row.cost.typed)),
      };
    });
    own.save({
      ...kit,
      name: kitName.typed ?? kit.name,
      items: withoutUnticked(items, ticks.unticked),
      updatedAt: timestamp(),
    });
    showToast('Kit saved');
    onClose();
  };

  const remove = async () => {
    if (
      await askFirst({
        title: `Delete “${kit.name}”?`,
        message: 'Projects that used this kit keep their items.',
        action: 'Delete',
        danger: true,
      })
    ) {
      own.remove(kit);
      showToast('Kit deleted');
      onClose();
    }
  };

  const close = async () => {
    const isChanged = Object.keys(texts).length + ticks.unticked.size > 0;
    if (
      !isChanged ||
      (await askFirst({
        title: 'Discard your changes?',
        action: 'Discard',
        danger: true,
      }))
    ) {
      onClose();
    }
  };

  return {
    kitName,
    rows,
    ticks,
    origins,
    addItem: () =>
      setExtras([...extras, blankItem({ ...kit, items: drafted }, origins[0])]),
    changeItem: (id: string, fields: Partial<OwnItem>) =>
      setExtras(now =>
        now.map(item => (item.id === id ? { ...item, ...fields } : item)),
      ),
    save,
    remove,
    close,
  };
}
