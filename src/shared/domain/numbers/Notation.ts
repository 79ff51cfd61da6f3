import {
  amountIn,
  degreesOf,
  unitOf,
  type Amount,
  type UnitSystem,
} from '../units/units';
import { roundTo } from './decimal';

/** The one formatter: every screen and export writes its figures and dates through it, in the device's locale. */
export class Notation {
  private readonly formats = new Map<string, Intl.NumberFormat>();
  private readonly locale: string;

  constructor(locale: string) {
    // Fields read back what is written here, and they read Latin digits.
    this.locale = `${locale.split('-u-')[0]}-u-nu-latn`;
  }

  get decimalMark(): '.' | ',' {
    return this.number(1.5).includes(',') ? ',' : '.';
  }

  /** 1,080.5 */
  number(value: number, fewest = 0, most = Math.max(fewest, 4)): string {
    return this.write(value, fewest, most);
  }

  /** A number as a field shows it for editing: no grouping. */
  editable(value: number, fewest = 0, most = 6): string {
    return this.write(value, fewest, most, { useGrouping: false });
  }

  /** A length as a field shows it for editing, in a form that `lengthParser` reads back. */
  editableLength({ value, unit }: Amount): string {
    const isInSixteenths = Number.isInteger(roundTo(value * 192, 6));
    return unit === 'ft' && isInSixteenths && !Number.isInteger(value)
      ? feetAndInches(value, 16)
      : `${this.editable(value)} ${unit}`;
  }

  /** $1,270.50 */
  money(value: number, currency: string): string {
    return this.write(value, 2, 2, { style: 'currency', currency });
  }

  /** $, to stand beside a field. */
  currencySign(currency: string): string {
    return this.write(0, 0, 0, { style: 'currency', currency })
      .replace('0', '')
      .trim();
  }

  /** $0.145 */
  unitCost(value: number, currency: string): string {
    return this.write(value, 2, 6, { style: 'currency', currency });
  }

  /** 9.09% */
  percent(value: number, most = 2): string {
    return `${this.number(value, 0, most)}%`;
  }

  /** 20.00 LF, 7 EA, 33.75 sheets */
  quantity(value: number, unit: string): string {
    const { dimension, whole, plural } = unitOf(unit);
    const isRound =
      (whole || dimension === 'count') && Number.isInteger(roundTo(value, 6));
    const figure = this.write(value, isRound ? 0 : 2, 2);
    return `${figure} ${figure === '1' ? unit : (plural ?? unit)}`;
  }

  /** A size as it was given (8 ft, 16 in, 32 SF), with odd feet as feet and inches. */
  amount({ value, unit }: Amount): string {
    if (unit === 'ft' && roundTo(value, 2) !== roundTo(value, 6)) {
      return feetAndInches(value, 16);
    }
    return `${this.number(value)} ${value === 1 ? unit : (unitOf(unit).plural ?? unit)}`;
  }

  /** A distance as a drawing prints it: 12'-6 1/2" or 3.6 m. */
  distance(length: Amount, system: UnitSystem, partsOfInch = 8): string {
    return system === 'imperial'
      ? feetAndInches(amountIn(length, 'ft'), partsOfInch)
      : `${this.number(amountIn(length, 'm'), 0, 3)} m`;
  }

  /** 6:12, or 26.6° */
  pitch(rise: number, system: UnitSystem): string {
    return system === 'imperial'
      ? `${this.number(rise, 0, 2)}:12`
      : `${this.number(degreesOf(rise), 0, 1)}°`;
  }

  /** January 9, 2027, or 9. Januar 2027: with the month in words, so that it reads one way only. */
  date(day: Date): string {
    return day.toLocaleDateString(this.locale, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  }

  private write(
    value: number,
    fewest: number,
    most: number,
    options: Intl.NumberFormatOptions = {},
  ): string {
    const key = `${fewest} ${most} ${options.currency} ${options.useGrouping}`;
    let format = this.formats.get(key);
    if (!format) {
      format = new Intl.NumberFormat(this.locale, {
        ...options,
        minimumFractionDigits: fewest,
        maximumFractionDigits: most,
      });
      this.formats.set(key, format);
    }
    // Adding 0 turns −0 into 0.
    return format.format(roundTo(value, most) + 0);
  }
}

function feetAndInches(feet: number, partsOfInch: number): string {
  // Rounding before splitting is what keeps 11.999 ft from showing as 11'-12".
  const parts = Math.round(feet * 12 * partsOfInch);
  const inches = Math.floor(parts / partsOfInch);
  let over = parts % partsOfInch;
  let under = partsOfInch;
  while (over > 0 && over % 2 === 0) {
    over /= 2;
    under /= 2;
  }
  return `${Math.floor(inches / 12)}'-${inches % 12}${over ? ` ${over}/${under}` : ''}"`;
}
