import type {
  Box,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Patch } from '../Patch';
import type { Work } from '../Work';
import { compare } from './compare';
import { mapEdges } from './EdgeMap';
import type { Pattern } from './learnSymbol';
import { posed } from './Pose';
import { settle, shareFound } from './settle';
import { packPlanes, shortlist, type Lead } from './shortlist';

/** A place that looks something like the symbol. */
export interface Sighting {
  readonly centre: SheetPoint;
  /** 0 for a perfect likeness. */
  readonly difference: number;
}

const POSES_TRIED = 4;
const LEAST_FOUND = 0.7;
const MOST_DIFFERENT = 0.5;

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

/** Looks through a patch for symbols centred in `within`. The patterns are one symbol at several sizes. */
export function* findSymbols(given: {
  patch: Patch;
  within: Box;
  patterns: readonly Pattern[];
}): Work<Sighting[]> {
  const { patch, within, patterns } = given;
  const [{ faintest, inkIsLight }] = patterns;
  const map = yield* mapEdges(patch.image, faintest, inkIsLight);
  const planes = yield* packPlanes(map);
  const onSheet = ({ x, y }: { x: number; y: number }): SheetPoint => [
    patch.box.x + (x + 0.5) / patch.zoom,
    patch.box.y + (y + 0.5) / patch.zoom,
  ];
  const sightings: Sighting[] = [];
  for (const pattern of patterns) {
    const leads = yield* shortlist(planes, map, pattern);
    const apart = Math.max(2, pattern.size / 10);
    for (const place of yield* byPlace(leads, apart)) {
      const [x, y] = onSheet(place[0]);
      const [across, down] = [x - within.x, y - within.y];
      if (
        Math.min(across, within.width - across, down, within.height - down) <
        -apart / patch.zoom
      ) {
        continue;
      }
      const fits = place
        .map(lead => settle(map, pattern.probes.slice(0, 48), lead))
        .map(pose => ({
          pose,
          share: shareFound(map, posed(pattern.probes, pose)),
        }))
        .sort((a, b) => b.share - a.share);
      yield;
      if (fits[0].share >= LEAST_FOUND) {
        const difference = yield* compare(map, pattern, fits[0].pose);
        if (difference < MOST_DIFFERENT) {
          sightings.push({ centre: onSheet(fits[0].pose), difference });
        }
      }
    }
  }
  return sightings;
}
