import type { Kind } from '../../../../shared/domain/entities';
import {
  signedArea,
  type Transform,
} from '../../../../shared/domain/geometry/points';
import type { Shape } from '../../../../shared/domain/geometry/shape';
import type { ItemLook } from '../../../../shared/domain/markup/looks';
import {
  areaPath,
  hatchPath,
  markerPath,
  shapePath,
} from '../../../../shared/domain/markup/paths';
import { ringsOf } from '../../../../shared/domain/markup/rings';
import type { PathMark } from '../print/marks';

/** In points. */
const PENS = { outline: 1.1, hatch: 0.5, hatchGap: 6, run: 2.6, marker: 4.2 };

interface DrawnShape {
  readonly shape: Shape;
  readonly cutOuts?: readonly Shape[];
}

/** All of an item's shapes as a few paths, since a printer spends far more on each element than on its length. */
export function shapeMarks(
  kind: Kind,
  shapes: readonly DrawnShape[],
  { colour, tint, hatch, dash, marker }: ItemLook,
  scale = 1,
  transform?: Transform,
): PathMark[] {
  const path = (parts: string[], paint: Partial<PathMark>): PathMark => ({
    type: 'path',
    d: parts.join(''),
    transform,
    ...paint,
  });
  const pen = (width: number) => ({
    stroke: colour,
    strokeWidth: width / scale,
  });

  if (kind === 'count') {
    const markers = shapes.flatMap(({ shape }) =>
      shape.points.map(point => markerPath(marker, point, PENS.marker / scale)),
    );
    return [path(markers, { fill: colour, fillOpacity: 0.9 })];
  }
  const outlines = shapes.flatMap(({ shape, cutOuts = [] }) =>
    [shape, ...cutOuts].map(shapePath),
  );
  if (kind === 'length') {
    const dashes = dash.map(widths => (widths * PENS.run) / scale);
    return [path(outlines, { ...pen(PENS.run), dash: dashes })];
  }

  // Outlines wound opposite ways would cancel where they overlap, so each winding has its own path.
  const windings: string[][] = [[], []];
  const hatching: string[] = [];
  for (const { shape, cutOuts } of shapes) {
    const rings = ringsOf(shape, cutOuts);
    windings[Number(signedArea(rings[0] ?? []) > 0)].push(
      areaPath(shape, cutOuts),
    );
    hatching.push(hatchPath(rings, hatch, PENS.hatchGap / scale));
  }
  return [
    ...windings.map(areas => path(areas, { fill: colour, fillOpacity: tint })),
    path(hatching, pen(PENS.hatch)),
    path(outlines, pen(PENS.outline)),
  ];
}
