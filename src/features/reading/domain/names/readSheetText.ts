import { boxAround, type Box } from '../../../../shared/domain/geometry/points';
import {
  cornersOf,
  letteringOf,
  type Lettering,
  type PageText,
  type SheetSize,
} from '../Lettering';
import { median } from '../median';
import type { Work } from '../Work';
import { readEntries } from './captions';
import { findSheetNumber, placeIn } from './sheetNumber';
import { findSheetTitle, inTitleCase } from './sheetTitle';

interface SheetText {
  readonly number: string | null;
  /** "A-101 Floor Plan", or null where no title block was found. */
  readonly name: string | null;
  /** Each different run of words on the page, one to a line. */
  readonly searchText: string;
}

/** Title blocks lie along an edge, within this share of the page. */
const MARGIN = 0.3;
const LONGEST_SEARCH_TEXT = 20_000;

/** The page, less the blank edges of a sheet that was printed to fit other paper. */
function frameOf(all: readonly Lettering[], sheet: SheetSize): Box {
  const [x, y] = [0.15 * sheet.widthPx, 0.15 * sheet.heightPx];
  return boxAround([
    [x, y],
    [sheet.widthPx - x, sheet.heightPx - y],
    ...all.flatMap(({ box }) => cornersOf(box)),
  ]);
}

export function* readSheetText({ runs, sheet }: PageText): Work<SheetText> {
  const lettering = yield* letteringOf({ runs, sheet });
  const largestFirst = [...lettering]
    .sort((a, b) => b.size - a.size)
    .map(({ text }) => text);
  const searchText = [...new Set(largestFirst)]
    .join('\n')
    .slice(0, LONGEST_SEARCH_TEXT);
  yield;

  const bodySize = median(lettering.map(({ size }) => size));
  const frame = frameOf(lettering, sheet);
  yield;
  const entries = yield* readEntries(
    lettering.filter(({ box }) =>
      placeIn(frame, box).some(at => Math.min(at, 1 - at) < MARGIN),
    ),
  );
  const number = yield* findSheetNumber(entries, bodySize, frame);
  if (!number) {
    return { number: null, name: null, searchText };
  }
  const title = yield* findSheetTitle(entries, number, bodySize, sheet);
  return {
    number: number.text,
    name: title ? `${number.text} ${inTitleCase(title)}` : number.text,
    searchText,
  };
}
