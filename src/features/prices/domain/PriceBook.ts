import type { Price } from '../../../shared/domain/entities';
import { searchable, seeking } from '../../../shared/domain/search';

export type PriceFields = Omit<Price, 'id' | 'updatedAt'>;

/** Text as the book keeps it: on one line, with single spaces. */
export const tidied = (text: string): string =>
  text.replace(/[\s\u200B]+/g, ' ').trim();

export type Named = Pick<Price, 'code' | 'section' | 'name' | 'unit'>;

/** A price is known by its code, else by its section, name and unit. */
export const identityOf = ({ code, section, name, unit }: Named): string =>
  (code ?? `${section ?? ''}\n${name}\n${unit}`).toLowerCase();

/**
 * Two suppliers can use one code, and then the name tells their products apart. Leading zeros do
 * not, since a workbook that shows 000123 often stores 123.
 */
export const productOf = (price: Named): string =>
  `${identityOf(price).replace(/^0+(?=\d+$)/, '')}\n${price.name.toLowerCase()}`;

interface Entry {
  readonly price: Price;
  /** What it is searched and sorted by. */
  readonly words: string;
}

const entryOf = (price: Price): Entry => ({
  price,
  words: searchable(
    `${price.section ?? ''}\n${price.name}\n${price.code ?? ''}`,
  ),
});

/** Every price, by section and then by name. A change gives a new book. */
export class PriceBook {
  static readonly EMPTY = new PriceBook([]);

  readonly prices: readonly Price[];
  /** Each is made when first needed: listing and searching use neither. */
  private byId?: Map<string, Price>;
  private byIdentity?: Map<string, Price[]>;

  private constructor(private readonly entries: readonly Entry[]) {
    this.prices = entries.map(({ price }) => price);
  }

  with(prices: readonly Price[]): PriceBook {
    return new PriceBook(
      this.entriesBut(prices)
        .concat(prices.map(entryOf))
        .sort((a, b) => (a.words < b.words ? -1 : Number(a.words > b.words))),
    );
  }

  without(prices: readonly Price[]): PriceBook {
    return new PriceBook(this.entriesBut(prices));
  }

  price(id: string | null): Price | undefined {
    this.byId ??= new Map(this.prices.map(price => [price.id, price]));
    return id === null ? undefined : this.byId.get(id);
  }

  known(identity: string): readonly Price[] {
    if (!this.byIdentity) {
      this.byIdentity = new Map();
      for (const price of this.prices) {
        const alike = this.byIdentity.get(identityOf(price)) ?? [];
        alike.push(price);
        this.byIdentity.set(identityOf(price), alike);
      }
    }
    return this.byIdentity.get(identity) ?? [];
  }

  /** How many prices each section has. */
  sections(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const { section } of this.prices) {
      if (section) {
        counts.set(section, (counts.get(section) ?? 0) + 1);
      }
    }
    return counts;
  }

  /** Prices that have every word, in any order, in their name, code or section. */
  search(text: string, section: string | null = null): readonly Price[] {
    const isSought = seeking(tidied(text));
    return this.entries
      .filter(
        ({ price, words }) =>
          (section === null || price.section === section) && isSought(words),
      )
      .map(({ price }) => price);
  }

  private entriesBut(prices: readonly Price[]): Entry[] {
    const ids = new Set(prices.map(({ id }) => id));
    return this.entries.filter(({ price }) => !ids.has(price.id));
  }
}
