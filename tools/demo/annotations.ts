import { DEPTH, WIDTH } from '../../src/features/demo/domain/house';
import type { Spot } from '../../src/features/demo/domain/planSet';
import { Notation } from '../../src/shared/domain/numbers/Notation';
import type { Pen } from './Pen';

const notation = new Notation('en-US');

export const feetAndInches = (inches: number): string =>
  notation.distance({ value: inches, unit: 'in' }, 'imperial');

/** A dimension string along x or y. Its witness lines start at `from`, and each figure is the true distance. */
export function dimensions(
  pen: Pen,
  axis: 'x' | 'y',
  from: number,
  level: number,
  stops: readonly number[],
): void {
  const spot = (along: number, off: number): Spot =>
    axis === 'x' ? [along, off] : [off, along];
  const out = Math.sign(level - from);
  stops.forEach((stop, i) => {
    pen.line([spot(stop, from + 3 * out), spot(stop, level + 3 * out)], {
      weight: 0.3,
    });
    pen.line([spot(stop - 2, level + 2), spot(stop + 2, level - 2)], {
      weight: 1,
    });
    if (i > 0) {
      const last = stops[i - 1];
      pen.line([spot(last, level), spot(stop, level)], { weight: 0.35 });
      pen.text(feetAndInches(stop - last), spot((last + stop) / 2, level - 4), {
        size: 8,
        upward: axis === 'y',
      });
    }
  });
}

export function overallDimensions(pen: Pen, above = -38): void {
  dimensions(pen, 'x', 0, above, [0, WIDTH]);
  dimensions(pen, 'y', 0, -38, [0, DEPTH]);
}

export function arrow(pen: Pen, from: Spot, [x, y]: Spot): void {
  const angle = Math.atan2(from[1] - y, from[0] - x);
  const barb = (turn: number): Spot => [
    x + 4.5 * Math.cos(angle + turn),
    y + 4.5 * Math.sin(angle + turn),
  ];
  pen.line([from, [x, y]], { weight: 0.4 });
  pen.shape([barb(0.25), [x, y], barb(-0.25)], { fill: 0, weight: 0.2 });
}

/** A note to the right of `at`, with an arrow to what it describes. */
export function callout(
  pen: Pen,
  target: Spot,
  at: Spot,
  ...lines: string[]
): void {
  arrow(pen, at, target);
  pen.rule(...at, at[0] + 5, at[1], { weight: 0.4 });
  lines.forEach((line, i) =>
    pen.text(line, [at[0] + 7, at[1] + 6 * i], { align: 'left', size: 6.5 }),
  );
}
