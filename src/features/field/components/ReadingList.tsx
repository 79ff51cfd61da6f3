import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { Measurement } from '../../../shared/domain/entities';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { sizeOf } from '../../../shared/domain/quantities/measure';
import { measurementNotes } from '../../../shared/domain/quantities/measurementNotes';
import { measuredText } from '../../../shared/domain/quantities/working';
import { fromBase, plainUnit } from '../../../shared/domain/units/units';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useTrade } from '../../../shared/ui/hooks/useServices';
import { MeasurementDetails } from '../../../shared/ui/job/MeasurementDetails';
import {
  Badge,
  Button,
  Card,
  Dot,
  Note,
  Row,
  Text,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { itemsRead, nextToPrice, readingsOf } from '../domain/readings';

function ReadingRow({
  reading,
  onPress,
}: {
  reading: Measurement;
  onPress(): void;
}) {
  const notation = useNotation();
  const itemName = useJob(job => job.item(reading.lineItemId)?.name ?? '');
  const system = useJob(job => job.project.unitSystem);
  const unit = plainUnit(reading.kind, system);
  const notes = measurementNotes(reading, system, notation);
  return (
    <Card className="mb-2">
      <Row
        testID="reading"
        title={reading.name || itemName}
        aria-label={`Edit reading ${reading.name || itemName}`}
        detail={(reading.name ? [itemName, ...notes] : notes).join(' · ')}
        trailing={
          <Text variant="row" figures>
            {notation.quantity(
              fromBase(sizeOf(reading, undefined), unit),
              unit,
            )}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}

function TotalRow({ itemId }: { itemId: string }) {
  const notation = useNotation();
  const routes = useRoutes();
  const { line, currency } = useJob(job => ({
    line: job.line(itemId),
    currency: job.project.currency,
  }));
  const trade = useTrade(line?.item.tradeId ?? '');
  return (
    line && (
      <Row
        title={line.item.name}
        detail={
          measuredText(line, notation) +
          (line.extended === null || line.quantity === line.measured
            ? ''
            : `, priced as ${notation.quantity(line.quantity, line.item.unit)}`)
        }
        leading={<Dot colour={trade.color} />}
        trailing={
          line.extended !== null ? (
            <Text variant="row" figures>
              {notation.money(line.extended, currency)}
            </Text>
          ) : isUnpriced(line.item) ? (
            <Badge label="Unpriced" look="warning" />
          ) : undefined
        }
        onPress={() =>
          routes.push('Item', { projectId: line.item.projectId, itemId })
        }
      />
    )
  );
}

function Totals() {
  const routes = useRoutes();
  const itemIds = useJob(itemsRead);
  const toPrice = useJob(nextToPrice);
  return (
    toPrice && (
      <View className="gap-2 pb-8 pt-3">
        <Text variant="label" role="heading">
          Totals
        </Text>
        <Button
          label="Price from a cost kit"
          icon={PackagePlus}
          onPress={() =>
            routes.navigate('Kits', {
              projectId: toPrice.projectId,
              itemId: toPrice.id,
            })
          }
        />
        <Card className="py-1">
          {itemIds.map(id => (
            <TotalRow key={id} itemId={id} />
          ))}
        </Card>
      </View>
    )
  );
}

/** The readings, newest first, and what they add up to. `above` scrolls with them. */
export function ReadingList({ above }: { above?: ReactElement }) {
  const readings = useJob(readingsOf);
  const [editingId, setEditingId] = useState<string | null>(null);
  return (
    <>
      <FlatList
        data={readings}
        renderItem={({ item }) => (
          <ReadingRow reading={item} onPress={() => setEditingId(item.id)} />
        )}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        style={{ flex: 1 }}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            {above}
            <Text variant="label" role="heading">
              Readings{readings.length > 0 && ` (${readings.length})`}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <Note message="No readings yet. A room gives its floor, baseboard, walls and ceiling at once. Open a reading later to change it, or to add its doors and windows." />
        }
        ListFooterComponent={Totals}
      />
      {editingId && (
        <MeasurementDetails
          measurementId={editingId}
          canDelete
          onClose={() => setEditingId(null)}
        />
      )}
    </>
  );
}
