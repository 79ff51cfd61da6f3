import type { Work } from '../Work';
import { SWAY, TURN, type Edge, type EdgeMap } from './EdgeMap';
import type { Pattern } from './Pattern';
import { posed, type Pose } from './Pose';

/**
 * An edge map at half size with one bit to a place, and one plane of bits for each of eight ways
 * to face. A word holds 32 places, so that many are tried at once.
 */
interface Planes {
  readonly bits: Int32Array;
  /** Words in a row, and rows in a plane. */
  readonly across: number;
  readonly rows: number;
}

/** A place and pose worth a closer look, with the share of probes that it met. */
export interface Lead extends Pose {
  readonly share: number;
}

const PROBES = 32;
const LEAST_SHARE = 0.55;
const planeOf = (facing: number) => ((facing + 4) >> 3) & 7;

function packRow({ bits, across, rows }: Planes, map: EdgeMap, y: number) {
  const { facing, width } = map;
  const fours = new Int32Array(facing.buffer, y * width, width / 4);
  const plane = across * rows;
  const row = (y >> 1) * across + 1;
  for (let four = 0; four < width / 4; four++) {
    for (let x = four * 4, rest = fours[four]; rest !== 0; x++, rest >>>= 8) {
      const way = rest & 255;
      if (way !== 0) {
        const word = row + (x >> 6);
        const bit = 1 << (x >> 1);
        // An edge near the border between two planes goes in both.
        bits[(((way + 1) >> 3) & 7) * plane + word] |= bit;
        bits[(((way + 6) >> 3) & 7) * plane + word] |= bit;
      }
    }
  }
}

/** Lets each place stand for those to its right and below, which is the slack a probe gets. */
function spreadRow({ bits, across }: Planes, row: number) {
  for (let i = row * across, end = i + across - 1; i < end; i++) {
    const both = bits[i] | bits[i + across];
    bits[i] =
      both | (both >>> 1) | ((bits[i + 1] | bits[i + 1 + across]) << 31);
  }
}

export function* packPlanes(map: EdgeMap): Work<Planes> {
  const across = (map.width >> 6) + 3;
  const rows = (map.height >> 1) + 2;
  const planes = { bits: new Int32Array(8 * across * rows), across, rows };
  for (let y = 0; y < map.height; y++) {
    packRow(planes, map, y);
    yield;
  }
  for (let row = 0; row < 8 * rows - 1; row++) {
    spreadRow(planes, row);
    if (row % 32 === 0) {
      yield;
    }
  }
  return planes;
}

/** The words near edges that face in more than two ways. Blank paper and straight lines hold no symbol. */
function* busyWords(
  { bits, across, rows }: Planes,
  radius: number,
): Work<Int32Array> {
  const reach = Math.ceil(radius / 2) + 2;
  const [size, plane] = [bits.length, across * rows];
  const words: number[] = [];
  const lastBusy = new Int32Array(8 * across).fill(-rows);
  for (let row = 0; row < rows - 2; row++) {
    for (let column = 1; column < across - 1; column++) {
      const word = row * across + column;
      let ways = 0;
      for (let i = word, slot = 8 * column; i < size; i += plane, slot++) {
        if (bits[i] !== 0) {
          lastBusy[slot] = row;
        }
        if (row - lastBusy[slot] <= 2 * reach) {
          ways++;
        }
      }
      if (row >= 2 * reach && ways > 2) {
        words.push(word - reach * across);
      }
    }
    yield;
  }
  return Int32Array.from(words);
}

/** Makes the search of some words for one pose, which adds what it finds to `leads`. */
function sieve(
  { bits, across, rows }: Planes,
  { facing, width }: EdgeMap,
  probes: readonly Edge[],
  pose: Pose,
  leads: Lead[],
) {
  const count = probes.length;
  const cell = (offset: number) => Math.round((offset - 1) / 2);
  const offsets = Int32Array.from(
    probes,
    e => (planeOf(e.facing) * rows + cell(e.y)) * across + (cell(e.x) >> 5),
  );
  const shifts = Int32Array.from(probes, e => cell(e.x) & 31);
  const pixels = Int32Array.from(
    probes,
    e => Math.round(e.y) * width + Math.round(e.x),
  );
  const ways = Int32Array.from(probes, e => e.facing - SWAY);

  const [round, slack] = [TURN - 1, 2 * SWAY];
  // Most of a drawing is square, so slanting edges are the quickest to rule a word out.
  const slanting = offsets.filter(
    (_, k) => planeOf(probes[k].facing) % 2 === 1,
  );
  const gate = slanting.length > PROBES / 3 ? slanting : offsets;

  const lookCloser = (left: number, top: number) => {
    let fewest = Math.floor(count * (1 - LEAST_SHARE)) + 1;
    let best = -1;
    for (let corner = 0; corner < 4; corner++) {
      const at = (top + (corner >> 1)) * width + left + (corner & 1);
      let missed = 0;
      for (let k = 0; k < count && missed < fewest; k++) {
        const way = facing[at + pixels[k]];
        if (way === 0 || ((way - ways[k]) & round) > slack) {
          missed++;
        }
      }
      if (missed < fewest) {
        fewest = missed;
        best = corner;
      }
    }
    if (best >= 0) {
      const [x, y] = [left + (best & 1), top + (best >> 1)];
      leads.push({ ...pose, x, y, share: 1 - fewest / count });
    }
  };

  return (words: Int32Array) => {
    const [a, b, c] = gate;
    for (let w = 0, end = words.length; w < end; w++) {
      const word = words[w];
      if (
        (bits[word + a] |
          bits[word + a + 1] |
          bits[word + b] |
          bits[word + b + 1] |
          bits[word + c] |
          bits[word + c + 1]) ===
        0
      ) {
        continue;
      }
      // Misses are counted in binary for all 32 places at once, and a place is out at eight,
      // or at four of the first eight.
      let ones = 0;
      let twos = 0;
      let fours = 0;
      let out = 0;
      for (let k = 0; k < count && out !== -1; k++) {
        const i = word + offsets[k];
        const shift = shifts[k];
        const missed = ~((bits[i] >>> shift) | ((bits[i + 1] << 1) << ~shift));
        const toTwos = ones & missed;
        const toFours = twos & toTwos;
        out |= k < 8 ? toFours : fours & toFours;
        ones ^= missed;
        twos ^= toTwos;
        fours ^= toFours;
      }
      for (let left = ~out; left !== 0; left &= left - 1) {
        const place =
          ((word % across) - 1) * 32 + 31 - Math.clz32(left & -left);
        lookCloser(2 * place, 2 * Math.floor(word / across));
      }
    }
  };
}

const WORDS_AT_ONCE = 256;

/** Tries a few of the symbol's edges at every place and in every pose. */
export function* shortlist(
  planes: Planes,
  map: EdgeMap,
  pattern: Pattern,
): Work<Lead[]> {
  const words = yield* busyWords(planes, pattern.radius);
  const leads: Lead[] = [];
  for (const pose of pattern.poses) {
    const probes = posed(pattern.probes.slice(0, PROBES), pose);
    const search = sieve(planes, map, probes, pose, leads);
    for (let from = 0; from < words.length; from += WORDS_AT_ONCE) {
      search(words.subarray(from, from + WORDS_AT_ONCE));
      yield;
    }
  }
  return leads;
}
