import {
  baseLines,
  bidByLocation,
  costMakeup,
  costOfLines,
  linesByTrade,
} from '../../../../shared/domain/pricing/breakdown';
import { counted } from '../../../../shared/domain/words';
import type { Estimate } from '../Estimate';
import type { TableRow } from '../print/table';
import { footed, type MoneyRow } from './footed';

/** From the trades' costs, through each markup with its base, to the final total. */
export function buildRows(estimate: Estimate): TableRow[] {
  const { project, bid, money, notation } = estimate;
  const { tax } = project;
  const markup = (name: string, pct: number, base: number, amount: number) => ({
    name,
    figures: [notation.percent(pct, 4), money(base)],
    amount,
  });
  const subtotal: MoneyRow = { name: 'Subtotal', amount: bid.subtotal };
  const trades = linesByTrade(baseLines(estimate.lines), estimate.trades).map(
    ({ trade, lines }) => ({
      name: trade.name,
      swatch: trade.color,
      amount: costOfLines(lines),
    }),
  );
  const markups = [
    tax?.on === 'materials'
      ? markup(
          `${tax.name} on materials`,
          tax.pct,
          estimate.taxable,
          bid.materialTax,
        )
      : [],
    markup(
      'Contingency',
      project.contingencyPct,
      bid.contingencyBase,
      bid.contingency,
    ),
    markup('Overhead', project.overheadPct, bid.overheadBase, bid.overhead),
    markup('Profit', project.profitPct, bid.profitBase, bid.profit),
    tax?.on === 'price'
      ? markup(tax.name, tax.pct, bid.sellingPrice, bid.priceTax)
      : [],
  ].flat();
  const total: MoneyRow = {
    name: 'Final total',
    look: 'total',
    amount: bid.total,
  };
  return [
    ...footed(trades, subtotal, money),
    ...footed([subtotal, ...markups], total, money).slice(1),
  ];
}

/** None while no item has cost parts. */
export function makeupRows({
  lines,
  bid,
  money,
  notation,
}: Estimate): TableRow[] {
  const makeup = costMakeup(baseLines(lines));
  const rows = [
    { name: 'Material', amount: makeup.material },
    {
      name: `Labour, ${notation.number(makeup.hours, 0, 1)} hours`,
      amount: makeup.labour,
    },
    { name: 'Equipment', amount: makeup.equipment },
  ].filter(row => row.amount > 0);
  const unsplit = {
    name: `Not split, ${counted(makeup.unsplitItems, 'item')}`,
    amount: makeup.unsplit,
  };
  return rows.length === 0
    ? []
    : footed(
        unsplit.amount > 0 ? [...rows, unsplit] : rows,
        { name: 'Subtotal', amount: bid.subtotal },
        money,
      );
}

/** None while the job has no location or named room. */
export function locationRows({
  lines,
  project,
  bid,
  money,
}: Estimate): TableRow[] {
  const places = bidByLocation(baseLines(lines), project);
  return places.some(place => place.location)
    ? footed(
        places.map(place => ({
          name: place.location ?? 'No location',
          amount: place.bid.total,
        })),
        { name: 'Final total', amount: bid.total },
        money,
      )
    : [];
}
