import type { Sheet } from '../../../../shared/domain/entities';
import { scaleName } from '../../../../shared/domain/scales';
import { Badge } from '../../../../shared/ui/kit';

export function ScaleBadge({ sheet }: { sheet: Sheet }) {
  const hasScale = sheet.scaleUnitsPerPx !== null;
  return (
    <Badge
      label={
        scaleName(sheet) +
        (hasScale && !sheet.scaleChecked ? ' · unchecked' : '')
      }
      look={hasScale && sheet.scaleChecked ? 'good' : 'warning'}
    />
  );
}
