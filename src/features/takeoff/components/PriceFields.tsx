import type { LineItem } from '../../../shared/domain/entities';
import {
  parsePercent,
  parseUnitCost,
} from '../../../shared/domain/numbers/parseNumber';
import { pricedAt } from '../../../shared/domain/pricing/unitCost';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  NUMBER_KEYBOARD,
  ValueField,
  type FieldProps,
} from '../../../shared/ui/kit';
import { useItemEdit } from '../hooks/useItemEdit';

interface Props extends FieldProps {
  item: LineItem;
}

export function WasteField({ item, ...field }: Props) {
  const change = useItemEdit(item.id);
  return (
    <ValueField
      {...NUMBER_KEYBOARD}
      suffix="%"
      text={useNotation().editable(item.wastePct)}
      parse={parsePercent}
      onCommit={wastePct => change({ wastePct })}
      {...field}
    />
  );
}

export function UnitCostField({ item, ...field }: Props) {
  const notation = useNotation();
  const change = useItemEdit(item.id);
  const currency = useJob(job => job.project.currency);
  return (
    <ValueField
      {...NUMBER_KEYBOARD}
      prefix={notation.currencySign(currency)}
      text={item.unitCost === null ? '' : notation.editable(item.unitCost, 2)}
      parse={parseUnitCost}
      onCommit={unitCost =>
        unitCost !== item.unitCost && change(pricedAt(unitCost))
      }
      {...field}
    />
  );
}
