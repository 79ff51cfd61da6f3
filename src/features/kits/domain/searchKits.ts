import type { Trade } from '../../../shared/domain/entities';
import { searchable, seeking } from '../../../shared/domain/search';
import type { Kit } from './Kit';

interface FoundKit {
  readonly kit: Kit;
  /** The items that the search found, when the kit's name does not explain why it is listed. */
  readonly itemNames: readonly string[];
}

/** So that "vapor" finds "vapour". */
const plain = (text: string) => searchable(text).replace(/ou(?=[rl])/g, 'o');

/** Kits that hold every word, in their own name and trade or in one item. */
export function searchKits(
  kits: readonly Kit[],
  search: string,
  trades: readonly Trade[],
): FoundKit[] {
  const isSought = seeking(plain(search));
  const holdsAll = (text: string) => isSought(plain(text));
  return kits.flatMap(kit => {
    const title = `${kit.name} ${trades.find(({ id }) => id === kit.tradeId)?.name ?? ''}`;
    if (holdsAll(title)) {
      return { kit, itemNames: [] };
    }
    const itemNames = kit.items
      .map(({ name }) => name)
      .filter(name => holdsAll(`${title} ${name}`));
    return itemNames.length > 0 ? { kit, itemNames } : [];
  });
}
