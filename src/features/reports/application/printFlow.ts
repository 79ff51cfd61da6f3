import { footerOf, pagesOf, type Flow } from '../domain/print/flow';
import { documentHtml, pageHtml } from '../domain/print/html';
import type { FlowMark } from '../domain/print/marks';
import type { ExportOrder } from './ExportOrder';
import { PRINTER } from './Printer';

const SETTING_SHARE = 0.2;

export async function printFlow(
  { services, path, signal, reach, show }: ExportOrder,
  flow: Flow,
): Promise<void> {
  const pages: FlowMark[][] = [];
  for (const page of pagesOf(flow)) {
    pages.push(page);
    // The number of pages is not known yet, so the bar slows as it nears this step's end.
    await reach((SETTING_SHARE * pages.length) / (pages.length + 10));
  }
  const sections: string[] = [];
  for (const [index, page] of pages.entries()) {
    const footer = footerOf(flow, index, pages.length);
    sections.push(pageHtml([...page, ...footer], flow.paper));
    await reach(SETTING_SHARE);
  }
  await services
    .get(PRINTER)
    .print(documentHtml(sections, flow.paper), flow.paper, path, {
      signal,
      onProgress: done => show(SETTING_SHARE + (1 - SETTING_SHARE) * done),
    });
}
