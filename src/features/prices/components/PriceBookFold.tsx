import type { LineItem } from '../../../shared/domain/entities';
import { Fold, Waiting } from '../../../shared/ui/kit';
import { onDemand } from '../../../shared/ui/onDemand';

const ItemLink = onDemand(() => import('./ItemLink'), <Waiting />);

/** For the item editor. The book is read only once the fold is opened. */
export function PriceBookFold({ item }: { item: LineItem }) {
  return (
    <Fold
      title="Price book link"
      summary={
        item.priceId
          ? 'Linked to a price'
          : 'Take a price from your book, or save this one'
      }
    >
      <ItemLink item={item} />
    </Fold>
  );
}
