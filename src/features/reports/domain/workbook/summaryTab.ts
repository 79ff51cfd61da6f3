import type { Row } from '../../../../shared/domain/cells';
import { percentOf } from '../../../../shared/domain/numbers/decimal';
import { priceAlternates } from '../../../../shared/domain/pricing/alternates';
import {
  baseLines,
  costOfLines,
  linesByTrade,
} from '../../../../shared/domain/pricing/breakdown';
import type { Estimate } from '../Estimate';
import { figure, FORMATS, headingRow, type Heading, type Tab } from './cells';
import { alternateLabel, itemColumn, SCOPES } from './itemsTab';

const STRONG = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

const money = (value: number, formula: string) =>
  figure(value, FORMATS.money, formula);

/** Trades, markups and alternates. Every amount is a formula over the Items sheet. */
export function summaryTab(estimate: Estimate): Tab {
  const { project, lines, bid, notation } = estimate;
  const { tax } = project;
  const headings: Heading[] = [
    ['Trade or markup', 40],
    ['Rate', 10, true],
    ['Base', 16, true],
    [`Amount (${project.currency})`, 18, true],
  ];
  const rows: Row[] = [
    [{ value: project.name, fontWeight: 'bold', fontSize: 16, height: 24 }],
    [
      [project.client, notation.date(estimate.today)]
        .filter(Boolean)
        .join(' · '),
    ],
    [],
    headingRow(headings),
  ];
  const frozenRows = rows.length;
  const column = (name: Parameters<typeof itemColumn>[0]) =>
    itemColumn(name, lines.length);
  const inBase = `(${column('scope')}<>"${SCOPES.add}")`;
  /** SUMIF would read a * or ? in a name as a wildcard. */
  const named = (name: 'trade' | 'alternate') =>
    `EXACT(${column(name)},A${rows.length + 1})`;
  const sumFrom = (first: number) => `SUM(D${first}:D${rows.length})`;
  const addTotal = (value: string, amount: number, formula: string) =>
    rows.push([
      { value, ...STRONG },
      STRONG,
      STRONG,
      { ...money(amount, formula), ...STRONG },
    ]);

  for (const group of linesByTrade(lines, estimate.trades)) {
    const formula = `SUMPRODUCT(${named('trade')}*${inBase},${column('extended')})`;
    rows.push([
      group.trade.name,
      null,
      null,
      money(costOfLines(baseLines(group.lines)), formula),
    ]);
  }
  const subtotalRow = addTotal(
    'Subtotal',
    bid.subtotal,
    `SUMPRODUCT(1*${inBase},${column('extended')})`,
  );

  /** Gives the address of its rate. */
  const addMarkup = (
    name: string,
    pct: number,
    base: number,
    amount: number,
    baseFormula = sumFrom(subtotalRow),
  ) => {
    const n = rows.length + 1;
    rows.push([
      name,
      figure(percentOf(1, pct), FORMATS.percent),
      money(base, baseFormula),
      money(amount, `B${n}*C${n}`),
    ]);
    return `$B$${n}`;
  };
  const materialRate =
    tax?.on === 'materials' &&
    addMarkup(
      tax.name,
      tax.pct,
      estimate.taxable,
      bid.materialTax,
      `SUMPRODUCT(1*${inBase},${column('taxed')})`,
    );
  const rates = [
    addMarkup(
      'Contingency',
      project.contingencyPct,
      bid.contingencyBase,
      bid.contingency,
    ),
    addMarkup('Overhead', project.overheadPct, bid.overheadBase, bid.overhead),
    addMarkup('Profit', project.profitPct, bid.profitBase, bid.profit),
    ...(tax?.on === 'price'
      ? [addMarkup(tax.name, tax.pct, bid.sellingPrice, bid.priceTax)]
      : []),
  ];
  addTotal('Final total', bid.total, sumFrom(subtotalRow));

  if (project.alternates.length > 0) {
    rows.push(
      [],
      headingRow([
        ['Alternate', 0],
        ['', 0],
        ['', 0],
        ['Change to total', 0, true],
      ]),
    );
  }
  for (const { id, change } of priceAlternates(lines, project)) {
    const sign = `((${column('scope')}="${SCOPES.add}")-(${column('scope')}="${SCOPES.deduct}"))`;
    const net = (name: 'extended' | 'taxed') =>
      `SUMPRODUCT(${named('alternate')}*${sign},${column(name)})`;
    const cost = materialRate
      ? `(${net('extended')}+${materialRate}*${net('taxed')})`
      : net('extended');
    const formula = [cost, ...rates.map(rate => `(1+${rate})`)].join('*');
    rows.push([
      alternateLabel(project, id),
      null,
      null,
      money(change, formula),
    ]);
  }
  return { name: 'Summary', headings, frozenRows, rows };
}
