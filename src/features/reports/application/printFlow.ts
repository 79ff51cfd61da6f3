import { footerOf, pagesOf, type Flow } from '../domain/print/flow';
import { documentHtml, pageHtml } from '../domain/print/html';
import type { FlowMark } from '../domain/print/marks';
import type { ExportOrder } from './ExportOrder';
import { PRINTER } from './Printer';

const SETTING_SHARE = 0.2;

/** A document's numbered pages, with a pause after each. */
export async function setInPages(
  flow: Flow,
  pause: (pagesSet: number) => Promise<void>,
): Promise<FlowMark[][]> {
  const pages: FlowMark[][] = [];
  for (const page of pagesOf(flow)) {
    await pause(pages.push(page));
  }
  return pages.map((page, index) => [
    ...page,
    ...footerOf(flow, index, pages.length),
  ]);
}

export async function printFlow(
  { services, path, signal, reach, show }: ExportOrder,
  flow: Flow,
): Promise<void> {
  // The number of pages is not known yet, so the bar slows as it nears this step's end.
  const pages = await setInPages(flow, set =>
    reach((SETTING_SHARE * set) / (set + 10)),
  );
  const sections: string[] = [];
  for (const page of pages) {
    sections.push(pageHtml(page, flow.paper));
    await reach(SETTING_SHARE);
  }
  await services
    .get(PRINTER)
    .print(documentHtml(sections, flow.paper), flow.paper, path, {
      signal,
      onProgress: done => show(SETTING_SHARE + (1 - SETTING_SHARE) * done),
    });
}
