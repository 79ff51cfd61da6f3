import type { Measurement } from '../../../../shared/domain/entities';
import { edgeLength, edgesOf } from '../../../../shared/domain/geometry/shape';
import {
  FEWEST_POINTS,
  isIncomplete,
  perimeterOf,
} from '../../../../shared/domain/quantities/measure';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { CROSSES_ITSELF, crossingOf } from '../../domain/crossing';
import type { Selection } from '../../domain/selecting';
import { sizesOf } from '../../domain/sizes';
import type { Face } from '../Face';
import { useChoices } from '../useChoices';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useActiveItem, useSoFar } from '../useTarget';
import { useNeedingScale } from './useNeedingScale';
import { partsInWords } from './useSelectionEdits';

/** What the Select tool says of the selected `shapes`, as they stand in mid-drag too. */
export function useSelectionReadout(
  { parts, edge }: Selection,
  shapes: readonly Measurement[],
): Face {
  const { sheet } = useOpenSheet();
  const { quantity, distance } = useReadings();
  const active = useActiveItem(useChoices(choices => choices.kind));
  const soFar = useSoFar(parts.length === 0 ? active.item?.id : undefined);
  const isBlank = useJob(job => job.measurementsOn(sheet.id).length === 0);
  const needingScale = useNeedingScale();
  const only =
    parts.length === 1
      ? shapes.find(({ id }) => id === parts[0].id)
      : undefined;
  const itemName = useJob(job => only && job.item(only.lineItemId)?.name);

  if (parts.length === 0) {
    if (isBlank && sheet.scaleUnitsPerPx === null) {
      return { ...needingScale, value: 'Start with the scale' };
    }
    return isBlank || !soFar
      ? { value: 'Ready to measure', hint: 'Choose an item, or a tool' }
      : { value: soFar, hint: 'In all · Tap a point or shape to edit it' };
  }
  if (only?.kind === 'area' && crossingOf(only)) {
    return { value: 'Lines cross', hint: '', problem: CROSSES_ITSELF };
  }
  const [value, ...more] = [...sizesOf(shapes, sheet)].map(([kind, size]) =>
    quantity(kind, size),
  );
  if (!only) {
    return {
      value,
      hint: [...more, `${partsInWords(parts)} selected`].join(' · '),
    };
  }
  const facts = [
    only.cutsOutOf
      ? 'Cut-out'
      : only.kind === 'area' &&
        `Perimeter ${quantity('length', perimeterOf(only, sheet))}`,
    edge !== null && `Edge ${distance(edgeLength(edgesOf(only)[edge]))}`,
    only.repeats > 1 && `Repeats × ${only.repeats}`,
    only.name || itemName,
  ];
  return {
    value,
    hint: only.isDoubtful
      ? 'Not sure. Drag a corner, or choose Looks right.'
      : facts.filter(Boolean).join(' · '),
    problem: isIncomplete(only)
      ? `Incomplete: it needs ${FEWEST_POINTS[only.kind]} points.`
      : null,
  };
}
