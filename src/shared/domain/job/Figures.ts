import type { LineItem } from '../entities';
import { figureLine } from '../quantities/figureLine';
import type { Line } from '../quantities/Line';
import type { Surroundings } from '../quantities/source';
import { Ledger, type BaseCosts } from './Ledger';

/** Remembers each item's line, and works out again only those that an edit reached. */
export class Figures {
  private readonly lines = new Map<string, Line>();
  private readonly stale = new Set<string>();
  private readonly followers = new Map<string, Set<string>>();
  private readonly ledger = new Ledger();

  constructor(
    private readonly item: (id: string) => LineItem | undefined,
    private readonly surroundings: () => Omit<Surroundings, 'leader'>,
  ) {}

  outdate(itemId: string): void {
    const line = this.lines.get(itemId);
    this.stale.add(itemId);
    if (line) {
      this.lines.delete(itemId);
      this.ledger.post(line, -1);
    }
    const followers = this.followers.get(itemId);
    this.followers.delete(itemId);
    followers?.forEach(id => this.outdate(id));
  }

  line(itemId: string): Line | undefined {
    // Leaving `stale` before the work starts is what ends a circle of followers.
    const item = this.stale.delete(itemId) ? this.item(itemId) : undefined;
    if (item) {
      for (const follow of item.follows) {
        this.followers.set(
          follow.itemId,
          (this.followers.get(follow.itemId) ?? new Set<string>()).add(itemId),
        );
      }
      const line = figureLine(item, {
        ...this.surroundings(),
        leader: id => this.line(id),
      });
      this.lines.set(itemId, line);
      this.ledger.post(line, 1);
    }
    return this.lines.get(itemId);
  }

  get costs(): BaseCosts {
    this.stale.forEach(id => this.line(id));
    return this.ledger.costs;
  }
}
