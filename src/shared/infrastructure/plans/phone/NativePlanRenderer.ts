import { toByteArray } from 'base64-js';
import PlanPages, {
  type Cut,
} from '../../../../../modules/plan-pages/src/NativePlanPages';
import { SCRATCH_FOLDER } from '../../../application/ports/FileStore';
import {
  LockedPlanError,
  OversizedImageError,
  UnreadablePlanError,
  type PlanDocument,
  type PlanRenderer,
  type RegionRequest,
} from '../../../application/ports/PlanRenderer';
import { newId } from '../../../domain/entities';
import {
  Cancelled,
  Refusal,
  stopIfCancelled,
  StorageFullError,
} from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { WHOLE_PAGE } from '../../../domain/page';
import type { PhoneFiles } from '../../files/phone/PhoneFiles';
import { joinWords } from './joinWords';
import { Turns } from './Turns';

const FAILURES: Record<string, (() => Error) | undefined> = {
  UNREADABLE: () => new UnreadablePlanError(),
  LOCKED: () => new LockedPlanError(true),
  CANNOT_UNLOCK: () => new LockedPlanError(false),
  NO_SPACE: () => new StorageFullError(),
  NO_MEMORY: () =>
    new Refusal(
      'There is too little memory to draw this plan. Close other apps, then try again.',
    ),
  CLOSED: () => new Cancelled(),
};

const cutOf = ({ region, width, height }: RegionRequest): Cut => ({
  ...region,
  pixelsAcross: width,
  pixelsDown: height,
});

/** Draws with the system's own PDF and photo readers, through `modules/plan-pages`. */
export class NativePlanRenderer implements PlanRenderer {
  readonly pagesAtOnce = 1;
  private readonly turns = new Turns();

  constructor(private readonly files: PhoneFiles) {}

  async open(
    uri: string,
    password: string | null = null,
    { inBackground = false } = {},
  ): Promise<PlanDocument> {
    const { files, ask } = this;
    const urgent = !inBackground;
    const isPdf = await this.isPdf(uri);
    const { id, pageCount } = await ask(
      () =>
        isPdf
          ? PlanPages.openPdf(files.fullPath(uri), password ?? '')
          : PlanPages.openPhoto(files.fullPath(uri)),
      { urgent },
    );
    const pageSize = (page: number) =>
      ask(() => PlanPages.pageSize(id, page), { urgent });
    const close = () => ask(() => PlanPages.closePlan(id));

    if (!isPdf) {
      const { width, height } = await pageSize(0);
      if (width * height > LIMITS.imagePixels) {
        await close();
        throw new OversizedImageError();
      }
    }

    return {
      sourceType: isPdf ? 'pdf' : 'image',
      pageCount,
      pageSize,
      close,

      async renderPage(page, maxSide, path) {
        const size = await pageSize(page);
        const fit = maxSide / Math.max(size.width, size.height);
        const [width, height] = [size.width, size.height].map(side =>
          Math.max(1, Math.round(side * (isPdf ? fit : Math.min(fit, 1)))),
        );
        const cut = cutOf({ region: WHOLE_PAGE, width, height });
        await files.produce(path, 0, draft =>
          ask(() => PlanPages.drawJpeg(id, page, cut, draft)),
        );
        return { width, height };
      },

      async renderRegion(page, request) {
        const { signal } = request;
        const path = `${SCRATCH_FOLDER}/${newId()}.jpg`;
        // The next start removes any that will not go now.
        const release = () => files.remove(path).catch(() => undefined);
        await files.produce(path, 0, draft =>
          ask(() => PlanPages.drawJpeg(id, page, cutOf(request), draft), {
            urgent,
            signal,
          }),
        );
        if (signal?.aborted) {
          await release();
          throw new Cancelled();
        }
        return { uri: await files.displayUri(path), release };
      },

      async readPixels(page, request) {
        const { width, height, signal } = request;
        const grey = await ask(
          () => PlanPages.drawGrey(id, page, cutOf(request)),
          { signal },
        );
        stopIfCancelled(signal);
        return { width, height, pixels: toByteArray(grey) };
      },

      readText: async page =>
        joinWords(
          await ask(() => PlanPages.readWords(id, page)),
          await pageSize(page),
        ),
    };
  }

  private async isPdf(path: string): Promise<boolean> {
    const start = await this.files.read(path, { length: 1024 }).catch(() => {
      throw new UnreadablePlanError();
    });
    return String.fromCharCode(...start).includes('%PDF-');
  }

  private readonly ask: Turns['take'] = (call, terms) =>
    this.turns.take(call, terms).catch((error: { code?: string }) => {
      throw FAILURES[error.code ?? '']?.() ?? error;
    });
}
