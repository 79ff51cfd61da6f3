import {
  PDFDocument,
  type PDFEmbeddedPage,
  type PDFPage,
} from '@cantoo/pdf-lib';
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
import { layOver } from './layOver';
import { Underlays } from './Underlays';

/** Every page of markup, in order. A printer takes one page size at a time. */
async function printMarkup(
  markups: readonly SheetMarkup[],
  plan: PDFDocument,
  { services, scratch, signal, show }: ExportOrder,
): Promise<PDFEmbeddedPage[]> {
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

  const printed: PDFEmbeddedPage[] = [];
  let done = 0;
  for (const [key, { size, sections, places }] of runs) {
    const path = `${scratch}/${key}.pdf`;
    await services
      .get(PRINTER)
      .print(documentHtml(sections, size), size, path, {
        signal,
        onProgress: part =>
          show(0.2 + (0.4 * (done + part * places.length)) / pages.length),
      });
    const embedded = await plan.embedPdf(
      await services.get(FILE_STORE).read(path),
      [...places.keys()],
    );
    embedded.forEach((page, index) => (printed[places[index]] = page));
    done += places.length;
  }
  return printed;
}

function addLegendPage(plan: PDFDocument, printed: PDFEmbeddedPage): void {
  const page: PDFPage = plan.addPage([printed.width, printed.height]);
  page.drawPage(printed);
}

/** The marked-up plan: each measured sheet's own page, under its shapes and labels and beside its legend. */
export async function writePlan(order: ExportOrder): Promise<void> {
  const { estimate, services, path, reach } = order;
  const takeoffs = sheetTakeoffs(estimate);
  const markups: SheetMarkup[] = [];
  for (const takeoff of takeoffs) {
    await reach((0.2 * markups.length) / takeoffs.length);
    markups.push(sheetMarkup(takeoff, estimate));
  }

  const plan = await PDFDocument.create({ updateMetadata: false });
  plan.setTitle(`${estimate.project.name}: marked-up plan`);
  plan.setCreator('Tallyrod');
  const printed = await printMarkup(markups, plan, order);
  const underlays = new Underlays(plan, order);
  for (const [index, markup] of markups.entries()) {
    await reach(0.6 + (0.35 * index) / markups.length);
    const [over, ...legends] = printed.splice(0, markup.pages.length);
    await layOver(await underlays.add(markup.sheet), over, markup);
    legends.forEach(legend => addLegendPage(plan, legend));
  }
  await reach(0.95);
  await services
    .get(FILE_STORE)
    .write(
      path,
      await plan.save({ useObjectStreams: false, objectsPerTick: 1000 }),
    );
}
