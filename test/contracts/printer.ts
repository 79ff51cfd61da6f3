import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from 'expect';
import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import {
  documentHtml,
  pageHtml,
} from '../../src/features/reports/domain/print/html';
import { textAt } from '../../src/features/reports/domain/print/lettering';
import {
  box,
  PAPERS,
  type PageSize,
} from '../../src/features/reports/domain/print/marks';
import type { Contract } from './Contract';

interface Subject extends Pick<AppPorts, 'printer' | 'files'> {
  /** Starts a print and calls it off at once. A signal cannot cross into a page, so a browser's subject brings its own. */
  printAndCancel?(html: string, size: PageSize, path: string): Promise<void>;
}

/** Each page is inked to its very edges, which is what would spill onto another. */
const pagesOf = (count: number, size: PageSize) =>
  documentHtml(
    Array.from({ length: count }, (_, index) =>
      pageHtml(
        [
          box(0, 0, size.widthPt, size.heightPt, '#F1F5F9'),
          textAt(`Page ${index + 1}`, 40, size.heightPt - 20, { size: 9 }),
        ],
        size,
      ),
    ),
    size,
  );

async function expectPages(
  { files }: Subject,
  path: string,
  count: number,
  size: PageSize,
) {
  const pages = (await PDFDocument.load(await files.read(path))).getPages();
  expect(pages).toHaveLength(count);
  for (const page of pages) {
    expect(Math.abs(page.getWidth() - size.widthPt)).toBeLessThan(1);
    expect(Math.abs(page.getHeight() - size.heightPt)).toBeLessThan(1);
  }
}

const SHEET = { widthPt: 2592, heightPt: 1728 };

export const printerContract: Contract<Subject> = {
  async 'prints one page for each section, at the size asked for'(subject) {
    await subject.printer.print(
      pagesOf(3, PAPERS.a4),
      PAPERS.a4,
      'exports/a.pdf',
    );
    await expectPages(subject, 'exports/a.pdf', 3, PAPERS.a4);
  },

  async 'keeps two prints apart when they are asked for at once'(subject) {
    await Promise.all([
      subject.printer.print(pagesOf(1, SHEET), SHEET, 'exports/a.pdf'),
      subject.printer.print(
        pagesOf(2, PAPERS.letter),
        PAPERS.letter,
        'exports/b.pdf',
      ),
    ]);
    await expectPages(subject, 'exports/a.pdf', 1, SHEET);
    await expectPages(subject, 'exports/b.pdf', 2, PAPERS.letter);
  },

  async 'writes nothing when it is called off, and prints again afterwards'(
    subject,
  ) {
    const { printer, files } = subject;
    const printAndCancel: Subject['printAndCancel'] =
      subject.printAndCancel ??
      ((...job) => {
        const controller = new AbortController();
        const printing = printer.print(...job, { signal: controller.signal });
        controller.abort();
        return printing;
      });
    await expect(
      printAndCancel(pagesOf(1, SHEET), SHEET, 'exports/a.pdf'),
    ).rejects.toThrow();
    await printer.print(pagesOf(1, SHEET), SHEET, 'exports/b.pdf');
    expect(await files.list('exports')).toEqual(['b.pdf']);
  },
};
