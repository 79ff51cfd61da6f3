import { breathing } from '../../../shared/application/breathing';
import { recipe } from '../../../shared/application/token';
import { Watched } from '../../../shared/application/Watched';
import type { LineItem, Measurement } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import type { Clash } from '../domain/Clash';

interface Review {
  readonly scale: number;
  readonly layers: ReadonlyMap<string, string>;
  readonly clashes: readonly Clash[];
}

const NONE: readonly Clash[] = [];

/** An alternate's addition is meant to lie on what it would replace. */
const layerOf = (item: LineItem | undefined) =>
  item?.alternate?.role === 'add'
    ? `${item.tradeId} ${item.alternate.id}`
    : (item?.tradeId ?? '');

/** Looks for overlaps and stacked markers between frames, and again only on the sheets that an edit reached. */
export class ClashWatch extends Watched {
  private readonly reviews = new WeakMap<readonly Measurement[], Review>();
  private readonly found = new WeakMap<JobView, readonly Clash[]>();
  private queue: Promise<unknown> = Promise.resolve();

  /** As of the last review. */
  clashesIn(job: JobView): readonly Clash[] {
    return this.found.get(job) ?? NONE;
  }

  review(job: JobView): Promise<readonly Clash[]> {
    const review = this.queue.then(() => this.reviewNow(job));
    this.queue = review.catch(() => undefined);
    return review;
  }

  private async reviewNow(job: JobView): Promise<readonly Clash[]> {
    const breathe = breathing();
    const bySheet: (readonly Clash[])[] = [];
    for (const sheet of job.sheets) {
      const drawn = job.measurementsOn(sheet.id);
      const scale = metresPerPx(sheet);
      let review = this.reviews.get(drawn);
      const holds =
        review?.scale === scale &&
        [...review.layers].every(([id, was]) => layerOf(job.item(id)) === was);
      if (!holds && drawn.length > 0) {
        const { findClashes } = await import('../domain/findClashes');
        const layers = new Map(
          drawn.map(({ lineItemId: id }) => [id, layerOf(job.item(id))]),
        );
        const search = findClashes(drawn, sheet, layers);
        let step = search.next();
        while (!step.done) {
          await breathe();
          step = search.next();
        }
        review = { scale, layers, clashes: step.value };
        this.reviews.set(drawn, review);
      }
      bySheet.push(review?.clashes ?? NONE);
    }
    const [known, clashes] = [this.clashesIn(job), bySheet.flat()];
    if (
      clashes.length !== known.length ||
      clashes.some((clash, index) => clash !== known[index])
    ) {
      this.found.set(job, clashes);
      this.announce();
    }
    return this.clashesIn(job);
  }
}

export const CLASH_WATCH = recipe('ClashWatch', () => new ClashWatch());
