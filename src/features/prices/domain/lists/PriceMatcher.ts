import type { Price } from '../../../../shared/domain/entities';
import {
  identityOf,
  productOf,
  type Named,
  type PriceBook,
} from '../PriceBook';

/** What it means when a code comes with another name than it had. */
export type ReusedCodes = 'other product' | 'renamed';

export interface ReusedCode {
  readonly code: string;
  readonly was: string;
  readonly name: string;
}

/** Finds the book's price for each row of a list, in order. A row takes over one of another name only when told to. */
export class PriceMatcher {
  readonly reused: ReusedCode[] = [];
  private readonly products: Map<string, Price>;
  private readonly placesSeen = new Map<string, string>();
  private readonly namesSeen = new Map<string, string>();

  constructor(
    private readonly book: PriceBook,
    private readonly meaning: ReusedCodes = 'other product',
  ) {
    this.products = new Map(book.prices.map(each => [productOf(each), each]));
  }

  /** `repeats` is the place of an earlier row for the same price. */
  match(row: Named, place: string): { old?: Price; repeats?: string } {
    const { code, name } = row;
    const [identity, product] = [identityOf(row), productOf(row)];
    const repeats = this.placesSeen.get(product);
    if (repeats) {
      return { repeats };
    }
    const known = this.book.known(identity);
    const old = this.products.get(product);
    const earlier = this.placesSeen.get(identity);
    const was = known[0]?.name ?? this.namesSeen.get(identity);
    this.placesSeen.set(product, place).set(identity, earlier ?? place);
    this.namesSeen.set(identity, name);
    if (code && was && !old) {
      this.reused.push({ code, was, name });
    }
    // With several under one code, nothing says which of them was renamed.
    return this.meaning === 'renamed' && known.length < 2
      ? { old: old ?? known[0], repeats: earlier }
      : { old };
  }
}
