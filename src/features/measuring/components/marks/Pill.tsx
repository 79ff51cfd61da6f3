import { memo } from 'react';
import { Rect, Text } from 'react-native-svg';
import { textWidth } from '../../../../shared/domain/markup/labels';
import { INK, type ScreenPoint } from '../../../../shared/ui/board';

const FONT_SIZE = 11;

export const pillSize = (text: string) => ({
  width: textWidth(text, FONT_SIZE) + 14,
  height: 20,
});

/** A label on the plan, centred on a point of the screen. */
export const Pill = memo(
  ({
    x,
    y,
    text,
    fill = INK.text,
  }: ScreenPoint & { text: string; fill?: string }) => {
    const { width, height } = pillSize(text);
    return (
      <>
        <Rect
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={height / 2}
          fill={fill}
        />
        <Text
          x={x}
          y={y + 4}
          textAnchor="middle"
          fill={INK.paper}
          fontFamily="Inter"
          fontSize={FONT_SIZE}
          fontWeight="600"
        >
          {text}
        </Text>
      </>
    );
  },
);
