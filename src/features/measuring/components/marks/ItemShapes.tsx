import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { signedArea } from '../../../../shared/domain/geometry/points';
import { edgesOf, flatten } from '../../../../shared/domain/geometry/shape';
import type {
  ItemLook,
  MarkerShape,
} from '../../../../shared/domain/markup/looks';
import {
  areaPath,
  edgePath,
  markerPath,
  shapePath,
} from '../../../../shared/domain/markup/paths';
import { cutOutsAmong } from '../../../../shared/domain/quantities/measure';
import { INK } from '../../../../shared/ui/board';
import type { Patch } from '../../domain/patches';
import { backwards } from '../../domain/pointEdits';

/** In screen pixels, at full weight. */
const LINE_WIDTH = { area: 2, length: 3.5, count: 1.25 };
const MARKER_RADIUS = 6.5;

const Runs = memo(({ patch }: { patch: Patch }) => (
  <Path d={patch.measurements.map(shapePath).join('')} />
));

/** Drawn one by one, areas that overlap show darker. A busy sheet gives that up for speed. */
const Areas = memo(
  ({ patch, isMerged }: { patch: Patch; isMerged: boolean }) => {
    const cutOuts = cutOutsAmong(patch.measurements);
    const paths = patch.measurements
      .filter(({ cutsOutOf }) => !cutsOutOf)
      // In one path, outlines wound opposite ways would cancel where they overlap.
      .map(area =>
        areaPath(
          signedArea(flatten(area)) < 0 ? backwards(area) : area,
          cutOuts.get(area.id),
        ),
      );
    return (isMerged ? [paths.join('')] : paths).map((d, index) => (
      <Path key={index} d={d} />
    ));
  },
);

const Markers = memo(
  ({
    patch,
    marker,
    radius,
  }: {
    patch: Patch;
    marker: MarkerShape;
    radius: number;
  }) => (
    <Path
      d={patch.measurements
        .flatMap(({ points }) =>
          points.map(at => markerPath(marker, at, radius)),
        )
        .join('')}
    />
  ),
);

/** Breaks the outline into dashes where there is no wall. */
function OpenEdges({
  patches,
  width,
}: {
  patches: readonly Patch[];
  width: number;
}) {
  const edges = patches
    .flatMap(({ measurements }) =>
      measurements.filter(({ openEdges }) => openEdges.length > 0),
    )
    .flatMap(area =>
      edgesOf(area).filter((_, index) => area.openEdges.includes(index)),
    );
  return (
    edges.length > 0 && (
      <Path
        d={edges.map(edgePath).join('')}
        fill="none"
        stroke={INK.paper}
        strokeWidth={1.5 * width}
        strokeDasharray={[2 * width, 3 * width]}
      />
    )
  );
}

interface Props {
  /** All of one item. */
  patches: readonly Patch[];
  look: ItemLook;
  /** The sheet pixels that stand for one pixel of line width. */
  unit: number;
  isCrowded: boolean;
  isMerged: boolean;
}

/** Drawn in sheet pixels. Widths are set on the group, so that a zoom builds no run or area again. */
export const ItemShapes = memo(
  ({
    patches,
    look: { colour, tint, dash, marker },
    unit,
    isCrowded,
    isMerged,
  }: Props) => {
    const { kind } = patches[0].measurements[0];
    const width = LINE_WIDTH[kind] * unit;
    switch (kind) {
      case 'area':
        return (
          <G
            fill={colour}
            fillOpacity={tint}
            stroke={colour}
            strokeWidth={width}
          >
            {patches.map(patch => (
              <Areas key={patch.key} patch={patch} isMerged={isMerged} />
            ))}
            <OpenEdges patches={patches} width={width} />
          </G>
        );
      case 'length':
        return (
          <G
            fill="none"
            stroke={colour}
            strokeWidth={width}
            strokeDasharray={
              dash.length > 0 && !isCrowded
                ? dash.map(part => part * width)
                : undefined
            }
          >
            {patches.map(patch => (
              <Runs key={patch.key} patch={patch} />
            ))}
          </G>
        );
      case 'count':
        return (
          <G
            fill={colour}
            fillOpacity={0.9}
            stroke={isCrowded ? undefined : INK.paper}
            strokeWidth={width}
          >
            {patches.map(patch => (
              <Markers
                key={patch.key}
                patch={patch}
                marker={marker}
                radius={MARKER_RADIUS * unit}
              />
            ))}
          </G>
        );
    }
  },
  ({ patches, ...rest }, { patches: next, ...nextRest }) =>
    shallow(patches, next) && shallow(rest, nextRest),
);
