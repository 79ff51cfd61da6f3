import { View } from 'react-native';
import type { Line } from '../../../shared/domain/quantities/Line';
import { workingOf } from '../../../shared/domain/quantities/working';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Card, Note, Text } from '../../../shared/ui/kit';
import { ExtendedCost } from './RowParts';

/** The quantity and cost that the editor's fields come to, with the working. */
export function ItemFigures({ line }: { line: Line }) {
  const notation = useNotation();
  const [currency, system] = useJob(
    ({ project }) => [project.currency, project.unitSystem] as const,
  );
  const quantity = notation.quantity(line.quantity, line.item.unit);
  const working = workingOf(line, system, notation);
  return (
    <Card testID="item-figures" className="gap-2 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <View>
          <Text variant="label">Quantity</Text>
          <Text variant="title" figures>
            {quantity}
          </Text>
        </View>
        <View className="grow items-end">
          <Text variant="label">Extended</Text>
          {line.extended === null ? (
            <View className="mt-1.5">
              <ExtendedCost line={line} currency={currency} />
            </View>
          ) : (
            <Text variant="title" figures>
              {notation.money(line.extended, currency)}
            </Text>
          )}
        </View>
      </View>
      <Text testID="working" tone="soft" selectable>
        {line.source.total === 0
          ? 'Nothing measured yet.'
          : working === quantity
            ? 'As measured, with no waste.'
            : working}
      </Text>
      {line.problems.map(problem => (
        <Note key={problem} warning message={`This item ${problem}.`} />
      ))}
    </Card>
  );
}
