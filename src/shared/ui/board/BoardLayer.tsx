import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { matrixOf, type BoardView } from './view';

type Props = PropsWithChildren<{ view: BoardView }>;

/** One drawing surface, in screen pixels. It is never larger than the board: a plan-sized one crashes Android. */
export function BoardLayer({
  view: { width, height },
  isLive,
  children,
}: Props & {
  /** It changes with the pointer, so a browser should paint it apart from the layers below. */
  isLive?: boolean;
}) {
  return (
    <View
      className={`absolute ${isLive ? 'web:will-change-transform' : ''}`}
      style={{ width, height }}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

/** Inside a layer, its children are drawn in sheet pixels. */
export function OnSheet({ view, children }: Props) {
  return <G transform={`matrix(${matrixOf(view).join(' ')})`}>{children}</G>;
}
