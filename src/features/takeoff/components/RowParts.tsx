import { View } from 'react-native';
import { isInBaseBid } from '../../../shared/domain/pricing/bidBuild';
import type { Line } from '../../../shared/domain/quantities/Line';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Badge, Text } from '../../../shared/ui/kit';

const INDENT = 16;
const DEEPEST = 3;

export const indented = (depth: number) => ({
  paddingLeft: INDENT * (1 + Math.min(depth, DEEPEST)),
});

export function ExtendedCost({
  line,
  currency,
}: {
  line: Line;
  currency: string;
}) {
  const notation = useNotation();
  if (line.extended === null) {
    return line.item.measureOnly ? (
      <Badge label="Measures only" />
    ) : (
      <Badge label="Unpriced" look="warning" />
    );
  }
  return (
    <Text
      variant="row"
      figures
      tone={isInBaseBid(line.item) ? 'ink' : 'soft'}
      className="max-w-full text-right"
    >
      {notation.money(line.extended, currency)}
    </Text>
  );
}

/** What sets a row apart: its alternate, and anything wrong with its quantity. */
export function RowFlags({
  line,
  alternate,
}: {
  line: Line;
  alternate?: string;
}) {
  return alternate || line.problems.length > 0 ? (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {alternate && <Badge label={alternate} look="selected" />}
      {line.problems.length > 0 && (
        <Badge label="Check quantity" look="warning" />
      )}
    </View>
  ) : null;
}
