import type { GreyImage } from '../../../../shared/domain/page';
import type { Work } from '../Work';

/**
 * Which way the edge of a stroke faces at each pixel. Symbols are compared by these, not by
 * tone, so that colour, line weight and a tinted background make no difference.
 */
export interface EdgeMap {
  readonly width: number;
  readonly height: number;
  /** Dark is ink, even where the print is white on blue. */
  readonly tone: Uint8Array;
  /** 0 where there is no edge, else TURN plus the direction from ink to paper. */
  readonly facing: Uint8Array;
  /** The step in tone across the edge. */
  readonly strength: Uint8Array;
}

/** A point on the middle of an edge. */
export interface Edge {
  readonly x: number;
  readonly y: number;
  readonly facing: number;
  readonly strength: number;
}

/** Directions are counted in this many steps to a full turn. */
export const TURN = 64;
/** Edges this many steps apart, or fewer, face the same way. */
export const SWAY = 4;

/** The smallest step in tone that is ever taken for an edge. */
export const FAINTEST = 16;

const STEPS = Array.from({ length: TURN }, (_, i) => (2 * Math.PI * i) / TURN);
export const COS = STEPS.map(Math.cos);
export const SIN = STEPS.map(Math.sin);

/** By the Sobel gradient, at a sixteenth of its size. */
const FACINGS = new Uint8Array(128 * 128).map((_, i) => {
  const angle = Math.atan2((i >> 7) - 63.5, (i & 127) - 63.5);
  return TURN + (Math.round((angle * TURN) / (2 * Math.PI)) & (TURN - 1));
});

export function* mapEdges(
  image: GreyImage,
  faintest: number,
  inkIsLight: boolean,
): Work<EdgeMap> {
  const { height } = image;
  const across = Math.ceil(image.width / 4);
  const width = across * 4;
  const tone = new Uint8Array(width * height);
  const fours = new Int32Array(tone.buffer);
  for (let y = 0; y < height; y++) {
    const from = y * image.width;
    tone.set(image.pixels.subarray(from, from + image.width), y * width);
    for (let i = y * across; inkIsLight && i < (y + 1) * across; i++) {
      fours[i] = ~fours[i];
    }
    yield;
  }
  const facing = new Uint8Array(tone.length);
  const strength = new Uint8Array(tone.length);
  const map = { width, height, tone, facing, strength };
  for (let y = 1; y < height - 1; y++) {
    mapRow(map, fours, y, faintest);
    yield;
  }
  return map;
}

function mapRow(map: EdgeMap, fours: Int32Array, y: number, faintest: number) {
  const { width, tone, facing, strength } = map;
  const across = width / 4;
  const least = (4 * faintest) ** 2;
  const { sqrt } = Math;
  for (let four = y * across + 1, end = four + across - 3; four < end; four++) {
    // Most of a sheet is blank, and is passed over four pixels at a time.
    const here = fours[four];
    const change =
      (here ^ fours[four - 1]) |
      (here ^ fours[four + 1]) |
      (fours[four - across] ^ fours[four + across]);
    if ((change & 0xf0f0f0f0) === 0) {
      continue;
    }
    for (let i = four * 4, last = i + 4; i < last; i++) {
      const sideways = tone[i + 1] - tone[i - 1];
      const downward = tone[i + width] - tone[i - width];
      if ((sideways * sideways + downward * downward) * 25 < least) {
        continue;
      }
      const falling = tone[i + width + 1] - tone[i - width - 1];
      const rising = tone[i - width + 1] - tone[i + width - 1];
      const dx = 2 * sideways + falling + rising;
      const dy = 2 * downward + falling - rising;
      const square = dx * dx + dy * dy;
      if (square >= least) {
        facing[i] = FACINGS[(((dy >> 4) + 64) << 7) + (dx >> 4) + 64];
        strength[i] = square > 1_040_400 ? 255 : sqrt(square) / 4;
      }
    }
  }
}

export const facesLike = (found: number, wanted: number, sway = SWAY) =>
  found >= TURN && ((found - wanted + sway) & (TURN - 1)) <= 2 * sway;

export const pixelAt = (map: EdgeMap, x: number, y: number): number =>
  ((y + 0.5) | 0) * map.width + ((x + 0.5) | 0);

/** The strength of an edge that faces this way within a pixel of a point, or 0. */
export function edgeNear(map: EdgeMap, x: number, y: number, way: number) {
  let strongest = 0;
  for (let side = -1; side <= 1; side++) {
    const i = pixelAt(map, x + side * COS[way], y + side * SIN[way]);
    if (map.strength[i] > strongest && facesLike(map.facing[i], way)) {
      strongest = map.strength[i];
    }
  }
  return strongest;
}

/** The middles of the edges along part of one row, placed to a fraction of a pixel. */
export function edgesInRow(
  map: EdgeMap,
  y: number,
  left: number,
  right: number,
): Edge[] {
  const { width, height, strength: strengths } = map;
  const edges: Edge[] = [];
  const last = y < 1 || y > height - 2 ? 0 : Math.min(right, width - 2);
  for (let x = Math.max(1, Math.ceil(left)); x <= last; x++) {
    const i = y * width + x;
    const strength = strengths[i];
    if (strength === 0) {
      continue;
    }
    const facing = map.facing[i] - TURN;
    const dx = Math.round(COS[facing] * 1.3);
    const dy = Math.round(SIN[facing] * 1.3);
    const way = dy * width + dx;
    const before = facesLike(map.facing[i - way], facing, TURN / 4)
      ? strengths[i - way]
      : 0;
    const after = facesLike(map.facing[i + way], facing, TURN / 4)
      ? strengths[i + way]
      : 0;
    if (strength > before && strength >= after) {
      const shift = (after - before) / (2 * (2 * strength - before - after));
      edges.push({ x: x + shift * dx, y: y + shift * dy, facing, strength });
    }
  }
  return edges;
}
