import { useMemo, type PropsWithChildren } from 'react';
import { FlatList, View } from 'react-native';
import type { ChangeSet } from '../../domain/job/changes';
import type { JobView } from '../../domain/job/Job';
import { signedMoney } from '../../domain/pricing/alternates';
import type { Line } from '../../domain/quantities/Line';
import { counted } from '../../domain/words';
import { useEdit, useJob } from '../hooks/useJob';
import { useNotation } from '../hooks/useServices';
import { Button, Dialog, Text } from '../kit';

/** Up to this many rows fit a dialog that is only as tall as they are. */
const SHORT_LIST = 6;

interface Difference {
  readonly before: Line;
  readonly after: Line;
}

function effectOf(job: JobView, changes: ChangeSet) {
  const tried = job.tryOut(changes);
  const differences = changes.flatMap(({ collection, id }): Difference | [] => {
    const [before, after] =
      collection === 'lineItems' ? [job.line(id), tried.line(id)] : [];
    return before && after && before.item.unitCost !== after.item.unitCost
      ? { before, after }
      : [];
  });
  return { differences, from: job.bid.total, to: tried.bid.total };
}

interface Props extends PropsWithChildren {
  title: string;
  /** Keep it in state: the bid is worked out again whenever it is a new array. */
  changes: ChangeSet;
  onClose(): void;
}

/** Shows what an edit would do to each price and to the final total, and makes it one undo step if the user agrees. */
export function RepriceDialog({ title, changes, onClose, children }: Props) {
  const job = useJob(open => [open])[0];
  const edit = useEdit();
  const notation = useNotation();
  const { currency } = job.project;
  const { differences, from, to } = useMemo(
    () => effectOf(job, changes),
    [job, changes],
  );
  const items = counted(differences.length, 'item');
  const price = ({ item }: Line) =>
    item.unitCost === null
      ? 'Unpriced'
      : notation.unitCost(item.unitCost, currency);

  const row = (key: string, name: string, detail: string, change: number) => (
    <View
      key={key}
      className="flex-row items-center gap-3 border-t border-line px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="row" weight="medium" numberOfLines={2}>
          {name}
        </Text>
        <Text tone="soft">{detail}</Text>
      </View>
      <Text variant="row" weight="medium" figures>
        {signedMoney(notation, change, currency)}
      </Text>
    </View>
  );
  const itemRow = ({ before, after }: Difference) =>
    row(
      after.item.id,
      after.item.name,
      `${price(before)} → ${price(after)} per ${after.item.unit}`,
      (after.extended ?? 0) - (before.extended ?? 0),
    );
  const isLong = differences.length > SHORT_LIST;
  const apply = () => {
    if (edit(title, () => changes, `Repriced ${items}`)) {
      onClose();
    }
  };

  return (
    <Dialog
      title={title}
      content={isLong ? 'list' : 'rows'}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={`Reprice ${items}`} look="primary" onPress={apply} />
        </>
      }
    >
      <View className="mx-4 mb-3 gap-0.5 rounded-xl bg-quiet p-3">
        <Text variant="label" tone="on-quiet">
          Final total
        </Text>
        <Text variant="row">
          {notation.money(from, currency)} → {notation.money(to, currency)}
        </Text>
      </View>
      {children}
      {isLong ? (
        <FlatList
          data={differences}
          keyExtractor={({ after }) => after.item.id}
          renderItem={({ item }) => itemRow(item)}
        />
      ) : (
        differences.map(itemRow)
      )}
    </Dialog>
  );
}
