import {
  BUILT_IN_TRADES,
  GENERAL_TRADE,
  inTradeOrder,
  type Trade,
} from '../domain/entities';
import { Refusal } from '../domain/errors';
import { toPut, toRemove } from './ports/RecordStore';
import type { SaveQueue } from './SaveQueue';
import { token } from './token';
import { Watched } from './Watched';

/** The trades, which all projects share. */
export class TradeList extends Watched {
  private trades: readonly Trade[] = [];
  private readonly deleted = new Map<string, Trade>();

  constructor(private readonly saves: SaveQueue) {
    super();
  }

  async load(): Promise<void> {
    this.trades = (await this.saves.list('trades')).sort(inTradeOrder);
    // General cannot be deleted, so no trades at all means a first start.
    if (this.trades.length === 0) {
      this.put(...BUILT_IN_TRADES);
    }
    this.announce();
  }

  get all(): readonly Trade[] {
    return this.trades;
  }

  put(...trades: Trade[]): void {
    const others = this.trades.filter(
      ({ id }) => !trades.some(trade => trade.id === id),
    );
    this.trades = [...others, ...trades].sort(inTradeOrder);
    this.saves.save(trades.map(trade => toPut('trades', trade)));
    this.announce();
  }

  async remove(trade: Trade): Promise<void> {
    if (trade.id === GENERAL_TRADE.id) {
      throw new Refusal(
        `${trade.name} takes unassigned items, so it cannot be deleted.`,
      );
    }
    const items = (await this.saves.list('lineItems')).filter(
      item => item.tradeId === trade.id,
    );
    if (items.length > 0) {
      const project = await this.saves.get('projects', items[0].projectId);
      const users =
        items.length === 1
          ? '1 item uses it, in'
          : `${items.length} items use it, starting with`;
      throw new Refusal(
        `${trade.name} is in use and cannot be deleted: ${users} “${project?.name}”.`,
      );
    }
    this.deleted.set(trade.id, trade);
    this.trades = this.trades.filter(({ id }) => id !== trade.id);
    this.saves.save([toRemove('trades', trade.id)]);
    this.announce();
  }

  /** Brings back a deleted trade that an undone edit or a kit needs. */
  ensure(tradeId: string): void {
    const trade =
      this.deleted.get(tradeId) ??
      BUILT_IN_TRADES.find(({ id }) => id === tradeId);
    if (trade && !this.trades.some(({ id }) => id === tradeId)) {
      this.put(trade);
    }
  }
}

export const TRADE_LIST = token<TradeList>('TradeList');
