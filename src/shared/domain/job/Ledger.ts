import Big from 'big.js';
import { isInBaseBid, taxableCost } from '../pricing/bidBuild';
import type { Line } from '../quantities/Line';

export interface BaseCosts {
  readonly subtotal: number;
  readonly taxable: number;
  /** By trade id, for each trade with an item in the base bid. */
  readonly byTrade: ReadonlyMap<string, number>;
}

/** Running costs of the base bid. Decimal sums are exact, so taking a line out leaves no trace of it. */
export class Ledger {
  private readonly trades = new Map<string, { cost: Big; lines: number }>();
  private subtotal = new Big(0);
  private taxable = new Big(0);
  private known: BaseCosts | null = null;

  post(line: Line, sign: 1 | -1): void {
    if (!isInBaseBid(line.item)) {
      return;
    }
    const cost = sign * (line.extended ?? 0);
    const trade = this.trades.get(line.item.tradeId) ?? {
      cost: new Big(0),
      lines: 0,
    };
    this.trades.set(line.item.tradeId, {
      cost: trade.cost.plus(cost),
      lines: trade.lines + sign,
    });
    this.subtotal = this.subtotal.plus(cost);
    this.taxable = this.taxable.plus(sign * taxableCost(line));
    this.known = null;
  }

  get costs(): BaseCosts {
    return (this.known ??= {
      subtotal: this.subtotal.toNumber(),
      taxable: this.taxable.toNumber(),
      byTrade: new Map(
        [...this.trades]
          .filter(([, { lines }]) => lines > 0)
          .map(([id, { cost }]) => [id, cost.toNumber()]),
      ),
    });
  }
}
