import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Measurement, Sheet } from '../../../shared/domain/entities';
import { looksOf } from '../../../shared/domain/markup/looks';
import { markerPath, shapePath } from '../../../shared/domain/markup/paths';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { touches } from '../../../shared/ui/kit';
import { useSketch } from '../hooks/useSketch';

/** In thousandths of the sheet's width, lowest first: a line's width, or a marker's radius. */
const PENS = [
  ['area', 2.5],
  ['length', 4],
  ['count', 6],
] as const;

/** A sheet's measurements, to lay over its thumbnail where that covers its box. */
function SheetSketch({ sheet, editedAt }: { sheet: Sheet; editedAt: string }) {
  const sketch = useSketch(sheet, editedAt);
  const trades = useTrades();
  if (!sketch) {
    return null;
  }
  const looks = [...looksOf(sketch.items, trades)];
  const paths = PENS.flatMap(([kind, thousandths]) => {
    const pen = (sheet.widthPx * thousandths) / 1000;
    const pathOf = (shape: Measurement) =>
      kind === 'count'
        ? shape.points.map(at => markerPath('circle', at, pen))
        : shapePath(shape);
    return looks.flatMap(([itemId, { colour, tint }]) => {
      const d = sketch.shapes
        .filter(shape => shape.kind === kind && shape.lineItemId === itemId)
        .flatMap(pathOf)
        .join('');
      return d ? (
        <Path
          key={itemId}
          testID="sketched-item"
          d={d}
          fill={colour}
          fillOpacity={{ area: tint, length: 0, count: 1 }[kind]}
          // Which leaves a cut-out empty.
          fillRule={kind === 'area' ? 'evenodd' : 'nonzero'}
          stroke={colour}
          strokeWidth={kind === 'count' ? 0 : pen}
        />
      ) : (
        []
      );
    });
  });
  return (
    <View aria-hidden className="absolute inset-0" style={touches.none}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${sheet.widthPx} ${sheet.heightPx}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {paths}
      </Svg>
    </View>
  );
}

export default memo(SheetSketch);
