import { PDFDocument, rgb, type PDFPage } from '@cantoo/pdf-lib';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PlanDocument } from '../../src/shared/application/ports/PlanRenderer';
import truth from '../fixtures/saved-ways/truth.json';

export const savedWayPath = (name: string): string =>
  join(__dirname, '../fixtures/saved-ways', name);

export const savedWay = (name: string): Uint8Array =>
  new Uint8Array(readFileSync(savedWayPath(name)));

/** `plain.pdf`, moved right and down on its page by so many points, with one wall added. */
export async function shiftedPlan(
  right: number,
  down: number,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const [plan] = await pdf.embedPdf(savedWay('plain.pdf'));
  const page = pdf.addPage([plan.width, plan.height]);
  page.drawPage(plan, { x: right, y: -down });
  page.drawRectangle({
    x: 220 + right,
    y: 420 - down,
    width: 9,
    height: 120,
    color: rgb(0, 0, 0),
  });
  return pdf.save();
}

/** Letter pages, blank unless `fill` draws on them. */
export async function pdfOf(
  pages: number,
  fill?: (page: PDFPage, index: number) => void,
): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pages; index++) {
    const page = pdf.addPage([792, 612]);
    fill?.(page, index);
  }
  return pdf;
}

/** How far the house's four outside faces are from where `truth.json` has them, at worst, as a fraction of the page. */
export async function wallError(
  plan: Pick<PlanDocument, 'readPixels'>,
): Promise<number> {
  const STEPS = 1300;
  const SPAN = 0.65;
  const facesIn = (pixels: Uint8Array, start: number) => {
    const inked = [...pixels].map(grey => Math.abs(grey - pixels[0]) > 60);
    return [inked.indexOf(true), inked.lastIndexOf(true) + 1].map(
      step => start + (step / STEPS) * SPAN,
    );
  };
  const across = await plan.readPixels(0, {
    region: { x: 0.1, y: 0.44, width: SPAN, height: 0.001 },
    width: STEPS,
    height: 1,
  });
  const down = await plan.readPixels(0, {
    region: { x: 0.33, y: 0.125, width: 0.001, height: SPAN },
    width: 1,
    height: STEPS,
  });
  const [wide, deep] = truth.dimensions;
  const wanted = [wide.from[0], wide.to[0], deep.from[1], deep.to[1]];
  const found = [
    ...facesIn(across.pixels, 0.1),
    ...facesIn(down.pixels, 0.125),
  ];
  return Math.max(...found.map((face, i) => Math.abs(face - wanted[i])));
}
