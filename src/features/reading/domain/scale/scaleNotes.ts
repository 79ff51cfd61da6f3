import { boxAround, type Box } from '../../../../shared/domain/geometry/points';
import { lengthParser } from '../../../../shared/domain/numbers/parseLength';
import type { EmbeddedScale } from '../../../../shared/domain/page';
import { PAPER_METRES_PER_PX } from '../../../../shared/domain/scales';
import { toBase } from '../../../../shared/domain/units/units';
import {
  cornersOf,
  gapsBetween,
  spaceBetween,
  type Lettering,
  type SheetSize,
} from '../Lettering';
import { median } from '../median';
import { namesADrawing } from '../names/titleBlockWords';
import type { Work } from '../Work';
import { sheetUnitFor, type Ratio } from './ScaleOffer';

/** A scale that the sheet claims, in a note or in its file. */
export interface StatedScale extends Ratio {
  /** A bare `ratio` may be a slope or a time, so it counts only once dimensions agree with it. */
  readonly source: 'file' | 'note' | 'ratio';
  readonly box: Box;
}

const EQUATION =
  /(?:^|[^\d/.,])((?:\d+[ -])?(?:\d+ ?\/ ?\d+|\d*[.,]?\d+) ?(?:"|inch(?:es)?|in\.?|cm|mm)) ?= ?(\d+(?:[.,]\d+)? ?(?:'(?: ?-? ?0"?)?|feet|foot|ft|m\b))/gi;
const RATIO =
  /(?:^|[^\d:/.,]|\D[.,:]|\d,)1 ?([:/]) ?([1-9]\d?[.,]\d00|[1-9]\d{0,4})(?![\d:/"']|[.,]\d(?!:))/g;
const SCALE_WORD =
  /scale|schaal|ma(?:ss|ß)stab|[eé]chelle|scala|skala|m[ěe][řr][ií]tko|m[åa]lest|mittakaava|масштаб|比例|縮尺|\b(?:esc|sc|ech|mst)\b|^[mм] ?[.:=]? ?1 ?:/i;
const NOT_A_SCALE =
  /slope|\bfalls?\b|ramp\b|pitch|grad(?:e|ient)|batter|\bmix|mortar|\bm(?:ax|in)\b|afschot|helling|talud|gef[aä]lle|neigung|pente|pendiente|pendenza|\d ?[ap]\.?m\b|^[ap]\.?m\b|\buhr\b|\d[-./]\d\d?[-./]\d\d/i;
const ON_PAPER = /^ ?(?:@|at|on|op|bei|\() ?A([0-4])\b/i;
const A0_METRES = 1.189;

function lengthOf(text: string) {
  const length = lengthParser('m')(text, '.');
  return length.ok ? length.value : null;
}

/** "1:100 @ A1" is 1:200 on an A3 page. */
function reduction(after: string, { widthPx, heightPx }: SheetSize): number {
  const meant = ON_PAPER.exec(after);
  const page = Math.max(widthPx, heightPx) * PAPER_METRES_PER_PX;
  const size = 2 * Math.log2(A0_METRES / page);
  return meant && Math.abs(size - Math.round(size)) < 0.03
    ? Math.SQRT2 ** (Math.round(size) - Number(meant[1]))
    : 1;
}

/** With wide spaces, the sides of an equation come as runs of their own. */
function withBothSides(run: Lettering, all: readonly Lettering[]): Lettering {
  if (!/^=|=$/.test(run.text)) {
    return run;
  }
  const line = all
    .filter(({ box, size }) => {
      const [across, down] = gapsBetween(box, run.box);
      return down < 0 && across < 2 * size;
    })
    .sort((a, b) => a.box.x - b.box.x);
  return {
    ...run,
    text: line.map(({ text }) => text).join(' '),
    box: boxAround(line.flatMap(({ box }) => cornersOf(box))),
  };
}

function equationsIn({ text, box }: Lettering): StatedScale[] {
  if (NOT_A_SCALE.test(text) && !SCALE_WORD.test(text)) {
    return [];
  }
  return [...text.matchAll(EQUATION)].flatMap(([, left, right]) => {
    const [paper, real] = [lengthOf(left), lengthOf(right)];
    return paper && real
      ? {
          ratio: toBase(real) / toBase(paper),
          unit: sheetUnitFor(real.unit),
          source: 'note',
          box,
        }
      : [];
  });
}

/** Tells a scale from a slope or a time by the words in its own run, and then by those nearest to it. */
function sourceOf(
  run: Lettering,
  all: readonly Lettering[],
): 'captioned' | 'note' | 'ratio' | null {
  const within =
    (letters: number) =>
    ({ box }: Lettering) =>
      spaceBetween(box, run.box) < letters * run.size;
  const near = all.filter(within(8));
  const beside = near.filter(within(2));
  const isCaption = ({ text }: Lettering) =>
    SCALE_WORD.test(text) && text.length < 16 && !/\d/.test(text);
  if (SCALE_WORD.test(run.text)) {
    return 'captioned';
  }
  if (NOT_A_SCALE.test(run.text)) {
    return null;
  }
  if (near.some(isCaption)) {
    return 'captioned';
  }
  if (beside.some(({ text }) => NOT_A_SCALE.test(text))) {
    return 'ratio';
  }
  const heading = 1.4 * median(all.map(({ size }) => size));
  const isViewTitle = ({ text, size }: Lettering) =>
    namesADrawing(text) || (size > heading && /\p{L}{3}/u.test(text));
  return beside.some(isViewTitle) ? 'note' : 'ratio';
}

export function* findScaleNotes(
  all: readonly Lettering[],
  sheet: SheetSize,
): Work<StatedScale[]> {
  const ratiosIn = (run: Lettering): StatedScale[] =>
    [...run.text.matchAll(RATIO)].flatMap(match => {
      const [whole, sign, digits] = match;
      const printed = Number(digits.replace(/\D/, ''));
      const after = run.text.slice((match.index ?? 0) + whole.length);
      if ((sign === '/' && printed % 5 !== 0) || /^ ?[ap]\.?m\b/i.test(after)) {
        return [];
      }
      const source = sourceOf(run, all);
      const isRound = printed % 5 === 0 || printed === 2;
      return source === 'captioned' || (source && sign === ':' && isRound)
        ? {
            ratio: printed * reduction(after, sheet),
            unit: 'm',
            source: source === 'ratio' ? 'ratio' : 'note',
            box: run.box,
          }
        : [];
    });
  const notes: StatedScale[] = [];
  for (const run of all.filter(({ text }) => /[=:/]/.test(text))) {
    const equations = equationsIn(withBothSides(run, all));
    notes.push(...(equations.length > 0 ? equations : ratiosIn(run)));
    yield;
  }
  return notes.filter(({ ratio }) => ratio > 1);
}

/** Those of a page's viewports that name their unit, and measure more than the paper itself. */
export const statedInFile = (scales: readonly EmbeddedScale[]): StatedScale[] =>
  scales.flatMap(({ unitsPerPx, unit, box }) => {
    const one = unit === '' ? null : lengthOf(`1 ${unit}`);
    const ratio = one ? (unitsPerPx * toBase(one)) / PAPER_METRES_PER_PX : 0;
    return one && ratio > 1.5
      ? { ratio, unit: sheetUnitFor(one.unit), source: 'file', box }
      : [];
  });
