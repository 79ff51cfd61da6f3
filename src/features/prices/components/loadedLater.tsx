import { lazy, Suspense } from 'react';
import type { LineItem } from '../../../shared/domain/entities';
import { Fold, Waiting } from '../../../shared/ui/kit';

const ItemLink = lazy(() => import('./ItemLink'));
const Repricing = lazy(() => import('./Repricing'));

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
      <Suspense fallback={<Waiting />}>
        <ItemLink item={item} />
      </Suspense>
    </Fold>
  );
}

/** Reprices the open project's linked items, after showing the differences. */
export function RepriceFromBook({ onClose }: { onClose(): void }) {
  return (
    <Suspense>
      <Repricing onClose={onClose} />
    </Suspense>
  );
}
