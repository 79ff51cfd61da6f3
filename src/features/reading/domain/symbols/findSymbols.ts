import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import type { Patch } from '../Patch';
import type { Work } from '../Work';
import { compare, type Likeness } from './compare';
import { mapEdges, type EdgeMap } from './EdgeMap';
import { squareOn, type Pattern } from './Pattern';
import { posed, type Pose } from './Pose';
import { settle, shareFound } from './settle';
import { packPlanes, shortlist, type Lead } from './shortlist';
import { marginFor } from './size';

/** A place that looks something like the symbol. */
export interface Sighting extends Likeness {
  readonly centre: SheetPoint;
  /** The pixels around it, for a second look. */
  readonly cutting: Patch;
}

const POSES_TRIED = 4;
/** Shares of a pattern's probes. */
const LEAST_FOUND = 0.7;
const MOSTLY_FOUND = 0.85;
const GOOD_FIT = 0.1;
const MOST_DIFFERENT = 0.7;
/** In one patch. A very plain symbol is half seen all over a page of text. */
const MOST_POOR_FITS = 50;

/** Gathers leads that point to one place, the best of each place first. */
function* byPlace(leads: readonly Lead[], apart: number): Work<Lead[][]> {
  const ranks: Lead[][] = Array.from({ length: 33 }, () => []);
  leads.forEach(lead => ranks[Math.round(32 * (1 - lead.share))].push(lead));
  const cells = new Map<number, Lead[]>();
  const places: Lead[][] = [];
  for (const lead of ranks.flat()) {
    const cell = Math.floor(lead.y / apart) * 4096 + Math.floor(lead.x / apart);
    const place = cells.get(cell) ?? [];
    if (place.length === 0) {
      places.push(place);
      for (const row of [cell - 4096, cell, cell + 4096]) {
        [row - 1, row, row + 1]
          .filter(near => !cells.has(near))
          .forEach(near => cells.set(near, place));
      }
    }
    if (
      place.length < POSES_TRIED &&
      !place.some(o => o.angle === lead.angle && o.mirrored === lead.mirrored)
    ) {
      place.push(lead);
    }
    yield;
  }
  return places;
}

function cutOut(
  { image, box, zoom }: Patch,
  { x, y }: Pose,
  reach: number,
): Patch {
  const [left, top] = [x, y].map(at => Math.max(0, Math.round(at - reach)));
  const width = Math.min(2 * reach, image.width - left);
  const height = Math.min(2 * reach, image.height - top);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const from = (top + row) * image.width + left;
    pixels.set(image.pixels.subarray(from, from + width), row * width);
  }
  return {
    image: { width, height, pixels },
    box: {
      x: box.x + left / zoom,
      y: box.y + top / zoom,
      width: width / zoom,
      height: height / zoom,
    },
    zoom,
  };
}

/** `fitted` gathers the good fits, whose places need no second look. */
function* examine(
  patch: Patch,
  map: EdgeMap,
  pattern: Pattern,
  leads: readonly Lead[],
  least: number,
  fitted: Pose[],
): Work<Sighting[]> {
  const sightings: Sighting[] = [];
  let poorFits = 0;
  for (const place of yield* byPlace(leads, Math.max(2, pattern.size / 10))) {
    const [{ x, y }] = place;
    if (
      fitted.some(fit => Math.hypot(fit.x - x, fit.y - y) < pattern.size / 3)
    ) {
      continue;
    }
    const [{ pose, share }] = place
      .map(lead => settle(map, pattern.probes.slice(0, 48), lead))
      .map(fit => ({
        pose: fit,
        share: shareFound(map, posed(pattern.probes, fit)),
      }))
      .sort((a, b) => b.share - a.share);
    yield;

    const likeness = share < least ? null : yield* compare(map, pattern, pose);
    const unlikeness = likeness?.unlikeness ?? 1;
    if (unlikeness < GOOD_FIT) {
      fitted.push(pose);
    } else if (
      (share < MOSTLY_FOUND || unlikeness > MOST_DIFFERENT / 2) &&
      ++poorFits > MOST_POOR_FITS + 2 * fitted.length
    ) {
      break;
    }
    if (likeness && likeness.unlikeness < MOST_DIFFERENT) {
      sightings.push({
        ...likeness,
        centre: [
          patch.box.x + (pose.x + 0.5) / patch.zoom,
          patch.box.y + (pose.y + 0.5) / patch.zoom,
        ],
        cutting: cutOut(patch, pose, marginFor(pattern)),
      });
    }
  }
  return sightings;
}

/** Looks through some patches of a sheet, and gives the sightings of each pattern. */
export function* findSymbols(given: {
  patches: readonly Patch[];
  patterns: readonly Pattern[];
}): Work<Sighting[][]> {
  const [{ faintest, sample }] = given.patterns;
  const sightings = given.patterns.map((): Sighting[] => []);
  for (const patch of given.patches) {
    const map = yield* mapEdges(patch.image, faintest, sample.inkIsLight);
    const planes = yield* packPlanes(map);
    for (const [i, pattern] of given.patterns.entries()) {
      const byItsMiddle = squareOn({ ...pattern, probes: pattern.innerProbes });
      const fitted: Pose[] = [];
      for (const [tried, least] of [
        [pattern, LEAST_FOUND],
        [byItsMiddle, MOSTLY_FOUND],
      ] as const) {
        const leads = yield* shortlist(planes, map, tried);
        sightings[i].push(
          ...(yield* examine(patch, map, tried, leads, least, fitted)),
        );
      }
    }
  }
  return sightings;
}
