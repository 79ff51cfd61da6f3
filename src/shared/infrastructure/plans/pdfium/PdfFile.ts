import {
  LockedPlanError,
  UnreadablePlanError,
} from '../../../application/ports/PlanRenderer';
import type { GreyImage, TextRun } from '../../../domain/page';
import { drawPage, type Cut, type Pause, type Rows } from './drawPage';
import {
  allocate,
  floatsAt,
  free,
  integersAt,
  withMemory,
  type Pdfium,
} from './Pdfium';
import { readRuns } from './readRuns';

/** A file that can be read in parts. PDFium asks for each as it needs it, and cannot wait. */
export interface ByteSource {
  readonly size: number;
  read(offset: number, length: number): Uint8Array;
}

const WRONG_PASSWORD = 4;
const PAGES_KEPT = 2;
/** PDFium holds about twice what it has read until the file is closed, so a long set is reopened this often. */
const BYTES_BEFORE_REOPENING = 8_000_000;

/** An open PDF, in a worker or in Node. Each call must finish before the next begins. */
export class PdfFile {
  readonly pageCount: number;
  private readonly access: number;
  private readonly reader: number;
  private document = 0;
  private bytesRead = 0;
  /** Parsed pages by index, least recently used first. */
  private readonly pages = new Map<number, number>();

  constructor(
    private readonly api: Pdfium,
    source: ByteSource,
    private readonly password: string | null = null,
  ) {
    this.reader = api.pdfium.addFunction(
      (_: number, offset: number, into: number, length: number) => {
        try {
          api.pdfium.HEAPU8.set(source.read(offset, length), into);
          this.bytesRead += length;
          return 1;
        } catch {
          // An exception must not unwind through PDFium, which reports the failed read itself.
          return 0;
        }
      },
      'iiiii',
    );
    this.access = allocate(api, 12);
    integersAt(api, this.access, 3).set([source.size, this.reader, 0]);
    try {
      this.load();
      this.pageCount = api.FPDF_GetPageCount(this.document);
      if (this.pageCount < 1) {
        throw new UnreadablePlanError();
      }
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** In points, cropped and upright, before /UserUnit. */
  pageSize(index: number): { width: number; height: number } {
    return withMemory(this.api, 8, size => {
      if (!this.api.FPDF_GetPageSizeByIndexF(this.document, index, size)) {
        throw new UnreadablePlanError();
      }
      const [width, height] = floatsAt(this.api, size, 2);
      return { width, height };
    });
  }

  /** Blue, green and red. The rows lie in PDFium's memory, and last only while `take` runs. */
  async drawColour<T>(
    index: number,
    cut: Cut,
    take: (rows: Rows) => T,
    pause?: Pause,
  ): Promise<T> {
    return drawPage(this.api, this.page(index), cut, 'colour', take, pause);
  }

  async readPixels(index: number, cut: Cut, pause?: Pause): Promise<GreyImage> {
    const { width, height } = cut;
    const take = ({ bytes, stride }: Rows) => {
      const pixels = new Uint8Array(width * height);
      for (let y = 0; y < height; y++) {
        pixels.set(bytes.subarray(y * stride, y * stride + width), y * width);
      }
      return { width, height, pixels };
    };
    return drawPage(this.api, this.page(index), cut, 'grey', take, pause);
  }

  readText(index: number): TextRun[] {
    return readRuns(this.api, this.page(index));
  }

  close(): void {
    this.unload();
    free(this.api, this.access);
    this.api.pdfium.removeFunction(this.reader);
  }

  private load(): void {
    const { api } = this;
    this.document = api.FPDF_LoadCustomDocument(
      this.access,
      this.password ?? '',
    );
    if (!this.document) {
      throw api.FPDF_GetLastError() === WRONG_PASSWORD
        ? new LockedPlanError(true)
        : new UnreadablePlanError();
    }
    this.bytesRead = 0;
  }

  private unload(): void {
    this.keepPages(0);
    this.api.FPDF_CloseDocument(this.document);
    this.document = 0;
  }

  private keepPages(count: number): void {
    for (const [index, page] of this.pages) {
      if (this.pages.size > count) {
        this.api.FPDF_ClosePage(page);
        this.pages.delete(index);
      }
    }
  }

  private page(index: number): number {
    let page = this.pages.get(index);
    if (!page) {
      if (this.bytesRead > BYTES_BEFORE_REOPENING) {
        this.unload();
        this.load();
      }
      this.keepPages(PAGES_KEPT - 1);
      page = this.api.FPDF_LoadPage(this.document, index);
      if (!page) {
        throw new UnreadablePlanError();
      }
    }
    this.pages.delete(index);
    this.pages.set(index, page);
    return page;
  }
}
