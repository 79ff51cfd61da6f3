import type { Drawing } from '../../../shared/domain/entities';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { GreyImage, TextRun } from '../../../shared/domain/page';
import type { Tie } from './alignment';

/** A place on the old drawing to look for on the new. */
export type Landmark = Omit<Tie, 'to'>;

interface Wording extends Pick<Drawing, 'widthPx' | 'heightPx'> {
  readonly runs: readonly TextRun[];
}

const MOST_PLACES = 10;
const CELL = 12;
/** In fractions of the page. The border and title block outside stay put when the plan moves. */
const FIELD = { left: 0.06, top: 0.06, right: 0.86, bottom: 0.9 };
/** In letters. Longer runs are notes, which stay put too. */
const LONGEST_LABEL = 24;

/** A few of the points, each as far as can be from those before, so that no outlying group is missed. */
export function spreadOut(points: readonly SheetPoint[]): SheetPoint[] {
  const chosen: SheetPoint[] = [];
  const gaps = points.map(() => Infinity);
  let next = 0;
  while (chosen.length < MOST_PLACES && gaps[next] > 20) {
    const latest = points[next];
    chosen.push(latest);
    next = 0;
    for (let i = 0; i < points.length; i++) {
      gaps[i] = Math.min(gaps[i], distance(points[i], latest));
      next = gaps[i] > gaps[next] ? i : next;
    }
  }
  return chosen;
}

/** Places where lines meet, from a small picture of the whole page: all over the plan, or else the half of it around `near`. */
export function busyPlaces(
  { width, height, pixels }: GreyImage,
  { widthPx, heightPx, runs }: Wording,
  near: readonly SheetPoint[],
): SheetPoint[] {
  const isNote = new Uint8Array(pixels.length);
  for (const { box } of runs.filter(run => run.text.length > LONGEST_LABEL)) {
    const bottom = Math.min(1, box.y + box.height) * height + 1;
    for (let y = Math.max(1, Math.floor(box.y * height) - 1); y < bottom; y++) {
      const start = (y + box.x) * width;
      isNote.fill(1, start - 1, start + box.width * width + 2);
    }
  }
  const starts = (from: number, to: number, length: number) =>
    Array.from({ length: ((to - from) * length) / CELL }, (_, i) =>
      Math.floor(from * length + i * CELL),
    );
  const cells = starts(FIELD.top, FIELD.bottom, height).flatMap(top =>
    starts(FIELD.left, FIELD.right, width).map(left => {
      let [across, down] = [0, 0];
      for (let i = 0; i < CELL * CELL; i++) {
        const at = (top + Math.floor(i / CELL)) * width + left + (i % CELL);
        if (!isNote[at]) {
          across += Math.abs(pixels[at + 1] - pixels[at]);
          down += Math.abs(pixels[at + width] - pixels[at]);
        }
      }
      const place: SheetPoint = [
        ((left + CELL / 2) / width) * widthPx,
        ((top + CELL / 2) / height) * heightPx,
      ];
      const away = Math.min(...near.map(point => distance(point, place)));
      return { place, away, lines: Math.min(across, down) };
    }),
  );
  const most = Math.max(...cells.map(({ lines }) => lines));
  const busy = cells.filter(({ lines }) => lines > most / 5);
  const kept =
    near.length > 0
      ? busy
          .sort((a, b) => a.away - b.away)
          .slice(0, Math.max(MOST_PLACES, busy.length / 2))
      : busy;
  return kept
    .filter((_, i) => (i * MOST_PLACES) % kept.length < MOST_PLACES)
    .map(({ place }) => place);
}

function wordsPrintedOnce({ runs, widthPx, heightPx }: Wording) {
  const places = new Map<string, SheetPoint | null>();
  for (const { text, box } of runs) {
    places.set(
      text,
      places.has(text)
        ? null
        : [
            (box.x + box.width / 2) * widthPx,
            (box.y + box.height / 2) * heightPx,
          ],
    );
  }
  return places;
}

/** For each landmark, the nearest words that both pages print just once. They find a plan however far it has moved. */
export function tiesByWords(
  before: Wording,
  after: Wording,
  landmarks: readonly Landmark[],
): Tie[] {
  const onNew = wordsPrintedOnce(after);
  let unused = [...wordsPrintedOnce(before)].flatMap(([text, from]) => {
    const to = onNew.get(text);
    return from && to ? [{ from, to }] : [];
  });
  return landmarks.slice(0, unused.length).map(({ from, weight }) => {
    const nearest = unused.reduce((a, b) =>
      distance(a.from, from) <= distance(b.from, from) ? a : b,
    );
    unused = unused.filter(words => words !== nearest);
    return { ...nearest, weight };
  });
}
