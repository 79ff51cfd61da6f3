import { memo } from 'react';
import { View } from 'react-native';
import type { Trade } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Dot, Text } from '../../../shared/ui/kit';

interface Props {
  shown: number;
  all: number;
  isWide: boolean;
}

/** A filter never changes a total, so where it hides items the heading says how many the total is for. */
export const TradeHeading = memo(function Heading({
  trade,
  shown,
  all,
  isWide,
}: Props & { trade: Trade }) {
  const notation = useNotation();
  const cost = useJob(job =>
    notation.money(job.costs.byTrade.get(trade.id) ?? 0, job.project.currency),
  );
  return (
    <View
      className={`min-h-10 flex-row items-center gap-2 border-line px-4 ${isWide ? 'border-x border-b bg-quiet' : 'rounded-t-2xl border bg-card'}`}
    >
      <Dot colour={trade.color} />
      <Text
        role="heading"
        variant={isWide ? 'row' : 'label'}
        numberOfLines={1}
        className="shrink"
      >
        {trade.name}
      </Text>
      <Text variant="caption" tone="on-quiet" className="grow">
        {shown < all ? `${shown} of ${all}` : ''}
      </Text>
      <Text
        figures
        variant={isWide ? 'row' : 'body'}
        tone={isWide ? 'ink' : 'soft'}
      >
        {cost}
      </Text>
    </View>
  );
});

export function Subtotal({ shown, all, isWide }: Props) {
  const notation = useNotation();
  const subtotal = useJob(job =>
    notation.money(job.costs.subtotal, job.project.currency),
  );
  return (
    <View
      className={`min-h-12 flex-row items-center gap-3 border-line bg-card px-4 ${isWide ? 'rounded-b-2xl border-x border-b' : 'rounded-2xl border'}`}
    >
      <Text variant="row" className="flex-1">
        {shown < all
          ? `Subtotal of all ${notation.number(all)} items`
          : 'Subtotal'}
      </Text>
      <Text variant="heading" figures>
        {subtotal}
      </Text>
    </View>
  );
}
