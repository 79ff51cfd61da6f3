import { boxAround, type Box } from '../../../domain/geometry/points';
import type { TextRun } from '../../../domain/page';

export interface Letter {
  readonly text: string;
  /** Around what is printed. */
  readonly ink: Box;
  /** Around the room that the font gives it, which touches its neighbours'. */
  readonly cell: Box;
  /** The way it reads, in radians. */
  readonly angle: number;
  readonly followsSpace: boolean;
}

/* In heights of the type. */
const WIDEST_GAP = 0.9;
const DEEPEST_OVERLAP = 0.7;
const WORD_GAP = 0.2;
const OFF_THE_LINE = 0.5;

/** Joins letters, in the order they were drawn, into the runs that a reader would see on one line. */
export function groupLetters(letters: readonly Letter[]): TextRun[] {
  const runs: { text: string; inks: Box[] }[] = [];
  letters.forEach((letter, i) => {
    const gap = i === 0 ? null : gapBetween(letters[i - 1], letter);
    if (gap === null) {
      runs.push({ text: letter.text, inks: [letter.ink] });
    } else {
      const run = runs[runs.length - 1];
      const startsWord = letter.followsSpace || gap > WORD_GAP;
      run.text += startsWord ? ` ${letter.text}` : letter.text;
      run.inks.push(letter.ink);
    }
  });
  return runs.map(({ text, inks }) => ({
    text,
    box: boxAround(
      inks.flatMap(({ x, y, width, height }) => [
        [x, y] as const,
        [x + width, y + height] as const,
      ]),
    ),
  }));
}

/** Null when the second letter does not carry on from the first. */
function gapBetween(first: Letter, second: Letter): number | null {
  const [cos, sin] = [Math.cos(first.angle), Math.sin(first.angle)];
  const [a, b] = [first, second].map(({ cell: { x, y, width, height } }) => ({
    along: (x + width / 2) * cos + (y + height / 2) * sin,
    across: (y + height / 2) * cos - (x + width / 2) * sin,
    length: width * Math.abs(cos) + height * Math.abs(sin),
    height: width * Math.abs(sin) + height * Math.abs(cos),
  }));
  const height = Math.max(a.height, b.height);
  const gap = (b.along - a.along - (a.length + b.length) / 2) / height;
  const carriesOn =
    Math.cos(second.angle - first.angle) > 0.99 &&
    Math.min(a.height, b.height) > height / 2.5 &&
    Math.abs(b.across - a.across) < OFF_THE_LINE * height &&
    gap > -DEEPEST_OVERLAP &&
    gap < WIDEST_GAP;
  return carriesOn ? gap : null;
}
