import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import { GENERAL_TRADE, type Trade } from '../../../shared/domain/entities';
import { explainFailure } from '../../../shared/domain/errors';
import {
  orBlank,
  parseZeroOrMore,
  where,
} from '../../../shared/domain/numbers/parseNumber';
import { isSameName } from '../../../shared/domain/words';
import {
  useNotation,
  useService,
  useSettings,
  useTrades,
} from '../../../shared/ui/hooks/useServices';
import {
  Button,
  Dialog,
  Field,
  Labelled,
  Note,
  NUMBER_KEYBOARD,
  onSpace,
  parseName,
  showToast,
  Tappable,
  useEntry,
} from '../../../shared/ui/kit';
import { TRADE_COLOURS } from '../domain/tradeColours';

function Swatches({
  value,
  onChange,
}: {
  value: string;
  onChange(colour: string): void;
}) {
  return (
    <Labelled label="Colour">
      <View
        role="radiogroup"
        aria-label="Colour"
        className="flex-row flex-wrap gap-1.5"
      >
        {Object.entries(TRADE_COLOURS).map(([name, colour]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            {...onSpace(() => onChange(colour))}
            className="h-11 w-11 rounded-full p-1"
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: colour }}
            >
              {colour === value && <Check color="white" size={20} />}
            </View>
          </Tappable>
        ))}
      </View>
    </Labelled>
  );
}

/** Adds or changes a trade. */
export function TradeDialog({
  trade,
  onClose,
}: {
  trade: Trade;
  onClose(): void;
}) {
  const list = useService(TRADE_LIST);
  const book = useService(SETTINGS_BOOK);
  const trades = useTrades();
  const notation = useNotation();
  const {
    currency,
    labourRates: { [trade.id]: usualRate, ...otherRates },
  } = useSettings();
  const isNew = !trades.some(({ id }) => id === trade.id);
  const isFree = (wanted: string) =>
    !trades.some(
      other => other.id !== trade.id && isSameName(other.name, wanted),
    );
  const name = useEntry(
    trade.name,
    where(parseName, isFree, 'Another trade has this name.'),
  );
  const rate = useEntry(
    usualRate === undefined ? '' : notation.editable(usualRate, 2),
    orBlank(parseZeroOrMore),
  );
  const [color, setColor] = useState(trade.color);
  const [refusal, setRefusal] = useState<string | null>(null);

  const save = () => {
    const [named, rated] = [name.check(), rate.check()];
    if (named.ok && rated.ok) {
      list.put({ ...trade, name: named.value, color });
      book.change({
        labourRates:
          rated.value === null
            ? otherRates
            : { ...otherRates, [trade.id]: rated.value },
      });
      onClose();
    }
  };
  const remove = () =>
    list.remove(trade).then(
      () => {
        onClose();
        showToast(`Deleted ${trade.name}`, {
          label: 'Undo',
          onPress: () => list.ensure(trade.id),
        });
      },
      error => setRefusal(explainFailure(error)),
    );

  const footer = (
    <>
      {!isNew && trade.id !== GENERAL_TRADE.id && (
        <Button label="Delete" look="danger-outline" onPress={remove} />
      )}
      <Button label="Save" look="primary" className="grow" onPress={save} />
    </>
  );
  return (
    <Dialog
      title={isNew ? 'New trade' : trade.name}
      onClose={onClose}
      footer={footer}
    >
      {refusal && <Note warning message={refusal} />}
      <Field
        label="Name"
        autoFocus={isNew}
        maxLength={60}
        onSubmitEditing={save}
        {...name.field}
      />
      <Swatches value={color} onChange={setColor} />
      <Field
        label="Labour rate"
        suffix={`${currency} / hr`}
        placeholder="The kit's own"
        hint="New projects price this trade's hours at it."
        onSubmitEditing={save}
        {...NUMBER_KEYBOARD}
        {...rate.field}
      />
    </Dialog>
  );
}
