import type { TextRun } from '../../../../shared/domain/page';
import {
  centreOf,
  letteringOf,
  median,
  type Lettering,
  type SheetSize,
} from '../Lettering';
import { readEntries } from './captions';
import { findSheetNumber } from './sheetNumber';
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

function isInMargin({ box }: Lettering, sheet: SheetSize): boolean {
  const [x, y] = centreOf(box);
  const [across, down] = [x / sheet.widthPx, y / sheet.heightPx];
  return Math.min(across, 1 - across, down, 1 - down) < MARGIN;
}

/** Takes runs as the renderer gives them, in fractions of the page. */
export function readSheetText(
  runs: readonly TextRun[],
  sheet: SheetSize,
): SheetText {
  const lettering = letteringOf(runs, sheet);
  const largestFirst = [...lettering]
    .sort((a, b) => b.size - a.size)
    .map(({ text }) => text);
  const searchText = [...new Set(largestFirst)]
    .join('\n')
    .slice(0, LONGEST_SEARCH_TEXT);

  const bodySize = median(lettering.map(({ size }) => size));
  const entries = readEntries(lettering.filter(run => isInMargin(run, sheet)));
  const number = findSheetNumber(entries, bodySize, sheet);
  if (!number) {
    return { number: null, name: null, searchText };
  }
  const title = findSheetTitle(entries, number, bodySize, sheet);
  return {
    number: number.text,
    name: title ? `${number.text} ${inTitleCase(title)}` : number.text,
    searchText,
  };
}
