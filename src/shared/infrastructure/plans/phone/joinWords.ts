import type { Word } from '../../../../../modules/plan-pages/src/NativePlanPages';
import { boxAround, type Box } from '../../../domain/geometry/points';
import { isOnPage, type TextRun } from '../../../domain/page';

/** In heights of the type. */
const WIDEST_GAP = 0.9;

/** The system's "line" can cross the whole sheet, through the names of several rooms. */
function carriesOn(a: Box, b: Box): boolean {
  const across = Math.max(a.x - b.x - b.width, b.x - a.x - a.width);
  const down = Math.max(a.y - b.y - b.height, b.y - a.y - a.height);
  const heights = across >= down ? [a.height, b.height] : [a.width, b.width];
  return Math.max(across, down) < WIDEST_GAP * Math.max(...heights);
}

/** Joins words, placed in points, into the runs that a reader would see, placed in fractions of the page. */
export function joinWords(
  words: readonly Word[],
  page: { width: number; height: number },
): TextRun[] {
  const runs: Word[][] = [];
  words.forEach((word, i) => {
    if (i > 0 && !word.startsLine && carriesOn(words[i - 1], word)) {
      runs[runs.length - 1].push(word);
    } else {
      runs.push([word]);
    }
  });
  return runs
    .map(run => ({
      text: run.map(word => word.text.replace(/\s+/g, ' ').trim()).join(' '),
      box: boxAround(
        run.flatMap(({ x, y, width, height }) => [
          [x / page.width, y / page.height] as const,
          [(x + width) / page.width, (y + height) / page.height] as const,
        ]),
      ),
    }))
    .filter(({ box }) => isOnPage(box));
}
