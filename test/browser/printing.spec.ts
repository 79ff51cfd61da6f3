import type { ExportKind } from '../../src/features/reports/application/exportKinds';
import { writePlan } from '../../src/features/reports/application/plan/writePlan';
import type { Printer } from '../../src/features/reports/application/Printer';
import { printFlow } from '../../src/features/reports/application/printFlow';
import { proposal } from '../../src/features/reports/domain/proposal/proposal';
import { bidReport } from '../../src/features/reports/domain/report/bidReport';
import { printerContract } from '../contracts/printer';
import { standInPorts, type StandInPorts } from '../standins/standInPorts';
import { exporterFor, openPdf, wordsIn } from '../support/exports';
import {
  expectMarkupInPlace,
  markedPlans,
  SAVED_WAYS,
} from '../support/markedPlans';
import { sampleBid } from '../support/sampleBid';
import { test, testInBrowser, type Adapters } from './adapters';
import { expect } from './support';
import { webViewPrinter } from './webViewPrinter';

testInBrowser('printer', printerContract, ({ ports, inPage }) => ({
  printer: ports.printer,
  files: ports.files,
  printAndCancel: (...job) =>
    inPage.evaluate(({ printer }, sent) => {
      const controller = new AbortController();
      const printing = printer.print(...sent, { signal: controller.signal });
      controller.abort();
      return printing;
    }, job),
}));

/** The app loads its writers with `import()`, which Playwright does not compile. */
const pdfBy = (write: ExportKind['write']): ExportKind => ({
  noun: 'document',
  format: 'pdf',
  write,
});
const REPORT = pdfBy(order => printFlow(order, bidReport(order.estimate, [])));
const PROPOSAL = pdfBy(order => printFlow(order, proposal(order.estimate)));

/** The page's real printer, with its files brought out to the stand-ins. */
const desktopPrinter = (
  { ports }: Adapters,
  { files }: StandInPorts,
): Printer => ({
  async print(html, size, path) {
    await ports.printer.print(html, size, path);
    await files.write(path, await ports.files.read(path));
  },
});

test.describe('the desktop printer and a web view', { tag: '@desktop' }, () => {
  test('print the same numbered pages, with names as typed', async ({
    adapters,
    context,
  }) => {
    // Long enough for the desktop printer to share the report between workers.
    const job = sampleBid(
      { items: 500 },
      {
        name: 'Unit 3/4 #2, 2x4 -> 2x6',
        client: '山田建設',
        proposal: { pricesBy: 'item' },
      },
    );
    const counts = [];
    for (const way of ['desktop', 'web view']) {
      const ports = standInPorts();
      const printer =
        way === 'desktop'
          ? desktopPrinter(adapters, ports)
          : webViewPrinter(context, ports);
      const make = await exporterFor({ ...ports, printer }, job);
      for (const kind of [REPORT, PROPOSAL]) {
        await make(kind);
        const pages = await wordsIn(ports.sharer.sent.at(-1)!.bytes);
        pages.forEach((words, index) =>
          expect(words).toContain(`Page ${index + 1} of ${pages.length}`),
        );
        for (const typed of [
          'Pipe <2" & fittings',
          job.project.name,
          'Łódź',
          'Кухня',
        ]) {
          expect(pages.join(' ')).toContain(typed);
        }
        counts.push(pages.length);
      }
    }
    expect(Math.min(...counts)).toBeGreaterThan(2);
    expect(counts.slice(2)).toEqual(counts.slice(0, 2));
  });

  test('put markup on the same spots however the plan was saved', async ({
    adapters,
    context,
  }) => {
    for (const way of ['desktop', 'web view']) {
      const ports = standInPorts();
      const [printer, names] =
        way === 'desktop'
          ? [desktopPrinter(adapters, ports), SAVED_WAYS]
          : [webViewPrinter(context, ports), SAVED_WAYS.slice(0, 4)];
      const make = await exporterFor(
        { ...ports, printer },
        await markedPlans(ports, names),
      );
      await make(pdfBy(writePlan));

      const [{ bytes }] = ports.sharer.sent;
      const [pdf, pages] = [await openPdf(bytes), await wordsIn(bytes)];
      expect(pages).toHaveLength(names.length);
      for (const [page, name] of names.entries()) {
        await test.step(`${way}: ${name}`, async () => {
          await expectMarkupInPlace(pdf, page);
          expect(pages[page]).toContain('224.00 SF');
          expect(pages[page]).not.toMatch(/\$|6\.37/);
          // The drawing's own words are still words, so it has not become a picture.
          expect(pages[page].includes('KITCHEN')).toBe(name.endsWith('.pdf'));
        });
      }
    }
  });
});
