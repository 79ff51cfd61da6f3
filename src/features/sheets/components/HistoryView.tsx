import { useMemo, useState } from 'react';
import type { Sheet } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Choice } from '../../../shared/ui/kit';
import { ChangesView } from './ChangesView';

/** A sheet's drawing beside any of those that it replaced. */
export function HistoryView({ sheet }: { sheet: Sheet }) {
  const notation = useNotation();
  const measurements = useJob(job => job.measurementsOn(sheet.id));
  const [after] = useState(sheet);
  const [before, setBefore] = useState(
    after.superseded[after.superseded.length - 1],
  );
  const pair = useMemo(
    () => ({ before, after, toNew: before.toSheet }),
    [after, before],
  );
  const options = after.superseded.map(earlier => ({
    value: earlier,
    label: earlier.fileName,
    detail: `Replaced on ${notation.date(new Date(earlier.replacedAt))}`,
  }));
  return (
    <ChangesView
      drawing={after}
      pair={pair}
      turn={sheet.turn}
      measurements={measurements}
    >
      <Choice
        label="Compare with"
        options={options}
        value={before}
        onChange={setBefore}
      />
    </ChangesView>
  );
}
