import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Button, Card, Dialog, Text } from '../../../shared/ui/kit';
import type { ImportPlan, Incoming, Skipped } from '../application/planImport';
import { PriceLine } from './PriceLine';

const FIRST_ROWS = 4;

export function ImportCounts({ plan }: { plan: ImportPlan }) {
  const notation = useNotation();
  const count = (rows: readonly unknown[]) => notation.number(rows.length);
  const reasons = [...new Set(plan.skipped.map(({ reason }) => reason))].map(
    reason =>
      `${reason}: ${count(plan.skipped.filter(row => row.reason === reason))}`,
  );
  const details =
    plan.unchanged.length > 0
      ? [`Already in the book: ${count(plan.unchanged)}`, ...reasons]
      : reasons;
  return (
    <Card testID="import-summary" aria-live="polite" className="gap-1 p-4">
      <Text variant="heading">
        {count(plan.added)} added, {count(plan.changed)} changed,{' '}
        {count(plan.skipped)} skipped{' '}
      </Text>
      <Text tone="soft">
        {[...details, 'Nothing is saved until you import.'].join('. ')}
      </Text>
    </Card>
  );
}

/** The first few rows, and a way to see them all. */
function Sample<T>({
  title,
  rows,
  draw,
}: {
  title: string;
  rows: readonly T[];
  draw(row: T): ReactElement;
}) {
  const notation = useNotation();
  const [showsAll, setShowsAll] = useState(false);
  const line = (row: T, index: number) => (
    <View
      key={index}
      className="flex-row items-center gap-3 border-t border-line px-4 py-2.5"
    >
      {draw(row)}
    </View>
  );
  return (
    rows.length > 0 && (
      <Card>
        <View className="min-h-11 flex-row items-center pl-4">
          <Text variant="label" role="heading" className="flex-1">
            {title}
          </Text>
          {rows.length > FIRST_ROWS && (
            <Button
              label={`See all ${notation.number(rows.length)}`}
              accessibilityHint={title}
              look="plain"
              onPress={() => setShowsAll(true)}
            />
          )}
        </View>
        {rows.slice(0, FIRST_ROWS).map(line)}
        {showsAll && (
          <Dialog
            title={title}
            content="list"
            onClose={() => setShowsAll(false)}
          >
            <FlatList
              data={rows}
              renderItem={({ item, index }) => line(item, index)}
            />
          </Dialog>
        )}
      </Card>
    )
  );
}

const incoming = ({ price, old }: Incoming) => (
  <PriceLine price={price} was={old} />
);

const skipped = ({ name, place, reason, detail }: Skipped) => (
  <View className="flex-1">
    <Text variant="row" weight="medium" numberOfLines={2}>
      {name}
    </Text>
    <Text variant="caption" tone="soft" numberOfLines={2}>
      {place} · {detail ? `${reason}: ${detail}` : reason}
    </Text>
  </View>
);

export function ImportRows({ plan }: { plan: ImportPlan }) {
  return (
    <>
      <Sample title="To add" rows={plan.added} draw={incoming} />
      <Sample title="To change" rows={plan.changed} draw={incoming} />
      <Sample title="To skip" rows={plan.skipped} draw={skipped} />
    </>
  );
}
