import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Trade } from '../../../shared/domain/entities';
import { removeItems } from '../../../shared/domain/job/removals';
import { parseUnitCost } from '../../../shared/domain/numbers/parseNumber';
import { plainUnit } from '../../../shared/domain/units/units';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  Checkbox,
  NUMBER_KEYBOARD,
  Segmented,
  Text,
  ValueField,
} from '../../../shared/ui/kit';
import { budgetTrades, setAmount, setBasis } from '../application/budgetEdits';
import {
  basisOf,
  budgetItemOf,
  isItemised,
  startingRate,
  type Basis,
} from '../domain/budget';
import type { LiveField } from '../hooks/useBudgetTotal';

const ONE_LINE_FROM = 700;

export function BudgetRow({
  trade,
  liveField,
}: {
  trade: Trade;
  liveField: LiveField;
}) {
  const notation = useNotation();
  const edit = useEdit();
  const isOneLine = useWindowDimensions().width >= ONE_LINE_FROM;
  const { line, project, hasItems } = useJob(job => ({
    line: job.line(budgetItemOf(job, trade.id)?.id ?? ''),
    project: job.project,
    hasItems: isItemised(job, trade.id),
  }));
  const [wanted, setWanted] = useState<Basis>('rate');

  const item = line?.item;
  const basis = item ? basisOf(item) : wanted;
  const areaUnit =
    item && basis === 'rate'
      ? item.unit
      : plainUnit('area', project.unitSystem);
  const starting =
    !item && basis === 'rate' ? startingRate(project, trade.id) : null;
  const note = hasItems
    ? item
      ? 'Also has measured items, so it may be counted twice'
      : 'Has measured items'
    : line?.measured === 0
      ? 'Needs the floor area'
      : undefined;

  // The tap may have just saved a typed amount, so both of these read the job afresh.
  const include = (isOn: boolean) =>
    edit('Edit budget', job => {
      const now = budgetItemOf(job, trade.id);
      if (now) {
        return isOn ? [] : removeItems(job, [now.id]);
      }
      return isOn ? budgetTrades(job, [trade], basis) : [];
    });
  const rebase = (next: Basis) => {
    setWanted(next);
    edit('Edit budget', job => {
      const now = budgetItemOf(job, trade.id);
      return now ? setBasis(job, now, next) : [];
    });
  };

  const cost = (
    <Text
      variant="row"
      figures
      className={`text-right ${isOneLine ? 'w-32 py-2.5' : ''}`}
    >
      {typeof line?.extended === 'number'
        ? notation.money(line.extended, project.currency)
        : ''}
    </Text>
  );
  return (
    <View
      className={`-mt-px border-t border-line px-4 ${isOneLine ? 'flex-row items-start gap-2 py-2' : 'pb-3 pt-1'}`}
    >
      <View className={isOneLine ? 'flex-1' : ''}>
        <Checkbox
          label={trade.name}
          detail={note}
          value={!!item}
          onChange={include}
          trailing={!isOneLine && cost}
        />
      </View>
      <View className={`flex-row gap-2 ${isOneLine ? 'w-80' : ''}`}>
        <Segmented<Basis>
          label={`${trade.name} is priced`}
          hideLabel
          options={[
            { value: 'rate', label: `Per ${areaUnit}` },
            { value: 'lump', label: 'Lump sum' },
          ]}
          value={basis}
          onChange={rebase}
        />
        <ValueField
          label={`${trade.name} ${basis === 'rate' ? 'rate' : 'lump sum'}`}
          hideLabel
          alignRight
          className="flex-1"
          prefix={notation.currencySign(project.currency)}
          placeholder={starting === null ? '' : notation.editable(starting, 2)}
          text={
            typeof item?.unitCost === 'number'
              ? notation.editable(item.unitCost, 2)
              : ''
          }
          {...NUMBER_KEYBOARD}
          {...liveField(parseUnitCost, (job, amount) =>
            setAmount(job, trade, basis, amount),
          )}
        />
      </View>
      {isOneLine && cost}
    </View>
  );
}
