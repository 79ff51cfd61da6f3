import { View } from 'react-native';
import {
  orBlank,
  parseAboveZero,
} from '../../../shared/domain/numbers/parseNumber';
import {
  baseLines,
  costMakeup,
} from '../../../shared/domain/pricing/breakdown';
import { amountIn, plainUnit } from '../../../shared/domain/units/units';
import { counted } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { NUMBER_KEYBOARD, ValueField } from '../../../shared/ui/kit';
import { useMoney } from '../hooks/useMoney';
import { useProjectEdit } from '../hooks/useProjectEdit';
import { Figure } from './Figure';

export function CostBreakdown() {
  const money = useMoney();
  const notation = useNotation();
  const change = useProjectEdit();
  const { project, lines, bid } = useJob(job => ({
    project: job.project,
    lines: job.lines,
    bid: job.bid,
  }));
  const makeup = costMakeup(baseLines(lines));
  const unit = plainUnit('area', project.unitSystem);
  const floorArea = project.floorArea && amountIn(project.floorArea, unit);
  const share = (part: number, whole: number) =>
    notation.percent(whole > 0 ? (100 * part) / whole : 0, 1);
  const cost = (label: string, amount: number) => (
    <Figure
      label={label}
      detail={`${share(amount, bid.subtotal)} of cost`}
      value={money(amount)}
    />
  );
  const markups = bid.sellingPrice - bid.contingencyBase;
  return (
    <>
      {cost('Material', makeup.material)}
      {cost('Labour', makeup.labour)}
      {cost('Equipment', makeup.equipment)}
      {makeup.unsplitItems > 0 && (
        <Figure
          label="Not split"
          detail={`${counted(makeup.unsplitItems, 'item')} priced as one figure`}
          value={money(makeup.unsplit)}
        />
      )}
      <View className="border-t border-line" />
      <Figure
        label="Labour hours"
        value={notation.quantity(makeup.hours, 'hr')}
      />
      <Figure
        label="All markups"
        detail={`${share(markups, bid.contingencyBase)} on cost, or ${share(markups, bid.sellingPrice)} of the price`}
        value={money(markups)}
      />
      <View className="border-t border-line" />
      <ValueField
        label="Floor area"
        suffix={unit}
        hint={floorArea ? null : `Enter it to see the price per ${unit}.`}
        text={floorArea ? notation.editable(floorArea, 0, 2) : ''}
        parse={orBlank<number>(parseAboveZero)}
        onCommit={value =>
          change('Change floor area', () => ({
            floorArea: value === null ? null : { value, unit },
          }))
        }
        {...NUMBER_KEYBOARD}
      />
      {floorArea ? (
        <Figure
          label={`Price per ${unit}`}
          value={money(bid.total / floorArea)}
          strong
        />
      ) : null}
    </>
  );
}
