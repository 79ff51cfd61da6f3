import letterWidths from './letterWidths.json';
import type { Lettering, TextMark } from './marks';

/** Inter's line box and the baseline within it, in ems. */
export const LINE_BOX = 1.21;
export const BASELINE = 0.969;

/** A letter that Inter lacks comes from a system font, and few of those are wider than this. */
const OTHER_LETTER = 1000;

const widthsOf = (runs: Record<string, string>) =>
  new Map(
    Object.entries(runs).flatMap(([first, run]) =>
      run
        .split(' ')
        .map((width, i) => [String.fromCodePoint(+first + i), +width] as const),
    ),
  );
const REGULAR = widthsOf(letterWidths.regular);
const BOLD = widthsOf(letterWidths.bold);

export const isAllInter = (text: string): boolean =>
  [...text].every(letter => REGULAR.has(letter));

export function widthOf(text: string, { size, bold }: Lettering): number {
  const widths = bold ? BOLD : REGULAR;
  let width = 0;
  for (const letter of text) {
    width += widths.get(letter) ?? OTHER_LETTER;
  }
  return (width * size) / 1000;
}

/** Breaks text into lines at spaces and its own line breaks, and inside a word that is longer than a line, at a hyphen if it has one. */
export function wrap(text: string, room: number, look: Lettering): string[] {
  const lines: string[] = [];
  const fits = (line: string) => widthOf(line, look) <= room;
  for (const typed of text.normalize('NFC').split(/\r\n?|\n/)) {
    const paragraph = typed.replace(/\p{Cc}/gu, ' ');
    let line = '';
    for (const word of fits(paragraph) ? [paragraph] : paragraph.split(' ')) {
      const longer = line ? `${line} ${word}` : word;
      if (fits(longer)) {
        line = longer;
      } else if (fits(word)) {
        lines.push(line);
        line = word;
      } else {
        const parts = (line ? ` ${word}` : word).match(/[^-_/]+.?|./gu) ?? [];
        for (const piece of parts.flatMap(part =>
          fits(part) ? part : [...part],
        )) {
          if (!fits(line + piece)) {
            lines.push(line);
            line = '';
          }
          line = (line + piece).trimStart();
        }
      }
    }
    lines.push(line);
  }
  return lines;
}

/** At most so many lines, with an ellipsis where the text was cut. */
export function clipped(
  text: string,
  room: number,
  look: Lettering,
  most = 1,
): string[] {
  const lines = wrap(text, room - widthOf('…', look), look);
  return lines.length <= most
    ? lines
    : [...lines.slice(0, most - 1), `${lines[most - 1]}…`];
}

export const textAt = (
  text: string,
  x: number,
  y: number,
  { size, bold, colour }: Lettering,
): TextMark => ({ type: 'text', text, x, y, size, bold, colour });

/** A figure that ends at `right`. It is never broken or cut: one too long for its room is set smaller. */
export function figureAt(
  text: string,
  right: number,
  y: number,
  look: Lettering,
  room = Infinity,
): TextMark {
  const width = widthOf(text, look);
  const size = look.size * Math.min(1, room / width);
  const [x, top] = [
    right - Math.min(width, room),
    y + (look.size - size) * BASELINE,
  ];
  return { ...textAt(text, x, top, look), size, isFigure: true };
}
