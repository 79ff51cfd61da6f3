import type { FileStore } from '../../../application/ports/FileStore';
import {
  UnreadablePlanError,
  type Easel,
  type PlanDocument,
  type PlanRenderer,
} from '../../../application/ports/PlanRenderer';
import { storedFile } from '../../files/browser/privateFiles';
import { Bitmaps } from './Bitmaps';
import { Lane } from './Lane';

const BACKGROUND_IDLE_MS = 2000;

/** One worker serves the open sheet. Thumbnails and the text of other pages go to workers of their own. */
export class WorkerPlanRenderer implements PlanRenderer {
  readonly pagesAtOnce = Math.max(
    1,
    Math.min(3, navigator.hardwareConcurrency - 1),
  );
  private readonly front = new Lane(null);
  private readonly back = Array.from(
    { length: this.pagesAtOnce },
    () => new Lane(BACKGROUND_IDLE_MS),
  );
  private readonly bitmaps = new Bitmaps();
  private opened = 0;

  constructor(private readonly files: FileStore) {}

  warmUp(): void {
    if (!this.front.isStarted) {
      // A failure shows when a plan is opened, which tries again.
      this.front.run(worker => worker.warmUp()).catch(() => {});
    }
  }

  easelIn(viewId: string): Easel {
    return this.bitmaps.easelIn(viewId);
  }

  async open(
    uri: string,
    password: string | null = null,
    { inBackground = false } = {},
  ): Promise<PlanDocument> {
    const { front, back, files, bitmaps } = this;
    const file = await storedFile(uri).catch(() => {
      throw new UnreadablePlanError();
    });
    const source = { id: ++this.opened, file, password };
    const nameOf = (page: number) => `${source.id}/${page}`;
    const home = inBackground ? laneFor(nameOf(0), back) : front;
    // A photo is decoded as it opens, so its thumbnail should come from the same worker.
    const opening = inBackground ? { page: nameOf(0) } : { urgent: true };
    let sizes: Promise<{ width: number; height: number }[]> | undefined;

    return {
      ...(await home.run(worker => worker.describe(source), opening)),

      pageSize: async page =>
        (
          await (sizes ??= home.run(worker => worker.pageSizes(source), {
            urgent: true,
          }))
        )[page],

      async renderRegion(page, { signal, region, width, height }) {
        const bitmap = await home.run(
          worker => worker.drawBitmap(source, page, { region, width, height }),
          { urgent: true, signal, page: nameOf(page) },
        );
        return bitmaps.keep(bitmap);
      },

      readPixels: (page, { signal, region, width, height }) =>
        home.run(
          worker => worker.readPixels(source, page, { region, width, height }),
          { signal, page: nameOf(page) },
        ),

      async renderPage(page, maxSide, path) {
        const { bytes, ...size } = await laneFor(nameOf(page), back).run(
          worker => worker.drawJpeg(source, page, maxSide),
          { page: nameOf(page) },
        );
        await files.write(path, bytes);
        return size;
      },

      readText(page) {
        const name = nameOf(page);
        const lane = front.page === name ? front : laneFor(name, back);
        return lane.run(worker => worker.readText(source, page), {
          page: name,
        });
      },

      async close() {
        await Promise.all(
          [front, ...back]
            .filter(lane => lane.isStarted)
            .map(lane => lane.run(worker => worker.close(source.id))),
        );
      },
    };
  }
}

/** Parsing a page costs as much as drawing it, so a worker that has parsed it comes before an idle one. */
const laneFor = (page: string, lanes: readonly Lane[]): Lane =>
  lanes.find(lane => lane.page === page) ??
  lanes.reduce((best, lane) => (lane.load < best.load ? lane : best));
