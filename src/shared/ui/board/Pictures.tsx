import { useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Image, Rect } from 'react-native-svg';
import {
  PLAN_RENDERER,
  type Collage,
  type Easel,
} from '../../application/ports/PlanRenderer';
import { useService } from '../hooks/useServices';
import { touches } from '../kit';
import { INK } from './ink';

type Props = Collage & { width: number; height: number };

function OnEasel(collage: Collage) {
  const renderer = useService(PLAN_RENDERER);
  const id = useId();
  const easel = useRef<Easel>(undefined);
  const show = useEffectEvent(() => easel.current?.show(collage));
  const contents = JSON.stringify(collage);
  useLayoutEffect(() => {
    easel.current = renderer.easelIn?.(id);
    return easel.current?.remove;
  }, [id, renderer]);
  useLayoutEffect(() => show(), [contents]);
  return <View id={id} style={StyleSheet.absoluteFill} />;
}

/** Pictures from the plan renderer, in a view of this size. */
export function Pictures({ width, height, ...collage }: Props) {
  const renderer = useService(PLAN_RENDERER);
  return (
    <View aria-hidden style={[touches.none, { width, height }]}>
      {renderer.easelIn ? (
        <OnEasel {...collage} />
      ) : (
        <Svg width={width} height={height}>
          <Rect {...collage.paper} fill={INK.paper} />
          <G transform={`matrix(${collage.toScreen.join(' ')})`}>
            {collage.pictures.map(({ uri, box }) => (
              <Image
                key={`${uri} ${box.x} ${box.y} ${box.width}`}
                href={{ uri }}
                preserveAspectRatio="none"
                {...box}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

/** One picture, stretched to a size. */
export function Picture({
  uri,
  ...size
}: {
  uri: string;
  width: number;
  height: number;
}) {
  const box = { x: 0, y: 0, ...size };
  return (
    <Pictures
      {...size}
      paper={box}
      toScreen={[1, 0, 0, 1, 0, 0]}
      pictures={[{ uri, box }]}
    />
  );
}
