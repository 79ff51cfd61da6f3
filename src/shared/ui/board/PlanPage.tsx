import { PixelRatio, View } from 'react-native';
import { PLAN_PICTURES } from '../../application/PlanPictures';
import type { Drawing } from '../../domain/entities';
import { overviewOf } from '../../domain/tiles';
import { useService, useWatched } from '../hooks/useServices';
import { Picture } from './Pictures';
import type { Frame } from './view';

/** How a drawing's overview stands, while a board shows that drawing. */
export function useOverview(drawing: Drawing): {
  uri?: string;
  failure: unknown;
} {
  const overview = overviewOf(drawing);
  return useWatched(useService(PLAN_PICTURES), pictures => ({
    uri: pictures.uriOf(overview),
    failure: pictures.failureOf(overview),
  }));
}

/** The whole page under the layers, so that a gesture never uncovers a blank. Only its transform follows the zoom. */
export function PlanPage({
  drawing,
  turn,
}: {
  drawing: Drawing;
  turn: Frame['turn'];
}) {
  const { uri, failure } = useOverview(drawing);
  const width = overviewOf(drawing).width / PixelRatio.get();
  const scale = drawing.widthPx / width;
  const height = drawing.heightPx / scale;
  return (
    <View
      testID={uri || failure ? 'plan-page' : undefined}
      className="absolute bg-white web:will-change-transform"
      style={{
        width,
        height,
        transformOrigin: '0px 0px',
        transform: [{ rotate: `${turn}deg` }, { scale }],
      }}
    >
      {uri && <Picture uri={uri} width={width} height={height} />}
    </View>
  );
}
