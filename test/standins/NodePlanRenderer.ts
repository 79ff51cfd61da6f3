import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { FileStore } from '../../src/shared/application/ports/FileStore';
import {
  OversizedImageError,
  UnreadablePlanError,
  type PlanDocument,
  type PlanRenderer,
} from '../../src/shared/application/ports/PlanRenderer';
import { stopIfCancelled } from '../../src/shared/domain/errors';
import { LIMITS } from '../../src/shared/domain/limits';
import type { GreyImage, TextRun } from '../../src/shared/domain/page';
import type { Cut } from '../../src/shared/infrastructure/plans/pdfium/drawPage';
import { PdfFile } from '../../src/shared/infrastructure/plans/pdfium/PdfFile';
import {
  startPdfium,
  type Pdfium,
} from '../../src/shared/infrastructure/plans/pdfium/Pdfium';

interface Pages extends Pick<PlanDocument, 'sourceType' | 'pageCount'> {
  size(page: number): { width: number; height: number };
  pixels(page: number, cut: Cut): Promise<GreyImage>;
  text(page: number): TextRun[];
  close(): void;
}

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };
const BLANK_PICTURE =
  'data:image/gif;base64,R0lGODlhAQABAIAAAP///wAAACwAAAAAAQABAAACAkQBADs=';

/**
 * Sizes, pixels and text are real: PDFs go through the desktop app's own PDFium code, and photos
 * through sharp. Pictures for the screen are one fixed image, and written pages are grey.
 */
export class NodePlanRenderer implements PlanRenderer {
  readonly pagesAtOnce = 1;

  constructor(private readonly files: Pick<FileStore, 'read' | 'write'>) {}

  async open(
    uri: string,
    password: string | null = null,
  ): Promise<PlanDocument> {
    const bytes = Buffer.from(await this.files.read(uri).catch(() => []));
    if (bytes.length === 0) {
      throw new UnreadablePlanError();
    }
    const pages = await (bytes.subarray(0, 1024).includes('%PDF-')
      ? pdfPages(bytes, password)
      : photoPages(bytes));
    return {
      sourceType: pages.sourceType,
      pageCount: pages.pageCount,
      pageSize: async page => pages.size(page),
      renderPage: async (page, maxSide, path) => {
        const size = pages.size(page);
        const fit = maxSide / Math.max(size.width, size.height);
        const scale = pages.sourceType === 'image' ? Math.min(fit, 1) : fit;
        const width = Math.round(size.width * scale);
        const height = Math.round(size.height * scale);
        const { pixels } = await pages.pixels(page, {
          region: WHOLE_PAGE,
          width,
          height,
        });
        const jpeg = await sharp(Buffer.from(pixels), {
          raw: { width, height, channels: 1 },
        })
          .jpeg({ quality: 90 })
          .toBuffer();
        await this.files.write(path, new Uint8Array(jpeg));
        return { width, height };
      },
      async renderRegion(_, { width, signal }) {
        stopIfCancelled(signal);
        return { uri: `${BLANK_PICTURE}#${width}`, release() {} };
      },
      async readPixels(page, request) {
        stopIfCancelled(request.signal);
        return pages.pixels(page, request);
      },
      readText: async page => pages.text(page),
      close: async () => pages.close(),
    };
  }
}

let pdfium: Promise<Pdfium> | undefined;

async function pdfPages(
  bytes: Buffer,
  password: string | null,
): Promise<Pages> {
  pdfium ??= startPdfium(
    new Uint8Array(
      readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    ).buffer,
  );
  const pdf = new PdfFile(
    await pdfium,
    {
      size: bytes.length,
      read: (offset, length) => bytes.subarray(offset, offset + length),
    },
    password,
  );
  return {
    sourceType: 'pdf',
    pageCount: pdf.pageCount,
    size: page => pdf.pageSize(page),
    pixels: (page, cut) => pdf.readPixels(page, cut),
    text: page => pdf.readText(page),
    close: () => pdf.close(),
  };
}

async function photoPages(bytes: Buffer): Promise<Pages> {
  const photo = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { autoOrient: size } = await photo.metadata().catch(() => {
    throw new UnreadablePlanError();
  });
  if (size.width * size.height > LIMITS.imagePixels) {
    throw new OversizedImageError();
  }
  let grey: Promise<Buffer> | undefined;
  return {
    sourceType: 'image',
    pageCount: 1,
    size: () => ({ ...size }),
    async pixels(_, { region, width, height }) {
      grey ??= photo
        .flatten({ background: 'white' })
        .greyscale()
        .raw()
        .toBuffer();
      const across = Math.round(width / region.width);
      const down = Math.round(height / region.height);
      const pixels = await sharp(await grey, { raw: { ...size, channels: 1 } })
        .resize(across, down, { fit: 'fill', kernel: 'linear' })
        .extract({
          left: Math.min(Math.round(region.x * across), across - width),
          top: Math.min(Math.round(region.y * down), down - height),
          width,
          height,
        })
        .greyscale()
        .raw()
        .toBuffer();
      return { width, height, pixels: new Uint8Array(pixels) };
    },
    text: () => [],
    close() {},
  };
}
