import {
  PDFArray,
  PDFHexString,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { PX_PER_POINT } from '../../domain/entities';
import {
  boxAround,
  type Box,
  type SheetPoint,
} from '../../domain/geometry/points';
import type { EmbeddedScale, PageEntry } from '../../domain/page';
import { numberIn, numbersIn } from './crossReferences';
import { PdfBytes } from './PdfBytes';
import { PdfObjects } from './PdfObjects';

/** A page, then the branches of the page tree that it inherits from. */
type Lineage = readonly (PDFObject | undefined)[];

interface Shown {
  readonly page: Box;
  readonly quarterTurns: number;
}

export async function readPages(
  size: number,
  readRange: (offset: number, length: number) => Promise<Uint8Array>,
  password: string | null,
): Promise<PageEntry[]> {
  const pdf = await PdfObjects.open(new PdfBytes(size, readRange), password);
  const seen = new Set<PDFObject>();

  const pagesUnder = async (lineage: Lineage): Promise<PageEntry[]> => {
    const kids = await pdf.entry(lineage[0], 'Kids');
    if (!(kids instanceof PDFArray)) {
      return [await readPage(pdf, lineage)];
    }
    const branches = kids.asArray().map(async kid => {
      const node = await pdf.resolve(kid);
      if (await pdf.entry(node, 'Kids')) {
        if (seen.has(kid)) {
          throw new Error('The page tree runs in a circle.');
        }
        seen.add(kid);
      }
      return pagesUnder([node, ...lineage]);
    });
    return (await Promise.all(branches)).flat();
  };
  return pagesUnder([await pdf.entry(await pdf.inTrailer('Root'), 'Pages')]);
}

async function readPage(pdf: PdfObjects, lineage: Lineage): Promise<PageEntry> {
  const stated = numberIn(await pdf.entry(lineage[0], 'UserUnit')) ?? 1;
  const userUnit = stated > 0 ? stated : 1;
  const pxPerUnit = PX_PER_POINT * userUnit;
  const shown = await shownPart(pdf, lineage);
  const scales: EmbeddedScale[] = [];

  for (const viewport of await pdf.list(lineage[0], 'VP')) {
    const [format] = await pdf.list(await pdf.entry(viewport, 'Measure'), 'X');
    const factor = numberIn(await pdf.entry(format, 'C')) ?? 0;
    const unit = await pdf.entry(format, 'U');
    const corners = cornersOf(await pdf.entry(viewport, 'BBox'));
    if (factor > 0 && corners) {
      scales.push({
        unitsPerPx: factor / pxPerUnit,
        unit:
          unit instanceof PDFString || unit instanceof PDFHexString
            ? unit.decodeText().trim()
            : '',
        box: boxAround(corners.map(placing(shown, pxPerUnit))),
      });
    }
  }
  const { width, height } = shown.page;
  const size =
    shown.quarterTurns % 2
      ? { width: height, height: width }
      : { width, height };
  return { userUnit, size, scales };
}

function cornersOf(rectangle: PDFObject | undefined): SheetPoint[] | undefined {
  const sides = numbersIn(rectangle);
  return sides?.length === 4
    ? [
        [sides[0], sides[1]],
        [sides[2], sides[3]],
      ]
    : undefined;
}

async function shownPart(pdf: PdfObjects, lineage: Lineage): Promise<Shown> {
  const inherited = async (key: string) =>
    (await Promise.all(lineage.map(node => pdf.entry(node, key)))).find(
      Boolean,
    );
  const rectangle =
    (await inherited('CropBox')) ?? (await inherited('MediaBox'));
  return {
    page: boxAround(cornersOf(rectangle) ?? [[0, 0]]),
    quarterTurns: ((numberIn(await inherited('Rotate')) ?? 0) / 90) & 3,
  };
}

/** From the page's own coordinates to sheet pixels, cropped and upright. */
function placing({ page, quarterTurns }: Shown, pxPerUnit: number) {
  return ([x, y]: SheetPoint): SheetPoint => {
    // From the left, bottom, right and top edges: each clockwise turn brings the next one to the left.
    const from = [
      x - page.x,
      y - page.y,
      page.x + page.width - x,
      page.y + page.height - y,
    ];
    return [
      from[quarterTurns] * pxPerUnit,
      from[(quarterTurns + 3) % 4] * pxPerUnit,
    ];
  };
}
