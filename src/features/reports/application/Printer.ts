import { token } from '../../../shared/application/token';
import type { PageSize } from '../domain/print/marks';

export interface PrintWatch {
  /** Work that is called off rejects with `Cancelled`, and writes nothing. */
  readonly signal?: AbortSignal;
  /** Called only by a printer that can tell. */
  onProgress?(fraction: number): void;
}

/**
 * Turns HTML into a PDF in the file store, on white pages of one size with no margins. Each `section`
 * is a page. The printer supplies the font, as the family Inter, from the assets under `print/`.
 */
export interface Printer {
  /** Starts loading what printing needs, while the user chooses or the pages are being set. */
  warmUp?(): void;
  print(
    html: string,
    page: PageSize,
    path: string,
    watch?: PrintWatch,
  ): Promise<void>;
}

export const PRINTER = token<Printer>('Printer');
