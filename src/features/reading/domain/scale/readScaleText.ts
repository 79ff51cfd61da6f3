import type { EmbeddedScale, TextRun } from '../../../../shared/domain/page';
import { letteringOf, type SheetSize } from '../Lettering';
import type { Work } from '../Work';
import { findPrintedLengths, type PrintedLength } from './printedLengths';
import { findScaleNotes, statedInFile, type StatedScale } from './scaleNotes';

/** All that the file and its text layer say about scale, before any of it is held against the pixels. */
export function* readScaleText(given: {
  runs: readonly TextRun[];
  embedded: readonly EmbeddedScale[];
  sheet: SheetSize;
}): Work<{ stated: StatedScale[]; lengths: PrintedLength[] }> {
  const { runs, embedded, sheet } = given;
  const lettering = letteringOf(runs, sheet);
  yield;
  const stated = [
    ...statedInFile(embedded),
    ...findScaleNotes(lettering, sheet),
  ];
  yield;
  return { stated, lengths: findPrintedLengths(lettering, sheet) };
}
