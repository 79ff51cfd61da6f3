import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { FILE_STORE } from '../../../../shared/application/ports/FileStore';
import {
  pageNumber,
  sheetMarkup,
  type SheetMarkup,
} from '../../domain/plan/sheetMarkup';
import { sheetTakeoffs } from '../../domain/plan/sheetTakeoff';
import { documentHtml, pageHtml } from '../../domain/print/html';
import type { PageSize } from '../../domain/print/marks';
import type { ExportOrder } from '../ExportOrder';
import { PRINTER } from '../Printer';
import { glanceAt } from './glanceAt';
import { layOver } from './layOver';
import { overlaysIn, type Overlay } from './overlays';
import { Underlays } from './Underlays';

/** Every page of markup, in order. A printer takes one page size at a time. */
async function printMarkup(
  markups: readonly SheetMarkup[],
  plan: PDFDocument,
  { services, scratch, signal, show }: ExportOrder,
): Promise<Overlay[]> {
  const pages = markups.flatMap(markup =>
    markup.pages.map(marks => ({ marks, size: markup.size })),
  );
  const runs = new Map<
    string,
    { size: PageSize; sections: string[]; places: number[] }
  >();
  pages.forEach(({ marks, size }, place) => {
    const key = `${size.widthPt}x${size.heightPt}`;
    const run = runs.get(key) ?? { size, sections: [], places: [] };
    run.sections.push(
      pageHtml([...marks, pageNumber(place, pages.length, size)], size),
    );
    run.places.push(place);
    runs.set(key, run);
  });

  const printed: Overlay[] = [];
  let done = 0;
  for (const [key, { size, sections, places }] of runs) {
    const path = `${scratch}/${key}.pdf`;
    await services
      .get(PRINTER)
      .print(documentHtml(sections, size), size, path, {
        signal,
        onProgress: part => show((done + part * places.length) / pages.length),
      });
    const overlays = await overlaysIn(
      await services.get(FILE_STORE).read(path),
      plan,
    );
    places.forEach((place, index) => (printed[place] = overlays[index]));
    done += places.length;
  }
  return printed;
}

async function addDrawings(
  markups: readonly SheetMarkup[],
  plan: PDFDocument,
  order: ExportOrder,
): Promise<PDFPage[]> {
  const underlays = new Underlays(plan, order);
  const pages: PDFPage[] = [];
  for (const { sheet } of markups) {
    await order.reach(pages.push(await underlays.add(sheet)) / markups.length);
  }
  return pages;
}

/** The marked-up plan: each measured sheet's own page, under its shapes and labels and beside its legend. */
export async function writePlan(order: ExportOrder): Promise<void> {
  const { estimate, services, path, reach } = order;
  const takeoffs = sheetTakeoffs(estimate);
  const markups: SheetMarkup[] = [];
  for (const takeoff of takeoffs) {
    await reach((0.2 * markups.length) / takeoffs.length);
    const drawing = await glanceAt(takeoff.sheet, services);
    markups.push(sheetMarkup(takeoff, estimate, drawing));
  }

  const plan = await PDFDocument.create({ updateMetadata: false });
  plan.setTitle(`${estimate.project.name}: marked-up plan`);
  plan.setCreator('Tallyrod');
  // The drawings are copied while the printer works, and each of the two moves its half of the bar.
  const halves = [0, 0];
  const half = (index: number): ExportOrder => {
    const overall = (fraction: number) => {
      halves[index] = fraction;
      return 0.2 + 0.3 * (halves[0] + halves[1]);
    };
    return {
      ...order,
      show: fraction => order.show(overall(fraction)),
      reach: fraction => reach(overall(fraction)),
    };
  };
  const both = [
    printMarkup(markups, plan, half(0)),
    addDrawings(markups, plan, half(1)),
  ] as const;
  // If one fails the other must end first, or it would write a file after the tidying.
  await Promise.allSettled(both);
  const [printed, drawings] = await Promise.all(both);

  let place = 0;
  for (const [index, markup] of markups.entries()) {
    await reach(0.8 + (0.15 * index) / markups.length);
    const [over, ...legends] = printed.slice(
      place,
      place + markup.pages.length,
    );
    await layOver(drawings[index], over, markup);
    legends.forEach((legend, more) => legend.asPageAt(place + 1 + more));
    place += markup.pages.length;
  }
  await reach(0.95);
  await services
    .get(FILE_STORE)
    .write(
      path,
      await plan.save({ useObjectStreams: false, objectsPerTick: 1000 }),
    );
}
