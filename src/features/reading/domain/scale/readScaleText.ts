import type { EmbeddedScale, TextRun } from '../../../../shared/domain/page';
import { PAPER_METRES_PER_PX } from '../../../../shared/domain/scales';
import { letteringOf, type SheetSize } from '../Lettering';
import { median } from '../median';
import type { Work } from '../Work';
import { findPrintedLengths, type PrintedLength } from './printedLengths';
import { findScaleNotes, statedInFile, type StatedScale } from './scaleNotes';

/** In metres. Draughting standards ask for letters of 1.8 mm at the least. */
const SMALLEST_LETTERS = 0.0014;

/** All that the file and its text layer say about scale, before any of it is held against the pixels. */
export function* readScaleText(given: {
  runs: readonly TextRun[];
  embedded: readonly EmbeddedScale[];
  sheet: SheetSize;
}): Work<{
  stated: StatedScale[];
  lengths: PrintedLength[];
  looksReduced: boolean;
}> {
  const { embedded, sheet } = given;
  const lettering = yield* letteringOf(given);
  const stated = [
    ...statedInFile(embedded),
    ...(yield* findScaleNotes(lettering, sheet)),
  ];
  yield;
  const letters =
    median(lettering.map(({ size }) => size)) * PAPER_METRES_PER_PX;
  return {
    stated,
    looksReduced: letters < SMALLEST_LETTERS,
    lengths: yield* findPrintedLengths(lettering, sheet),
  };
}
