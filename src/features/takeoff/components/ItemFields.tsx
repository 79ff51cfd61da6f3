import Calculator from 'lucide-react-native/icons/calculator';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { View } from 'react-native';
import type { LineItem } from '../../../shared/domain/entities';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { useJob } from '../../../shared/ui/hooks/useJob';
import {
  useSettings,
  useTradeOptions,
} from '../../../shared/ui/hooks/useServices';
import {
  Button,
  Card,
  Choice,
  parseName,
  parseText,
  ValueField,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { withUnit } from '../application/reshapeItem';
import { kindLock, unitChoices } from '../domain/unitChoices';
import { useItemEdit } from '../hooks/useItemEdit';
import { CostCalculator } from './CostCalculator';
import { UnitCostField, WasteField } from './PriceFields';

function Pricing({ item }: { item: LineItem }) {
  const routes = useRoutes();
  const [isCalculating, setCalculating] = useState(false);
  // A kit takes over a height or a pitch, and would drop any other conversion.
  const suitsKit =
    item.steps.every(({ type }) => type === 'height' || type === 'pitch') &&
    item.follows.every(({ takes }) => takes !== 'converted');
  return (
    <>
      <View className="flex-row gap-3">
        <UnitCostField
          item={item}
          label="Unit cost"
          suffix={`/ ${item.unit}`}
          hint={
            item.isStartingPrice
              ? 'A starting price: check it against yours.'
              : null
          }
          className="flex-1"
        />
        <WasteField item={item} label="Waste" className="w-24" />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Unit cost calculator"
          icon={Calculator}
          className="grow"
          onPress={() => setCalculating(true)}
        />
        {suitsKit && isUnpriced(item) && (
          <Button
            label="Price from a cost kit"
            icon={PackagePlus}
            className="grow"
            onPress={() =>
              routes.navigate('Kits', {
                projectId: item.projectId,
                itemId: item.id,
              })
            }
          />
        )}
      </View>
      {isCalculating && (
        <CostCalculator item={item} onClose={() => setCalculating(false)} />
      )}
    </>
  );
}

/** All that a plain item has. Each field saves as it is left. */
export function ItemFields({ item }: { item: LineItem }) {
  const change = useItemEdit(item.id);
  const settings = useSettings();
  const trades = useTradeOptions();
  const units = useJob(job => unitChoices(job, item));
  const lock = useJob(job => kindLock(job, item));
  return (
    <Card className="gap-3 p-4">
      <ValueField
        label="Name"
        maxLength={200}
        text={item.name}
        parse={parseName}
        onCommit={name => change({ name })}
      />
      <Choice
        label="Trade"
        options={trades}
        value={item.tradeId}
        onChange={tradeId => change({ tradeId })}
      />
      <Choice
        label="Unit"
        hint={
          lock && item.steps.length === 0
            ? `Stays ${item.kind === 'area' ? 'an' : 'a'} ${item.kind} while ${lock}. A conversion gives other units.`
            : null
        }
        options={units.map(({ code, name, plural }) => ({
          value: code,
          label: code,
          detail: plural ? undefined : name,
        }))}
        value={item.unit}
        onChange={unit =>
          unit !== item.unit &&
          change((job, now) => withUnit(job, now, unit, settings))
        }
      />
      {!item.measureOnly && <Pricing item={item} />}
      <ValueField
        label="Notes"
        multiline
        maxLength={5000}
        text={item.notes}
        parse={parseText}
        onCommit={notes => change({ notes })}
      />
    </Card>
  );
}
