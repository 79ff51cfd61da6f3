import type { Cell, Row } from '../../../../shared/domain/cells';
import { INKS } from '../print/marks';

export const FORMATS = {
  money: '#,##0.00',
  unitCost: '#,##0.00####',
  quantity: '#,##0.00',
  whole: '#,##0',
  percent: '0.0###%',
};

/** A column's heading, its width in characters, and whether it holds figures. */
export type Heading = readonly [title: string, width: number, isFigure?: true];

/** One sheet of the workbook. Its rows are made as they are asked for. */
export interface Tab {
  readonly name: string;
  readonly headings: readonly Heading[];
  /** Rows that stay in view: the headings, and any above them. */
  readonly frozenRows: number;
  readonly rows: Iterable<Row>;
}

export const headingRow = (headings: readonly Heading[]): Row =>
  headings.map(([value, , isFigure]) => ({
    value,
    fontWeight: 'bold',
    backgroundColor: INKS.band,
    bottomBorderStyle: 'thin',
    align: isFigure ? 'right' : 'left',
  }));

export const figure = (value: number, format: string, formula?: string) =>
  ({ value, format, formula }) satisfies Cell;
