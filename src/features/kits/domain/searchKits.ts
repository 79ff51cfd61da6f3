import type { Trade } from '../../../shared/domain/entities';
import type { Kit } from './Kit';

export interface FoundKit {
  readonly kit: Kit;
  /** The items that the search found, when the kit's name does not explain why it is listed. */
  readonly itemNames: readonly string[];
}

/** So that "2x4" finds "2×4", and "vapor" finds "vapour". */
const plain = (text: string) =>
  text
    .toLowerCase()
    .replace(/(\d) ?[x×] ?(?=\d)/g, '$1x')
    .replace(/ou(?=[rl])/g, 'o');

/** Kits that hold every word, in their own name and trade or in one item. */
export function searchKits(
  kits: readonly Kit[],
  search: string,
  trades: readonly Trade[],
): FoundKit[] {
  const words = plain(search).split(/\s+/);
  const holdsAll = (text: string) =>
    words.every(word => plain(text).includes(word));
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
