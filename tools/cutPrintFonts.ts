// Cuts the Inter that PDFs are set in. The cut has tabular digits and no substitutions or kerning. So
// "2x4" prints as typed, a line is as wide as its letters on every platform, and a long report is set
// several times faster.
import { readFileSync, writeFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import { create, type Font } from 'fontkit';

const DIGITS = '0123456789';
const WIDTHS = 'src/features/reports/domain/print/letterWidths.json';

const isPrintable = (code: number) =>
  code >= 32 && code !== 0xffff && (code < 0xe000 || code > 0xf8ff);

function cut(bytes: Buffer): Buffer {
  const whole = create(bytes) as Font;
  const tabular = whole.layout(DIGITS, ['tnum']).glyphs;
  // It writes no layout tables or hinting unless it is asked to.
  const font = createFont(bytes, { type: 'ttf' });
  const { glyf, post } = font.get();
  glyf.forEach(glyph => (glyph.unicode = []));
  for (const code of whole.characterSet.filter(isPrintable)) {
    const digit = DIGITS.indexOf(String.fromCodePoint(code));
    glyf[(tabular[digit] ?? whole.glyphForCodePoint(code)).id].unicode.push(
      code,
    );
  }
  // The format that has no glyph names.
  post.format = 3;
  return font.write({ type: 'ttf', toBuffer: true });
}

/** Each run of code points that follow one another, by its first, with widths in thousandths of an em. */
function widthsOf(font: Font): Record<number, string> {
  const runs: Record<number, string> = {};
  const codes = font.characterSet.filter(isPrintable).sort((a, b) => a - b);
  let first = 0;
  codes.forEach((code, index) => {
    const width = Math.round(
      (1000 * font.glyphForCodePoint(code).advanceWidth) / font.unitsPerEm,
    );
    first = codes[index - 1] === code - 1 ? first : code;
    runs[first] = `${runs[first] ?? ''} ${width}`.trim();
  });
  return runs;
}

const widths = ['Regular', 'Bold'].map(weight => {
  const bytes = cut(readFileSync(`assets/fonts/Inter-${weight}.ttf`));
  writeFileSync(`assets/print/Inter-${weight}.ttf`, bytes);
  return [weight.toLowerCase(), widthsOf(create(bytes) as Font)];
});
writeFileSync(
  WIDTHS,
  `${JSON.stringify(Object.fromEntries(widths), null, 2)}\n`,
);
