import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { counted, listed } from '../../../shared/domain/words';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { RateDialog } from '../../../shared/ui/job/KitRate';
import { RepriceDialog } from '../../../shared/ui/job/RepriceDialog';
import { afterClosing, Dialog, Note, Text } from '../../../shared/ui/kit';
import { reprice, type LeftOut, type Rates } from '../application/reprice';
import { usePriceBook } from '../hooks/usePriceBook';
import { WithBook } from './WithBook';

const TITLE = 'Reprice from price book';
const MOST_NAMED = 3;

const REASONS: Record<LeftOut['why'], string> = {
  gone: 'its price has been deleted',
  unit: 'its unit does not fit the price',
  lump: 'its cost is one figure, which may hold labour',
};

function leftOutInWords(leftOut: readonly LeftOut[]): string {
  const named = leftOut
    .slice(0, MOST_NAMED)
    .map(({ item, why }) => `${item.name} (${REASONS[why]})`);
  const others = leftOut.length - named.length;
  return `Not repriced: ${listed(others > 0 ? [...named, counted(others, 'other')] : named)}.`;
}

export default function Repricing({ onClose }: { onClose(): void }) {
  const desk = useDesk();
  const { book, error } = usePriceBook();
  /** Null between one dialog and the next. */
  const [rates, setRates] = useState<Rates | null>({});
  const outcome = useMemo(
    () => book && rates && reprice(desk.job, book, rates),
    [desk, book, rates],
  );
  if (!outcome) {
    return (
      error && (
        <Dialog title={TITLE} onClose={onClose}>
          <WithBook />
        </Dialog>
      )
    );
  }

  const { changes, leftOut, linkedCount, needsRate } = outcome;
  if (needsRate) {
    return (
      <RateDialog
        key={needsRate}
        from={needsRate}
        rate={null}
        message={`Some linked prices are in ${needsRate}. Give today's rate to convert them.`}
        onCancel={onClose}
        onRate={rate => {
          setRates(null);
          afterClosing(() => setRates({ ...rates, [needsRate]: rate }));
        }}
      />
    );
  }
  const note = leftOut.length > 0 && (
    <Note warning message={leftOutInWords(leftOut)} />
  );
  return changes.length > 0 ? (
    <RepriceDialog title={TITLE} changes={changes} onClose={onClose}>
      {note && <View className="mx-4 mb-3">{note}</View>}
    </RepriceDialog>
  ) : (
    <Dialog title="Nothing to reprice" onClose={onClose}>
      {linkedCount === 0 && (
        <Text tone="soft">
          No item is linked to a price yet. Open an item, and choose Price book
          link.
        </Text>
      )}
      {linkedCount > leftOut.length && (
        <Text tone="soft">
          Already at the book's prices:{' '}
          {counted(linkedCount - leftOut.length, 'linked item')}.
        </Text>
      )}
      {note}
    </Dialog>
  );
}
