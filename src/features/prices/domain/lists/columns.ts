import { filledCells, isAmount, textOf, type Cell, type Row } from './cells';
import { isUnitLabel } from './unitLabels';

/** For each role, the headings that mean it, surest first. The last of three is only a likeness. */
const HEADINGS = {
  price: [
    /^(your|net|trade|contract|our) (unit )?(price|cost)$/,
    /^((unit|material) ?)?(price|cost|rate)( each| per unit)?$|^(einzel|einheits)?preis$|^prix( unitaire)?$|^precio( unitario)?$|^prijs$|^prezzo$/,
    /^(?!.*\b(total|ext|extended|extension|date|code|change|old)\b|(vat|tax|discount) |price (unit|uom|per|basis|type)$).*\b(prices?|cost|rate|preis|prix|precio)\b/,
  ],
  code: [
    /^((item|product|part|article|stock|material|supplier|catalog|catalogue|cat) ?(code|number|no|nr|num|id|#)|sku( #| no)?|code( no)?|art(ikel)? ?(nr|nummer)|código|référence)$/,
    /^(ref|reference|id|model|upc|ean|cost code)$/,
  ],
  section: [
    /^(section|category|group|division|trade|department|kategorie|warengruppe)( name| description)?$/,
    /^(product|item) (category|group)$/,
  ],
  name: [
    /^((item|product|material|part|work) ?)?(name|description|desc)$|^(bezeichnung|beschreibung|désignation|descripción|omschrijving|descrizione)$/,
    /^(items?|products?|materials?|article|artikel|particulars|title)$/,
    /\b(description|name|item|product)\b/,
  ],
  unit: [
    /^(units?( name| of measure(ment)?)?|uom|u o m|u m|um|einheit|unité|unidad|eenheid|unità)$/,
    /^((sell|selling|sales|order|stock|purchase) (unit|uom)|sold by|measure)$/,
  ],
  per: [/^(per|(price|priced|pricing) (per|unit|uom)|preiseinheit)$/],
  currency: [/^(currency|curr|währung)$/],
  basis: [/^(price )?basis$/],
  covers: [/^(covers|coverage)$/],
};

export type Role = keyof typeof HEADINGS;

/** Which column, counted from 0, holds what. */
export type Columns = Readonly<Partial<Record<Role, number>>>;

const ROLES = Object.keys(HEADINGS) as Role[];
const SAMPLE_ROWS = 200;
const LONGEST_HEADING = 60;

const wordsOf = (heading: Cell) =>
  textOf(heading)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s.:_/()*$€£-]+/g, ' ')
    .trim();

/** How many roles a row's cells name, surely and by likeness. */
export function headingsIn(row: Row): { sure: number; likely: number } {
  const words = filledCells(row)
    .filter(cell => textOf(cell).length <= LONGEST_HEADING)
    .map(wordsOf);
  const named = (tiers: number) =>
    ROLES.filter(role =>
      HEADINGS[role]
        .slice(0, tiers)
        .some(heading => words.some(word => heading.test(word))),
    ).length;
  return { sure: named(2), likely: named(3) };
}

const shareOf = (cells: readonly Cell[], holds: (cell: Cell) => boolean) =>
  cells.filter(holds).length / Math.max(1, cells.length);

/** 1, 2, 3 is no code: the next supplier's list would overwrite this one's prices. */
const isNumbering = (cells: readonly Cell[]) =>
  cells.length > 0 &&
  cells
    .slice(0, 3)
    .every((cell, index) => textOf(cell).replace(/\.$/, '') === `${index + 1}`);

/** Proposes columns by their headings, and where those say nothing, by what they hold. */
export function proposeColumns(
  headings: readonly Cell[],
  rows: readonly Row[],
  mayGuessPrice: boolean,
): Columns {
  const sample = rows
    .slice(0, SAMPLE_ROWS)
    .filter(row => filledCells(row).length > 1);
  const width = Math.max(headings.length, ...sample.map(r => r.cells.length));
  let free = Array.from({ length: width }, (_, index) => ({
    index,
    words: wordsOf(headings[index] ?? ''),
    cells: sample.map(row => row.cells[index] ?? '').filter(c => c !== ''),
  }));
  type Column = (typeof free)[number];
  const columns: Partial<Record<Role, number>> = {};
  const give = (role: Role, column: Column | undefined) => {
    if (column && columns[role] === undefined) {
      columns[role] = column.index;
      free = free.filter(other => other !== column);
    }
  };
  const holdsAmounts = ({ cells }: Column) => shareOf(cells, isAmount) >= 0.5;
  const letters = ({ cells }: Column) =>
    cells.join('').replace(/\d/g, '').length;

  for (const tier of [0, 1, 2]) {
    for (const role of ROLES) {
      const fits = (column: Column) =>
        tier === 0 ||
        (role === 'code'
          ? !isNumbering(column.cells)
          : role !== 'name' || !holdsAmounts(column));
      give(
        role,
        free.find(
          column => HEADINGS[role][tier]?.test(column.words) && fits(column),
        ),
      );
    }
  }
  give(
    'unit',
    free.find(({ cells }) => shareOf(cells, c => isUnitLabel(textOf(c))) > 0.5),
  );
  if (mayGuessPrice) {
    give('price', free.filter(holdsAmounts).at(-1));
  }
  give(
    'name',
    free
      .filter(column => column.cells.length > 0 && !holdsAmounts(column))
      .sort((a, b) => letters(b) - letters(a))[0],
  );
  // Beside a description, "Item" holds the code. So may the first column of cells with no headings.
  give(
    'code',
    free.find(
      ({ index, words, cells }) =>
        (words ? /^(item|part|article|product)$/.test(words) : index === 0) &&
        shareOf(cells, cell => /\d/.test(textOf(cell))) > 0.5 &&
        new Set(cells).size === cells.length &&
        !isNumbering(cells),
    ),
  );
  return columns;
}
