import type { OwnKit, Trade } from '../../../shared/domain/entities';
import type { JobContents } from '../../../shared/domain/job/Job';
import { isSameName } from '../../../shared/domain/words';
import type { Library } from './format';

/** The name itself, or else "… (copy)", "… (copy 2)" and so on. */
export function freeName(name: string, taken: readonly string[]): string {
  let free = name;
  for (let copy = 1; taken.includes(free); copy++) {
    free = `${name} (${copy === 1 ? 'copy' : `copy ${copy}`})`;
  }
  return free;
}

/** Finds a file's trades among this device's, by id and then by name. */
export class TradeMatch {
  /** Those that this device lacks. */
  readonly added: Trade[] = [];
  private readonly ids = new Map<string, string>();

  constructor(incoming: readonly Trade[], own: readonly Trade[]) {
    for (const trade of incoming) {
      const known =
        own.find(({ id }) => id === trade.id) ??
        own.find(({ name }) => isSameName(name, trade.name));
      if (known) {
        this.ids.set(trade.id, known.id);
      } else {
        this.added.push(trade);
      }
    }
  }

  job(contents: JobContents): JobContents {
    return {
      ...contents,
      project: this.rates(contents.project),
      lineItems: this.items(contents.lineItems),
    };
  }

  library(library: Library): Library {
    return {
      ...library,
      settings: this.rates(library.settings),
      kits: library.kits.map((kit): OwnKit => ({
        ...kit,
        items: this.items(kit.items),
      })),
    };
  }

  private idHere(id: string): string {
    return this.ids.get(id) ?? id;
  }

  private items<T extends { tradeId: string }>(items: readonly T[]): T[] {
    return items.map(item => ({ ...item, tradeId: this.idHere(item.tradeId) }));
  }

  private rates<T extends { labourRates: Record<string, number> }>(
    holder: T,
  ): T {
    const rates = Object.entries(holder.labourRates).map(([id, rate]) => [
      this.idHere(id),
      rate,
    ]);
    return { ...holder, labourRates: Object.fromEntries(rates) };
  }
}
