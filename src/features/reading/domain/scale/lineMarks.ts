import { median } from '../median';

/** A place where a dimension could end. */
export interface Mark {
  readonly at: number;
  /** A tick, dot or arrow stands there. Without one it may be only a wall that the line crosses. */
  readonly isEnd: boolean;
}

/** Whether there is ink at a place along the line and a distance to one side of it. */
type InkBeside = (along: number, aside: number) => boolean;

/** The first and last of each unbroken stretch that passes a test. */
function stretches(from: number, to: number, holds: (at: number) => boolean) {
  const found: [number, number][] = [];
  for (let at = from; at <= to; at++) {
    const start = at;
    while (at <= to && holds(at)) {
      at++;
    }
    if (at > start) {
      found.push([start, at - 1]);
    }
  }
  return found;
}

/** The marks on a line that runs from `from` to `to`, for lettering `size` high. */
export function findMarks(
  ink: InkBeside,
  from: number,
  to: number,
  size: number,
): Mark[] {
  const reach = (way: number) =>
    Array.from({ length: to - from + 1 }, (_, i) => {
      let far = 0;
      while (far < size && ink(from + i, way * (far + 1))) {
        far++;
      }
      return far;
    });
  const [up, down] = [reach(-1), reach(1)];
  const usual = (side: number[]) => median(side.filter((_, i) => i % 8 === 0));
  const edge = Math.max(usual(up), usual(down));
  if (edge > 0.25 * size) {
    return [];
  }

  const ticks = [1, -1].flatMap(slant =>
    stretches(from, to, at => {
      for (let far = edge + 2; far <= edge + 4; far++) {
        const lean = slant * far;
        if (
          ink(at + lean, -far) &&
          ink(at - lean, far) &&
          ink(at + lean - slant, 1 - far) &&
          ink(at - lean + slant, far - 1) &&
          !ink(at - lean, -far) &&
          !ink(at + lean, far)
        ) {
          return true;
        }
      }
      return false;
    }).map(([first, last]) => (first + last) / 2),
  );

  const isCrossed = (at: number) =>
    Math.max(up[at - from], down[at - from]) > 0.55 * size;
  /** Dots and arrows, open or filled, are alike on both sides of the line. */
  const isOrnament = (at: number) => {
    for (let far = edge + 1; far < size / 2 && !isCrossed(at); far++) {
      if (ink(at, far) && ink(at, -far)) {
        return true;
      }
    }
    return false;
  };
  const hasOrnament = (at: number) =>
    stretches(Math.round(at - size), Math.round(at + size), isOrnament).reduce(
      (sum, [first, last]) => sum + last - first + 1,
      0,
    ) >= 2;

  const crossings = stretches(from, to, isCrossed).flatMap(([first, last]) =>
    last - first < 0.3 * size ? (first + last) / 2 : [first - 0.5, last + 0.5],
  );
  const bareEnds = [from, to].filter(end =>
    [...ticks, ...crossings].every(at => Math.abs(at - end) > 1.5 * size),
  );
  const slack = 0.15 * size;
  return [
    // An extension line places the end more exactly than its tick does.
    ...ticks
      .filter(tick => crossings.every(at => Math.abs(at - tick) > slack))
      .map(at => ({ at, isEnd: true })),
    ...[...crossings, ...bareEnds].map(at => ({
      at,
      isEnd:
        ticks.some(tick => Math.abs(at - tick) <= slack) || hasOrnament(at),
    })),
  ].sort((a, b) => a.at - b.at);
}
