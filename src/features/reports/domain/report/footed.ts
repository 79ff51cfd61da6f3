import { roundingOf } from '../../../../shared/domain/pricing/cents';
import type { Estimate } from '../Estimate';
import type { TableRow } from '../print/table';

export interface MoneyRow extends TableRow {
  /** Goes in the last column, after the row's figures. */
  readonly amount: number;
}

const printed = (row: MoneyRow, money: Estimate['money']): TableRow => ({
  ...row,
  figures: [...(row.figures ?? []), money(row.amount)],
});

/** A column's total, after the line that makes the printed cents above it add up. */
export function totalOf(
  amounts: readonly number[],
  total: MoneyRow,
  money: Estimate['money'],
): TableRow[] {
  const amount = roundingOf(amounts, total.amount);
  const rounding: MoneyRow[] =
    amount === 0 ? [] : [{ name: 'Rounding', look: 'soft', amount }];
  return [...rounding, { look: 'sum' as const, ...total }].map(row =>
    printed(row, money),
  );
}

export const footed = (
  rows: readonly MoneyRow[],
  total: MoneyRow,
  money: Estimate['money'],
): TableRow[] => [
  ...rows.map(row => printed(row, money)),
  ...totalOf(
    rows.map(row => row.amount),
    total,
    money,
  ),
];
