import BookPlus from 'lucide-react-native/icons/book-plus';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { LineItem, Price } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService, useTrade } from '../../../shared/ui/hooks/useServices';
import {
  afterClosing,
  Button,
  Dialog,
  Note,
  Text,
} from '../../../shared/ui/kit';
import { rememberLink } from '../application/kitLinks';
import type { PriceBook } from '../domain/PriceBook';
import { coverageOf, takePrice } from '../domain/takePrice';
import { SearchField } from './fields';
import { LinkDialog } from './LinkDialog';
import { PriceDialog } from './PriceDialog';
import { PriceLine } from './PriceLine';
import { PriceRows } from './PriceRows';
import { WithBook } from './WithBook';

function PricePicker({
  book,
  onPick,
  onClose,
}: {
  book: PriceBook;
  onPick(price: Price): void;
  onClose(): void;
}) {
  const [search, setSearch] = useState('');
  const found = useMemo(() => book.search(search), [book, search]);
  return (
    <Dialog title="Choose a price" content="list" onClose={onClose}>
      <SearchField
        className="px-4 pb-3"
        autoFocus
        value={search}
        onChangeText={setSearch}
      />
      <PriceRows prices={found} filter={search} onPress={onPick} />
    </Dialog>
  );
}

function LinkControls({ item, book }: { item: LineItem; book: PriceBook }) {
  const desk = useDesk();
  const edit = useEdit();
  const saves = useService(SAVE_QUEUE);
  const currency = useJob(job => job.project.currency);
  const trade = useTrade(item.tradeId);
  const [dialog, open] = useState<'pick' | 'save' | Price | null>(null);
  const close = () => open(null);
  const price = book.price(item.priceId);

  const relink = (next: LineItem, toast: string) => {
    const label = next.priceId ? 'Link price' : 'Unlink price';
    if (edit(label, () => [updated('lineItems', item, next)], toast)) {
      rememberLink(saves, desk, next);
    }
  };
  /** The item linked to a price, if that leaves its cost as it is. */
  const atSameCost = (to: Price) => {
    const next = to.currency === currency && takePrice(item, to, 1);
    return typeof next === 'object' && next.unitCost === item.unitCost && next;
  };
  const offer = (chosen: Price) => {
    close();
    afterClosing(() => open(chosen));
  };
  const amounts = {
    material: item.costParts?.material,
    installed: item.unitCost ?? undefined,
  };
  const basis = amounts.material ? 'material' : 'installed';

  return (
    <>
      {price ? (
        <View className="flex-row items-center gap-3">
          <PriceLine price={price} />
        </View>
      ) : (
        <Text tone="soft">
          {item.priceId
            ? 'The linked price is no longer in the book. The item keeps its cost.'
            : book.prices.length > 0
              ? 'A linked item changes only when you reprice the project.'
              : 'Your price book is empty. Import a list under Price book, in the Takeoff menu.'}
        </Text>
      )}
      {price && !atSameCost(price) && (
        <Note
          message={
            price.currency === currency
              ? "The item's cost differs from this price."
              : `This price is in ${price.currency}, so it needs an exchange rate.`
          }
        >
          <Button label="Use this price" onPress={() => open(price)} />
        </Note>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={price ? 'Change price' : 'Link a price'}
          icon={Link}
          className="grow"
          disabled={book.prices.length === 0}
          onPress={() => open('pick')}
        />
        {item.priceId !== null && (
          <Button
            label="Unlink"
            icon={Unlink}
            className="grow"
            onPress={() =>
              relink({ ...item, priceId: null }, 'Unlinked. The cost stays.')
            }
          />
        )}
        <Button
          label="Save to price book"
          icon={BookPlus}
          className="grow"
          disabled={item.unitCost === null}
          onPress={() => open('save')}
        />
      </View>

      {dialog === 'pick' && (
        <PricePicker book={book} onPick={offer} onClose={close} />
      )}
      {dialog === 'save' && (
        <PriceDialog
          title="Save to price book"
          book={book}
          start={{
            name: item.name,
            section: trade.name,
            unit: item.unit,
            covers: coverageOf(item),
            amount: amounts[basis],
            currency,
            basis,
          }}
          amounts={amounts}
          onClose={close}
          onSaved={saved => {
            const linked = atSameCost(saved);
            return linked
              ? relink(linked, 'Saved to the price book, and linked')
              : offer(saved);
          }}
        />
      )}
      {dialog !== null && typeof dialog === 'object' && (
        <LinkDialog
          item={item}
          price={dialog}
          onLink={priced => relink(priced, 'Priced from the price book')}
          onClose={close}
        />
      )}
    </>
  );
}

export default function ItemLink({ item }: { item: LineItem }) {
  return (
    <WithBook>{book => <LinkControls item={item} book={book} />}</WithBook>
  );
}
