import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Image, Rect, Text } from 'react-native-svg';
import { BASELINE, widthOf } from '../domain/print/lettering';
import { INKS, type FlowMark, type PageSize } from '../domain/print/marks';

function drawn(mark: FlowMark, key: number) {
  if (mark.type === 'text') {
    // The screen's Inter is kerned, so a figure is held by its right end to stay in its column.
    return (
      <Text
        key={key}
        x={mark.x + (mark.isFigure ? widthOf(mark.text, mark) : 0)}
        y={mark.y + mark.size * BASELINE}
        textAnchor={mark.isFigure ? 'end' : 'start'}
        fontFamily="Inter"
        fontSize={mark.size}
        fontWeight={mark.bold ? 'bold' : 'normal'}
        fill={mark.colour ?? INKS.text}
      >
        {mark.text}
      </Text>
    );
  }
  const { x, y, width, height } = mark;
  return mark.type === 'box' ? (
    <Rect key={key} {...{ x, y, width, height }} fill={mark.fill} />
  ) : (
    <Image
      key={key}
      {...{ x, y, width, height }}
      href={mark.uri}
      preserveAspectRatio="xMinYMin meet"
    />
  );
}

interface Props {
  marks: readonly FlowMark[];
  paper: PageSize;
  /** It scrolls sideways if this is more than there is room for. */
  width: number;
}

/** One page as it will print, on white paper in dark mode too. */
export const PagePreview = memo(
  ({ marks, paper: { widthPt, heightPt }, width }: Props) => (
    <View className="overflow-hidden rounded-lg border border-line bg-white">
      <ScrollView horizontal>
        <Svg
          width={width}
          height={(width * heightPt) / widthPt}
          viewBox={`0 0 ${widthPt} ${heightPt}`}
        >
          {[...marks]
            .sort((a, b) => Number(a.type !== 'box') - Number(b.type !== 'box'))
            .map(drawn)}
        </Svg>
      </ScrollView>
    </View>
  ),
);
