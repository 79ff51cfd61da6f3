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

/** In an Svg that magnifies by `zoom`. iOS decodes a picture only as large as its stated size, so a close-up states more and is scaled back. */
export function SheetPicture({
  picture: { uri, box },
  zoom,
}: {
  picture: Collage['pictures'][number];
  zoom: number;
}) {
  const times = Math.ceil(zoom);
  return (
    <Image
      // On iOS an Image that is given another address never frees its last picture.
      key={uri}
      href={{ uri }}
      preserveAspectRatio="none"
      width={box.width * times}
      height={box.height * times}
      transform={`matrix(${1 / times} 0 0 ${1 / times} ${box.x} ${box.y})`}
    />
  );
}

/** Pictures from the plan renderer, in a view of this size. */
export function Pictures({ width, height, ...collage }: Props) {
  const renderer = useService(PLAN_RENDERER);
  const zoom = Math.hypot(collage.toScreen[0], collage.toScreen[1]);
  return (
    <View aria-hidden style={[touches.none, { width, height }]}>
      {renderer.easelIn ? (
        <OnEasel {...collage} />
      ) : (
        <Svg width={width} height={height}>
          <Rect {...collage.paper} fill={INK.paper} />
          <G transform={`matrix(${collage.toScreen.join(' ')})`}>
            {collage.pictures.map(({ uri, box }) => (
              <SheetPicture
                key={`${uri} ${box.x} ${box.y} ${box.width}`}
                picture={{ uri, box }}
                zoom={zoom}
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
