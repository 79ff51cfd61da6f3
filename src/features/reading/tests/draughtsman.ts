import {
  degrees,
  grayscale,
  PDFDocument,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { NodePlanRenderer } from '../../../../test/standins/NodePlanRenderer';
import { PX_PER_POINT } from '../../../shared/domain/entities';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import type { OpenSheet } from '../application/OpenSheet';
import { slicedWork } from '../infrastructure/background/phone/slicedWork';

interface Style {
  readonly at?: SheetPoint;
  /** In degrees, anticlockwise. */
  readonly turn?: number;
  readonly width?: number;
  /** 0 is black and 1 white. */
  readonly grey?: number;
  readonly isFilled?: boolean;
}

/** Draws in points, from the top left of the page. */
export interface Pen {
  path(svg: string, style?: Style): void;
  /** Centred on a point of its baseline, unless it is set from its start. */
  write(
    text: string,
    at: SheetPoint,
    style?: {
      size?: number;
      upright?: boolean;
      grey?: number;
      fromStart?: boolean;
    },
  ): void;
}

export async function openPlan(bytes: Uint8Array): Promise<OpenSheet> {
  const files = { read: async () => bytes, write: async () => {} };
  const document = await new NodePlanRenderer(files).open('plan');
  const { width, height } = await document.pageSize(0);
  const zoom = document.sourceType === 'pdf' ? PX_PER_POINT : 1;
  const sheet = {
    sourceFile: 'plan',
    sourceType: document.sourceType,
    pageIndex: 0,
    widthPx: width * zoom,
    heightPx: height * zoom,
    fileName: 'plan',
    password: null,
  };
  return { sheet, document, work: slicedWork };
}

export async function drawPlan(
  size: [number, number],
  draw: (pen: Pen) => void,
): Promise<OpenSheet> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(size);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  draw({
    path(svg, { at = [0, 0], turn = 0, width = 0.5, grey = 0, isFilled } = {}) {
      page.drawSvgPath(svg, {
        x: at[0],
        y: size[1] - at[1],
        rotate: degrees(turn),
        borderWidth: width,
        borderColor: grayscale(grey),
        color: isFilled ? grayscale(grey) : undefined,
      });
    },
    write(
      text,
      [x, y],
      { size: points = 9, upright, grey = 0, fromStart } = {},
    ) {
      const back = fromStart ? 0 : font.widthOfTextAtSize(text, points) / 2;
      page.drawText(text, {
        font,
        size: points,
        color: grayscale(grey),
        x: upright ? x : x - back,
        y: size[1] - (upright ? y + back : y),
        rotate: degrees(upright ? 90 : 0),
      });
    },
  });
  return openPlan(await pdf.save());
}

export const circle = (radius: number): string =>
  `M${-radius} 0 A${radius} ${radius} 0 1 0 ${radius} 0 A${radius} ${radius} 0 1 0 ${-radius} 0 Z`;
