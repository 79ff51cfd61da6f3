import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Kind } from '../../../../shared/domain/entities';
import type { ItemLook } from '../../../../shared/domain/markup/looks';
import {
  hatchPath,
  markerPath,
  shapePath,
} from '../../../../shared/domain/markup/paths';
import { rectangle } from '../../domain/figures';

const PATCH = rectangle([3, 3], [17, 17]);

/** An item's look in small, as the key to the plan. It is on paper, where a dark shade shows in dark mode too. */
export function Swatch({
  kind,
  look: { colour, tint, hatch, dash, marker },
}: {
  kind: Kind;
  look: ItemLook;
}) {
  return (
    <View aria-hidden className="rounded bg-white">
      <Svg width={20} height={20}>
        {kind === 'count' && (
          <Path d={markerPath(marker, [10, 10], 6)} fill={colour} />
        )}
        {kind === 'length' && (
          <Path
            d="M0 10h20"
            stroke={colour}
            strokeWidth={3.5}
            strokeDasharray={
              dash.length > 0 ? dash.map(part => part * 1.5) : undefined
            }
          />
        )}
        {kind === 'area' && (
          <>
            <Path
              d={shapePath(PATCH)}
              fill={colour}
              fillOpacity={tint}
              stroke={colour}
              strokeWidth={2}
            />
            <Path d={hatchPath([PATCH.points], hatch, 5)} stroke={colour} />
          </>
        )}
      </Svg>
    </View>
  );
}
