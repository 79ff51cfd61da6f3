import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { PLAN_SHELF } from '../../../../shared/application/PlanShelf';
import { FILE_STORE } from '../../../../shared/application/ports/FileStore';
import {
  LockedPlanError,
  UnreadablePlanError,
} from '../../../../shared/application/ports/PlanRenderer';
import { PX_PER_POINT, type Sheet } from '../../../../shared/domain/entities';
import { Refusal } from '../../../../shared/domain/errors';
import { USUAL_SIDE } from '../../domain/plan/planFrame';
import type { ExportOrder } from '../ExportOrder';
import { OriginalPages } from './OriginalPages';

/** A PDF is parsed whole, which takes several times its size in memory. */
const LARGEST_PDF_BYTES = 150_000_000;
const PICTURE_SIDE = 4096;

/** Adds each sheet's drawing to the marked-up plan: its own page where that can be copied, and otherwise a picture of it. */
export class Underlays {
  private open: { file: string; pages: Promise<OriginalPages | null> } | null =
    null;

  constructor(
    private readonly plan: PDFDocument,
    private readonly order: Pick<ExportOrder, 'services' | 'scratch'>,
  ) {}

  async add(sheet: Sheet): Promise<PDFPage> {
    // The renderer forgives damage that pdf-lib does not, and has already drawn this page.
    const copy =
      sheet.sourceType === 'pdf' &&
      (await this.addOriginal(sheet).catch(() => null));
    return copy || this.addPicture(sheet);
  }

  private async addOriginal(sheet: Sheet): Promise<PDFPage | null> {
    if (this.open?.file !== sheet.sourceFile) {
      this.open = { file: sheet.sourceFile, pages: this.read(sheet) };
    }
    return (await this.open.pages)?.add(sheet) ?? null;
  }

  private async read({ sourceFile, password }: Sheet) {
    const files = this.order.services.get(FILE_STORE);
    const size = (await files.size(sourceFile)) ?? Infinity;
    return size > (files.largestRead ?? LARGEST_PDF_BYTES)
      ? null
      : OriginalPages.open(await files.read(sourceFile), password, this.plan);
  }

  private async addPicture(sheet: Sheet): Promise<PDFPage> {
    const { services, scratch } = this.order;
    const path = `${scratch}/${sheet.id}.jpg`;
    await services
      .get(PLAN_SHELF)
      .use(sheet, document =>
        document.renderPage(sheet.pageIndex, PICTURE_SIDE, path),
      )
      .catch((error: unknown) => {
        throw error instanceof LockedPlanError ||
          error instanceof UnreadablePlanError
          ? new Refusal(
              `The drawing of “${sheet.name}” couldn't be opened. Open that sheet to unlock or replace it, then export again.`,
            )
          : error;
      });
    // pdf-lib reads a JPEG from the start of its buffer, so it gets a buffer of its own.
    const picture = await this.plan.embedJpg(
      new Uint8Array(await services.get(FILE_STORE).read(path)),
    );
    const pointsPerPx =
      sheet.sourceType === 'pdf'
        ? 1 / PX_PER_POINT
        : USUAL_SIDE / Math.max(sheet.widthPx, sheet.heightPx);
    const [width, height] = [
      sheet.widthPx * pointsPerPx,
      sheet.heightPx * pointsPerPx,
    ];
    const page = this.plan.addPage([width, height]);
    page.drawImage(picture, { width, height });
    return page;
  }
}
