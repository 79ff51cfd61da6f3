import { breathing } from '../../../shared/application/breathing';
import type { Price } from '../../../shared/domain/entities';
import { isKnownUnit } from '../../../shared/domain/units/units';
import {
  PriceMatcher,
  type ReusedCode,
  type ReusedCodes,
} from '../domain/lists/PriceMatcher';
import {
  RowReader,
  type Listed,
  type Readings,
  type Skip,
} from '../domain/lists/readRows';
import { holdsPrices, type Table } from '../domain/lists/tables';
import type { PriceBook, PriceFields } from '../domain/PriceBook';
import { unknownUnits, type UnitMap } from '../domain/unknownUnits';

export interface ImportChoices extends Readings {
  readonly tables: readonly Table[];
  /** These two are for rows that do not say. Unless chosen, a price that is in the book keeps its own. */
  readonly currency?: string;
  readonly basis?: Price['basis'];
  readonly units?: UnitMap;
  readonly reusedCodes?: ReusedCodes;
}

interface Setting {
  readonly book: PriceBook;
  readonly delimiter: string | null;
  readonly usualCurrency: string;
  readonly signal?: { readonly aborted: boolean };
}

export interface Incoming {
  readonly price: PriceFields;
  readonly old: Price | undefined;
}

export interface Skipped extends Skip {
  /** "Row 12", after its tab's name if there are several. */
  readonly place: string;
}

export interface ImportPlan {
  readonly added: Incoming[];
  readonly changed: Incoming[];
  readonly unchanged: Incoming[];
  readonly skipped: Skipped[];
  doubtfulFigure: string | null;
  hasDoubtfulM: boolean;
  readonly reusedCodes: readonly ReusedCode[];
  /** What rows that do not say have been given; undefined if every row says. */
  currency?: string;
  basis?: Price['basis'];
}

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD', 'MXN'];

const isSame = (a: PriceFields, b: PriceFields) =>
  a.amount === b.amount &&
  a.name === b.name &&
  a.section === b.section &&
  a.unit === b.unit &&
  a.currency === b.currency &&
  a.basis === b.basis &&
  a.covers?.value === b.covers?.value &&
  a.covers?.unit === b.covers?.unit;

/** What importing would add, change and skip. It changes nothing. */
export async function planImport(
  choices: ImportChoices,
  { book, delimiter, usualCurrency, signal }: Setting,
): Promise<ImportPlan> {
  const breathe = breathing(signal);
  const mappedBefore = unknownUnits(book.prices);
  const matcher = new PriceMatcher(book, choices.reusedCodes);
  const plan: ImportPlan = {
    added: [],
    changed: [],
    unchanged: [],
    skipped: [],
    doubtfulFigure: null,
    hasDoubtfulM: false,
    reusedCodes: matcher.reused,
  };

  function currencyFor({ currency }: Listed, old: Price | undefined) {
    if (currency && currency !== '$') {
      return currency;
    }
    const likely = old?.currency ?? usualCurrency;
    const given =
      choices.currency ??
      (currency && !DOLLARS.includes(likely) ? 'USD' : likely);
    plan.currency ??= given;
    return given;
  }

  function basisFor({ basis }: Listed, old: Price | undefined) {
    const given = basis ?? choices.basis ?? old?.basis ?? 'material';
    plan.basis ??= basis ? undefined : given;
    return given;
  }

  function coversFor(unit: string, old: Price | undefined) {
    const chosen = isKnownUnit(unit) ? undefined : choices.units?.get(unit);
    const kept = old?.unit === unit ? old.covers : undefined;
    if (
      kept !== undefined &&
      (chosen === undefined || (kept?.value ?? 1) !== 1)
    ) {
      return kept;
    }
    const mapped = chosen === undefined ? mappedBefore.get(unit) : chosen;
    return mapped ? { value: 1, unit: mapped } : null;
  }

  function take(listed: Listed, place: string) {
    const { code, name, amount, section = null, unit: own = 'EA' } = listed;
    const { old, repeats } = matcher.match(
      { code, section, name, unit: own },
      place,
    );
    if (repeats) {
      const reason = code ? 'Repeated code' : 'Repeated name and unit';
      plan.skipped.push({ name, place, reason, detail: repeats });
      return;
    }
    const unit = listed.unit ?? old?.unit ?? own;
    const price = {
      code: old?.code ?? code,
      name,
      amount,
      unit,
      section: section ?? old?.section ?? null,
      currency: currencyFor(listed, old),
      basis: basisFor(listed, old),
      covers: listed.covers ?? coversFor(unit, old),
    };
    const fate = !old ? 'added' : isSame(old, price) ? 'unchanged' : 'changed';
    plan[fate].push({ price, old });
  }

  for (const table of choices.tables.filter(holdsPrices)) {
    const reader = new RowReader(table, delimiter, choices);
    const where = table.tab ? `${table.tab}, row` : 'Row';
    for (const [index, row] of table.rows.entries()) {
      if (index % 200 === 0) {
        await breathe();
      }
      const read = reader.read(row);
      const place = `${where} ${row.number}`;
      if (read && 'reason' in read) {
        plan.skipped.push({ ...read, place });
      } else if (read) {
        take(read, place);
      }
    }
    plan.doubtfulFigure ??= reader.doubtfulFigure;
    plan.hasDoubtfulM ||= reader.hasDoubtfulM;
  }
  return plan;
}
