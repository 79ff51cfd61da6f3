import type { Drawing } from '../domain/entities';
import { overviewOf, type Tile } from '../domain/tiles';
import { PLAN_SHELF, type PlanShelf } from './PlanShelf';
import type { PlanPicture } from './ports/PlanRenderer';
import { recipe } from './token';
import { Watched } from './Watched';

/** How many pictures are kept beyond those on screen. Tiles have their own allowance, so zooming never costs an overview. */
const SPARE = { overviews: 5, tiles: 8 };

interface Entry {
  readonly tile: Tile;
  readonly work: AbortController;
  readonly settled: Promise<void>;
  users: number;
  picture?: PlanPicture;
  failure?: unknown;
}

/** A bounded cache of the overviews and tiles of plans. Work that nobody waits for any more is called off. */
export class PlanPictures extends Watched {
  /** Least recently used first. */
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly shelf: PlanShelf) {
    super();
  }

  uriOf(tile: Tile): string | undefined {
    return this.entries.get(tile.key)?.picture?.uri;
  }

  failureOf(tile: Tile): unknown {
    return this.entries.get(tile.key)?.failure;
  }

  /** Draws the tiles, in order, and keeps them until the function that it returns is called. */
  hold(tiles: readonly Tile[]): () => void {
    const held = tiles.map(tile => this.take(tile));
    return () => this.letGo(held);
  }

  /** Draws a sheet's overview ahead of its opening. It never rejects: the viewer reports a failure. */
  async warm(drawing: Drawing): Promise<void> {
    const entry = this.take(overviewOf(drawing));
    await entry.settled;
    this.letGo([entry]);
  }

  private take(tile: Tile): Entry {
    const entry = this.entries.get(tile.key) ?? this.draw(tile);
    this.entries.delete(tile.key);
    this.entries.set(tile.key, entry);
    entry.users++;
    return entry;
  }

  private draw(tile: Tile): Entry {
    const { drawing, region, width, height } = tile;
    const work = new AbortController();
    const { signal } = work;
    const settled = this.shelf
      .use(drawing, plan =>
        plan.renderRegion(drawing.pageIndex, { region, width, height, signal }),
      )
      .then(
        picture => {
          if (signal.aborted) {
            picture.release();
          } else {
            entry.picture = picture;
          }
        },
        (failure: unknown) => {
          entry.failure = failure;
        },
      )
      .then(() => this.announce());
    const entry: Entry = { tile, work, settled, users: 0 };
    return entry;
  }

  private letGo(held: readonly Entry[]): void {
    held.forEach(entry => entry.users--);
    const idle = [...this.entries.values()].filter(({ users }) => users === 0);
    const drawn = idle.filter(({ picture }) => picture);
    const going = [
      ...idle.filter(({ picture }) => !picture),
      ...drawn.filter(({ tile }) => tile.isOverview).slice(0, -SPARE.overviews),
      ...drawn.filter(({ tile }) => !tile.isOverview).slice(0, -SPARE.tiles),
    ];
    for (const { tile, work, picture } of going) {
      this.entries.delete(tile.key);
      work.abort();
      picture?.release();
    }
  }
}

export const PLAN_PICTURES = recipe(
  'PlanPictures',
  services => new PlanPictures(services.get(PLAN_SHELF)),
);
