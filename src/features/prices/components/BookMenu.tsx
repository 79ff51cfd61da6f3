import FileDown from 'lucide-react-native/icons/file-down';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, useState } from 'react';
import type { Price } from '../../../shared/domain/entities';
import { useServices } from '../../../shared/ui/hooks/useServices';
import {
  askFirst,
  Dialog,
  IconButton,
  Menu,
  showFailure,
} from '../../../shared/ui/kit';
import { exportPrices } from '../application/exportPrices';
import type { PriceBook } from '../domain/PriceBook';
import { mapLabel, unknownUnits } from '../domain/unknownUnits';
import { usePriceBook } from '../hooks/usePriceBook';
import { usePriceWords } from '../hooks/usePriceWords';
import { UnitMapFields } from './fields';

export function BookMenu({
  book,
  shown,
  onDeleted,
}: {
  book: PriceBook;
  shown: readonly Price[];
  onDeleted(): void;
}) {
  const services = useServices();
  const words = usePriceWords();
  const { save, remove } = usePriceBook();
  const labels = useMemo(() => unknownUnits(book.prices), [book]);
  const [dialog, open] = useState<'menu' | 'units' | null>(null);
  const close = () => open(null);

  const removeShown = async () => {
    const isAgreed = await askFirst({
      title: `Delete ${words.count(shown)}?`,
      message: 'Items that are linked to them keep their costs.',
      action: 'Delete',
      danger: true,
    });
    if (isAgreed) {
      remove(shown, words.count(shown));
      onDeleted();
    }
  };

  return (
    <>
      <IconButton
        label="Price book menu"
        icon={Ellipsis}
        className="border border-line bg-card"
        onPress={() => open('menu')}
      />
      {dialog === 'menu' && (
        <Menu
          title="Price book"
          onClose={close}
          entries={[
            {
              title: 'Export prices',
              detail: 'The whole book, as CSV that imports again',
              icon: FileDown,
              onPress: () =>
                exportPrices(services, book.prices).catch(showFailure),
            },
            labels.size > 0 && {
              title: 'Unknown units',
              detail: "Say what a supplier's labels mean",
              icon: Ruler,
              onPress: () => open('units'),
            },
            shown.length > 0 && {
              title:
                shown.length < book.prices.length
                  ? 'Delete the prices shown'
                  : 'Delete all prices',
              detail: words.count(shown),
              icon: Trash2,
              danger: true,
              onPress: removeShown,
            },
          ]}
        />
      )}
      {dialog === 'units' && (
        <Dialog title="Unknown units" onClose={close}>
          <UnitMapFields
            labels={labels}
            onMap={(label, unit) => save(mapLabel(book.prices, label, unit))}
          />
        </Dialog>
      )}
    </>
  );
}
