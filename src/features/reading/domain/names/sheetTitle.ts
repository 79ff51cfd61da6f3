import { gapsBetween, spaceBetween, type SheetSize } from '../Lettering';
import type { Work } from '../Work';
import { asRead, type Entry } from './captions';
import { isSmallPrint, namesADrawing } from './titleBlockWords';

const MOST_LINES = 4;
const LONGEST = 100;
/** As a share of the diagonal of a full-size sheet: a title block is no smaller on small paper. */
const FURTHEST_FROM_NUMBER = 0.35;
const CAPTION_WEIGHT = { title: 4, page: 3, number: 0, rival: -3, other: -3 };
const ENOUGH = 1.2;

function isNextLine(lines: readonly Entry[], below: Entry): boolean {
  const above = lines[lines.length - 1];
  const [a, b] = [asRead(above), asRead(below)];
  const [across, down] = gapsBetween(a, b);
  // Cells in one type are told apart only by a wider step from line to line.
  const steps = lines
    .slice(1)
    .map((line, i) => asRead(line).y - asRead(lines[i]).y);
  const mayBeDoubleSpaced =
    lines[0].caption === 'title' && Math.abs(a.x - b.x) < 0.3 * above.size;
  return (
    above.upright === below.upright &&
    below.caption === null &&
    Math.abs(Math.log(above.size / below.size)) < 0.28 &&
    b.y > a.y + a.height / 2 &&
    (steps.length === 0 || b.y - a.y < 1.25 * Math.max(...steps)) &&
    across < 0 &&
    down < (mayBeDoubleSpaced ? 1.8 : 0.9) * above.size
  );
}

/** Gathers lines of one size that stand one under another. */
function* paragraphsOf(entries: readonly Entry[]): Work<Entry[][]> {
  const paragraphs: Entry[][] = [];
  for (const entry of [...entries].sort((a, b) => asRead(a).y - asRead(b).y)) {
    const open = paragraphs.find(lines => isNextLine(lines, entry));
    if (open) {
      open.push(entry);
    } else {
      paragraphs.push([entry]);
    }
    yield;
  }
  return paragraphs;
}

/** The words near the sheet number that are most like its title, by caption, wording, size and nearness. */
export function* findSheetTitle(
  entries: readonly Entry[],
  number: Entry,
  bodySize: number,
  { widthPx, heightPx }: SheetSize,
): Work<string | null> {
  const away = (entry: Entry) =>
    spaceBetween(entry.box, number.box) /
    Math.max(Math.hypot(widthPx, heightPx), 450 * bodySize);
  const nearby = entries.filter(
    entry =>
      entry.box !== number.box &&
      away(entry) < FURTHEST_FROM_NUMBER &&
      entry.size > 0.7 * bodySize &&
      /\p{L}{3}|^\p{L}$/u.test(entry.text),
  );
  let best: string | null = null;
  let bestScore = ENOUGH;
  for (const lines of yield* paragraphsOf(nearby)) {
    yield;
    const text = lines.map(line => line.text).join(' ');
    const [{ caption, size }] = lines;
    if (
      lines.length > MOST_LINES ||
      text.length > LONGEST ||
      !/\p{L}{3}/u.test(lines[0].text)
    ) {
      continue;
    }
    const score =
      (caption ? CAPTION_WEIGHT[caption] : 0) -
      (isSmallPrint(text) || text.endsWith(':') ? 5 : 0) +
      (namesADrawing(text) ? 3 : -text.length / 40) +
      1.5 * Math.min(1.2, Math.log2(size / bodySize)) -
      (caption || namesADrawing(text) ? 12 : 30) *
        Math.min(...lines.map(away)) +
      0.5;
    if (score > bestScore) {
      [best, bestScore] = [text, score];
    }
  }
  return best;
}

const KEPT_IN_CAPITALS =
  /^(?:HVAC|MEP|ADA|ADU|AHU|RTU|I{2,3}|IV|[B-DF-HJ-NP-TV-XZ]+|\p{L})$|\d/u;
const KEPT_SMALL = /^(?:AND|OF|THE|AT|FOR|TO|IN|DE|DU|EN|ET|UND|\d+\p{L}{2})$/u;

/** "2ND FLOOR HVAC PLAN" reads better in a list as "2nd Floor HVAC Plan". */
export function inTitleCase(title: string): string {
  if (title !== title.toUpperCase()) {
    return title;
  }
  return title.replace(/[\p{L}\d]+(?:'\p{L})?/gu, (word, at: number) => {
    if (KEPT_SMALL.test(word) && (at > 0 || /\d/.test(word))) {
      return word.toLowerCase();
    }
    return KEPT_IN_CAPITALS.test(word)
      ? word
      : word[0] + word.slice(1).toLowerCase();
  });
}
