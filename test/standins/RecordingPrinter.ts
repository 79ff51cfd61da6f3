import type {
  Printer,
  PrintWatch,
} from '../../src/features/reports/application/Printer';
import type { PageSize } from '../../src/features/reports/domain/print/marks';
import type { FileStore } from '../../src/shared/application/ports/FileStore';
import { stopIfCancelled } from '../../src/shared/domain/errors';

/** Keeps the HTML that it is given, and writes a PDF with a blank page for each of its pages. */
export class RecordingPrinter implements Printer {
  readonly printed: string[] = [];

  constructor(private readonly files: FileStore) {}

  async print(
    html: string,
    { widthPt, heightPt }: PageSize,
    path: string,
    watch?: PrintWatch,
  ): Promise<void> {
    const { PDFDocument } = await import('@cantoo/pdf-lib');
    const pdf = await PDFDocument.create();
    html
      .match(/<section>/g)
      ?.forEach(() => pdf.addPage([widthPt, heightPt]).pushOperators());
    const bytes = await pdf.save();
    stopIfCancelled(watch?.signal);
    await this.files.write(path, bytes);
    this.printed.push(html);
  }
}
