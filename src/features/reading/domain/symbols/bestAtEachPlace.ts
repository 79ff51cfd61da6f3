import { distance, type Box } from '../../../../shared/domain/geometry/points';
import type { Sighting } from './findSymbols';

/** One symbol is sighted in several poses, and in both tiles where they overlap. The most alike come first. */
export function bestAtEachPlace(
  sightings: readonly Sighting[],
  { width, height }: Box,
): Sighting[] {
  const apart = Math.max(
    0.7 * Math.min(width, height),
    0.3 * Math.max(width, height),
  );
  const columns = new Map<number, Sighting[]>();
  return [...sightings]
    .sort((a, b) => a.unlikeness - b.unlikeness)
    .filter(sighting => {
      const column = Math.floor(sighting.centre[0] / apart);
      const isTaken = [column - 1, column, column + 1].some(near =>
        columns
          .get(near)
          ?.some(({ centre }) => distance(centre, sighting.centre) < apart),
      );
      if (!isTaken) {
        columns.set(column, [...(columns.get(column) ?? []), sighting]);
      }
      return !isTaken;
    });
}
