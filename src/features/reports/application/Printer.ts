import { token } from '../../../shared/application/token';

/** Turns HTML into a PDF in the file store, in Inter, on white pages of one size with no margins. */
export interface Printer {
  print(
    html: string,
    page: { readonly widthPt: number; readonly heightPt: number },
    path: string,
  ): Promise<void>;
}

export const PRINTER = token<Printer>('Printer');
