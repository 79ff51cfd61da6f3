import type { Price } from '../../../../shared/domain/entities';
import { LIMITS } from '../../../../shared/domain/limits';
import { settle } from '../../../../shared/domain/numbers/decimal';
import {
  readUnsigned,
  type DecimalMark,
} from '../../../../shared/domain/numbers/parseNumber';
import {
  isKnownUnit,
  type Amount,
} from '../../../../shared/domain/units/units';
import {
  currencyIn,
  decimalMarkOf,
  filledCells,
  isAmount,
  readAmount,
  textOf,
  type Row,
} from './cells';
import type { Role } from './columns';
import type { Table } from './tables';
import {
  isUnitLabel,
  readUnit,
  withoutPer,
  type MeaningOfM,
} from './unitLabels';

/** A price as its row gives it. What the list does not say is undefined. */
export interface Listed {
  readonly code: string | null;
  readonly name: string;
  readonly amount: number;
  readonly section?: string;
  readonly unit?: string;
  readonly currency?: string;
  readonly basis?: Price['basis'];
  readonly covers?: Amount;
}

export interface Skip {
  readonly name: string;
  readonly reason: string;
  /** The cell or row that the reason is about. */
  readonly detail?: string;
}

/** The user's answers to what a list leaves in doubt. */
export interface Readings {
  readonly mark?: DecimalMark;
  readonly m?: MeaningOfM;
}

const TOTAL = /^(sub|grand)?[ -]?totals?:?$/i;
const BASES = ['material', 'installed'] as const;

/** The unit in a heading such as "Price per 100" or "Cost ($/SF)". */
function perIn(heading: string): string {
  const per = /(?:\bper |\/ ?)([^()/]+)/i.exec(heading)?.[1].trim() ?? '';
  return (isUnitLabel(per) && !/^unit/i.test(per)) || /^1,?00/.test(per)
    ? per
    : '';
}

function coversIn(text: string, mark: DecimalMark): Amount | undefined {
  const [, figure = '', label = ''] = /^([\d.,]+) ?(\D.*)$/.exec(text) ?? [];
  const value = readUnsigned(figure, mark);
  const { count, unit } = readUnit(label, 'metre');
  return value && value <= LIMITS.typedNumber && unit && isKnownUnit(unit)
    ? { value: value * count, unit }
    : undefined;
}

/** Reads a table's rows, which must be given in order: a section row names those below it. */
export class RowReader {
  /** A price that could be read two ways, if the column's other prices do not settle which. */
  readonly doubtfulFigure: string | null;
  hasDoubtfulM = false;
  private section: string | undefined;
  private readonly mark: DecimalMark;
  private readonly heading: { per: string; currency: string | null };
  private readonly doubtfulM: RegExp;

  constructor(
    private readonly table: Table,
    private readonly delimiter: string | null,
    private readonly readings: Readings,
  ) {
    const { rows, headings, columns, tab } = table;
    const { mark, doubt } = decimalMarkOf(
      rows.map(row => this.cell(row, 'price')),
      delimiter,
    );
    this.doubtfulFigure = doubt;
    this.mark = (doubt && readings.mark) || mark;
    this.section = tab ?? undefined;
    const heading = headings[columns.price ?? -1] ?? '';
    this.heading = { per: perIn(heading), currency: currencyIn(heading) };
    // A small m is metres, except in a list that writes a hundred as a small c.
    this.doubtfulM = rows.some(row => row.cells.includes('c'))
      ? /^m\.?$/i
      : /^M\.?$/;
  }

  /** Null for a section row. */
  read(row: Row): Listed | Skip | null {
    const filled = filledCells(row);
    if (filled.length === 1 && this.isSection(row)) {
      this.section = textOf(filled[0]);
      return null;
    }
    const text = (role: Role) => textOf(this.cell(row, role));
    const [name, code, written] = [text('name'), text('code'), text('price')];
    const skip = (reason: string, detail?: string): Skip => ({
      name: name || textOf(filled[0]),
      reason,
      detail,
    });
    const price = readAmount(this.cell(row, 'price'), this.mark);
    const width = this.table.headings.length;
    // An unquoted 1,250.00 would otherwise be read as 1.
    if (this.delimiter === ',' && width && row.cells.slice(width).join('')) {
      return skip('More cells than headings');
    }
    if (!text('unit') && TOTAL.test(name || code)) {
      return skip('A total');
    }
    if (!price) {
      return skip('No price', written && `“${written}”`);
    }
    if (!name) {
      return skip('No name');
    }
    if (price.amount < 0 || price.amount > LIMITS.typedNumber) {
      return skip(price.amount < 0 ? 'Below zero' : 'Too large', written);
    }

    const labels = [price.per, text('per'), this.heading.per, text('unit')];
    const pers = labels.filter(Boolean).map(label => this.per(label));
    const count = pers.find(per => per.count > 1)?.count ?? 1;
    const unit = pers.find(per => per.unit)?.unit;
    const currency = text('currency');
    return {
      code: code || null,
      name,
      amount: settle(price.amount / count),
      section: text('section') || this.section,
      unit: unit ?? (pers.length > 0 ? 'EA' : undefined),
      currency: /^[a-z]{3}$/i.test(currency)
        ? currency.toUpperCase()
        : this.currencyOf(currency || written),
      basis: BASES.find(basis => basis === text('basis').toLowerCase()),
      covers: text('covers') ? coversIn(text('covers'), this.mark) : undefined,
    };
  }

  private cell(row: Row, role: Role) {
    const index = this.table.columns[role];
    return index === undefined ? '' : (row.cells[index] ?? '');
  }

  /** In a list of only names and prices, a lone name is an item with no price. */
  private isSection(row: Row): boolean {
    const { code, unit, section } = this.table.columns;
    return section === undefined
      ? (code ?? unit) !== undefined &&
          !row.cells.some(isAmount) &&
          !this.cell(row, 'price') &&
          !this.cell(row, 'unit')
      : this.cell(row, 'section') !== '';
  }

  private per(label: string) {
    const isDoubtful = this.doubtfulM.test(withoutPer(label));
    this.hasDoubtfulM ||= isDoubtful;
    return readUnit(label, (isDoubtful && this.readings.m) || 'metre');
  }

  private currencyOf(written: string): string | undefined {
    const own = currencyIn(written);
    return (
      (own === '$' ? null : own) ?? this.heading.currency ?? own ?? undefined
    );
  }
}
