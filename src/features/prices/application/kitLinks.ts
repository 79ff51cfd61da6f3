import type { Desk } from '../../../shared/application/Desk';
import { toPut, toRemove } from '../../../shared/application/ports/RecordStore';
import type { SaveQueue } from '../../../shared/application/SaveQueue';
import type { LineItem, Price } from '../../../shared/domain/entities';
import { takePrice, type Priceable } from '../domain/takePrice';

type Template = Priceable & Pick<LineItem, 'id' | 'kitItemId' | 'measureOnly'>;

export interface LinkableKit {
  readonly id: string;
  readonly currency: string;
  readonly items: readonly Template[];
}

/** By the id of the kit item. */
type LinkedPrices = ReadonlyMap<string, Price>;

/** Has the kit item that this item came from take its link, or lack of one, into the next job. Undo and Redo count too. */
export function rememberLink(
  saves: SaveQueue,
  desk: Desk,
  item: LineItem,
): void {
  const id = item.kitItemId;
  if (!id) {
    return;
  }
  let { priceId } = item;
  const write = () =>
    saves.save([
      priceId
        ? toPut('priceLinks', { id, priceId })
        : toRemove('priceLinks', id),
    ]);
  write();
  const stop = desk.subscribe(() => {
    const now = desk.projectId === item.projectId && desk.job.item(item.id);
    if (!now) {
      stop();
    } else if (now.priceId !== priceId) {
      priceId = now.priceId;
      write();
    }
  });
}

export async function readLinkedPrices(
  saves: SaveQueue,
  items: readonly Template[],
): Promise<LinkedPrices> {
  const links = await saves.list('priceLinks');
  const prices = new Map<string, Price>();
  for (const item of items) {
    const { priceId } = links.find(({ id }) => id === item.kitItemId) ?? item;
    const price = priceId && (await saves.get('prices', priceId));
    if (price && !item.measureOnly) {
      prices.set(item.id, price);
    }
  }
  return prices;
}

/** A price that needs a question answered, such as an exchange rate, is linked but not taken. */
export const atLinkedPrices = <K extends LinkableKit>(
  kit: K,
  prices: LinkedPrices | undefined,
): K => ({
  ...kit,
  items: kit.items.map(item => {
    const price = prices?.get(item.id);
    if (!price) {
      return item;
    }
    const priced = price.currency === kit.currency && takePrice(item, price, 1);
    return typeof priced === 'object' ? priced : { ...item, priceId: price.id };
  }),
});
