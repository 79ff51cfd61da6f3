import type { ReactNode } from 'react';
import { Failed, Waiting } from '../../../shared/ui/kit';
import type { PriceBook } from '../domain/PriceBook';
import { usePriceBook } from '../hooks/usePriceBook';

/** Draws its children once the price book has been read. */
export function WithBook({
  children,
}: {
  children?(book: PriceBook): ReactNode;
}) {
  const { book, error, retry } = usePriceBook();
  if (book) {
    return children?.(book);
  }
  return error ? (
    <Failed title="The price book didn't open" error={error} onRetry={retry} />
  ) : (
    <Waiting label="Opening the price book" />
  );
}
